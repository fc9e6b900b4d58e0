import * as fc from 'fast-check'
import { deadlineOf } from '../domain/commitment/due'
import { planNotifications } from '../domain/schedule/plan'
import { HOUR, MINUTE, toIso } from '../domain/time'
import { expectedNotifications, followChanges } from '../testing/expectedNotifications'
import { launchApp } from '../testing/notifyingApp'
import { isQuietAt, release } from '../testing/plainTime'
import { histories, playHistory } from '../testing/randomHistories'

const lastAnswerTime = ({ events, round }) =>
  events.findLast(
    event => event.round === round && event.changes?.nextCheckinAt && Date.parse(event.at) <= Date.now(),
  )?.at

// The plain working knows neither rounds nor days that have travelled. domain/histories.test.js checks their alerts,
// so here it is enough that the phone holds what a fresh plan of a copy gives.
function expectedFor(commitments, app, changes, platform) {
  const { settings, notifications } = app.state()
  const hasTravelled = changes.some(
    ({ before, after }) => before.timezone !== after.timezone && before.timezone !== 'UTC',
  )
  const isPlain = one =>
    one.round === null &&
    !(one.dueDay && (hasTravelled || one.events.some(({ zone }) => zone !== one.dueZone)))
  if (commitments.every(isPlain))
    return expectedNotifications(commitments, settings, Date.now(), changes, platform)
  const context = { now: Date.now(), settings, timeOverrides: notifications.timeOverrides }
  const plan = planNotifications(
    JSON.parse(JSON.stringify(commitments)),
    context,
    platform === 'android' ? 60 : null,
  )
  return plan.notifications.map(one => [one.commitmentId, one.fireAt]).sort()
}

// Every commitment whose deadline is ahead notifies by then, quiet hours aside, or the request to open the app does.
function expectNoSilence(commitments, pending, settings) {
  const isSilent = commitment => {
    const deadline = deadlineOf(commitment, settings.timezone)
    const isAboutIt = ({ data }) => [commitment.id, 'refill'].includes(data.commitmentId)
    const lastCall = commitment.dueDay ? deadline - 7 * HOUR : deadline
    const hasHadItsCall = lastCall <= Date.now() || commitment.state === 'needs_checkin'
    return !hasHadItsCall && !pending.some(one => isAboutIt(one) && one.fireAt <= release(deadline, settings))
  }
  expect(commitments.filter(isSilent)).toEqual([])
}

function expectExactlyThePlan(app, changes, platform) {
  const { commitments, notifications, settings: chosen } = app.state()
  const settings = { ...chosen, timezone: app.clock.timezone }
  const notifies = settings.notificationsOn && app.phone.permission === 'granted'
  const open = Object.values(commitments.entities).filter(one => notifies && one.resolvedAt === null)
  const [pending, tray] = [app.phone.pending(), app.phone.tray()]
  const all = [...pending, ...app.phone.refills()]

  const expected = expectedFor(open, app, changes, platform)
  expectNoSilence(open, all, settings)
  expect(all.map(one => [one.data.commitmentId, toIso(one.fireAt)]).sort()).toEqual(expected)
  // An alarm that Android lost cannot be told from a late one for two hours.
  const mayBeLate = ({ fireAt }) =>
    platform === 'android' && fireAt <= toIso(Date.now()) && fireAt > toIso(Date.now() - 2 * HOUR)
  const scheduled = notifications.scheduled.filter(one => !mayBeLate(one))
  expect(scheduled.map(one => [one.commitmentId, one.fireAt]).sort()).toEqual(expected)
  expect(all.filter(one => isQuietAt(one.fireAt, settings))).toEqual([])

  const subjectOf = one => open.find(({ id }) => id === one.data.commitmentId)
  const withoutRound = body => body.replace(/ \(.*\)$/, '')
  const isHidden = settings.lockPreview === 'hidden'
  const bodyOf = one => (isHidden ? 'Commitment check-in' : `Did you ${subjectOf(one).title.toLowerCase()}?`)
  expect(pending.filter(one => withoutRound(one.body) !== bodyOf(one))).toEqual([])
  expect(
    tray.filter(one => !subjectOf(one) || one.fireAt < Date.parse(lastAnswerTime(subjectOf(one)))),
  ).toEqual([])
  expect(new Set(tray.map(subjectOf)).size).toBe(tray.length)
  expect(tray.filter(one => ![bodyOf(one), 'Commitment check-in'].includes(withoutRound(one.body)))).toEqual(
    [],
  )
  if (isHidden) expect(JSON.stringify([pending, tray])).not.toMatch(/secret|done/i)
  else expect(pending.filter(one => one.buttons[0] !== 'Done')).toEqual([])

  const needingAt = time => open.filter(one => Date.parse(one.nextCheckinAt) <= time).length
  const badges = [app.phone.badge, ...all.map(one => one.badge)]
  if (platform === 'ios') expect(badges).toEqual([Date.now(), ...all.map(one => one.fireAt)].map(needingAt))
  return { count: pending.length, openCount: open.length, trayCount: tray.length }
}

test('1,000 random histories each end with exactly the planned notifications, and each answer once', async () => {
  const endings = []
  await fc.assert(
    fc.asyncProperty(histories, async history => {
      jest.useFakeTimers({ now: new Date(history.start) })
      const { changes, see } = followChanges()
      const app = await launchApp(history.platform, { ...history.settings, onState: see })
      const pressed = await playHistory(app, history)
      // One tick on a phone that works again must be enough. A restart here would hide what a run missed.
      await app.account.notifications.settled()
      app.phone.beforeCall = null
      await app.wait(MINUTE)
      // That tick may have armed again an alarm that Android lost. It must then come within its 5 s of notice.
      const isRearmed = one => one.data.fireAt <= toIso(Date.now()) && one.fireAt <= Date.now() + 5000
      if (history.platform === 'android' && app.phone.pending().some(isRearmed)) await app.wait(MINUTE)
      const hasOverrides = app.state().notifications.timeOverrides.length > 0
      endings.push({ ...expectExactlyThePlan(app, changes, history.platform), pressed, hasOverrides })
      await app.close()
    }),
    { seed: 20270106, numRuns: 1000 },
  )

  // The histories must reach the hard cases.
  expect(endings.filter(({ count }) => count === 0).length).toBeGreaterThan(50)
  expect(endings.filter(({ count }) => count === 60).length).toBeGreaterThan(100)
  expect(endings.filter(({ openCount }) => openCount > 60).length).toBeGreaterThan(5)
  expect(endings.filter(({ trayCount }) => trayCount > 0).length).toBeGreaterThan(100)
  expect(endings.filter(({ pressed }) => pressed > 0).length).toBeGreaterThan(50)
  expect(endings.filter(({ hasOverrides }) => hasOverrides).length).toBeGreaterThan(10)
}, 300_000)
