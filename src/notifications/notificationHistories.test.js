import * as fc from 'fast-check'
import { MINUTE, toIso } from '../domain/time'
import { expectedNotifications, isQuietAt } from '../testing/expectedNotifications'
import { launchApp } from '../testing/notifyingApp'
import { histories, playHistory } from '../testing/randomHistories'

function expectExactlyThePlan(app) {
  const { commitments, notifications, settings: chosen } = app.state()
  const settings = { ...chosen, timezone: app.clock.timezone }
  const notifies = settings.notificationsOn && app.phone.permission === 'granted'
  const watched = Object.values(commitments.entities).filter(one => notifies && one.resolvedAt === null)
  const [pending, tray] = [app.phone.pending(), app.phone.tray()]

  const expected = expectedNotifications(watched, settings, Date.now())
  expect(pending.map(one => [one.data.commitmentId, toIso(one.fireAt)]).sort()).toEqual(expected)
  expect(notifications.scheduled.map(one => [one.commitmentId, one.fireAt]).sort()).toEqual(expected)
  expect(pending.filter(one => isQuietAt(one.fireAt, settings))).toEqual([])

  const subjectOf = one => watched.find(({ id }) => id === one.data.commitmentId)
  const isHidden = settings.lockPreview === 'hidden'
  const bodyOf = one => (isHidden ? 'Commitment check-in' : `Did you ${subjectOf(one).title.toLowerCase()}?`)
  expect(pending.filter(one => one.body !== bodyOf(one))).toEqual([])
  expect(tray.filter(one => subjectOf(one)?.state !== 'needs_checkin')).toEqual([])
  expect(tray.filter(one => ![bodyOf(one), 'Commitment check-in'].includes(one.body))).toEqual([])
  if (isHidden) expect(JSON.stringify([pending, tray])).not.toMatch(/secret/i)
  return { count: pending.length, watchedCount: watched.length, trayCount: tray.length }
}

test('1,000 random histories each end with exactly the planned notifications', async () => {
  const endings = []
  await fc.assert(
    fc.asyncProperty(histories, async history => {
      jest.useFakeTimers({ now: new Date(history.start) })
      const app = await launchApp(history.platform)
      await playHistory(app, history)
      // One tick on a phone that works again must be enough. A restart here would hide what a run missed.
      await app.account.sync.settled()
      app.phone.beforeCall = null
      await app.wait(MINUTE)
      endings.push(expectExactlyThePlan(app))
      await app.close()
    }),
    { seed: 20270106, numRuns: 1000 },
  )

  // The histories must reach the hard cases.
  expect(endings.filter(({ count }) => count === 0).length).toBeGreaterThan(50)
  expect(endings.filter(({ count }) => count === 60).length).toBeGreaterThan(100)
  expect(endings.filter(({ watchedCount }) => watchedCount > 60).length).toBeGreaterThan(5)
  expect(endings.filter(({ trayCount }) => trayCount > 0).length).toBeGreaterThan(100)
}, 180_000)
