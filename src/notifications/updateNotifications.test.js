import { MINUTE } from '../domain/time'
import { iso, NOW } from '../testing/builders'
import { launchApp } from '../testing/notifyingApp'
import { commitmentDeleted } from '../redux/CommitmentsSlice'
import { undo } from '../redux/commitmentThunks'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

const TOMORROW = '2027-01-07T10:00Z'

describe.each(['ios', 'android'])('on %s', platform => {
  async function withCheckinInTray(settings) {
    const app = await launchApp(platform, settings)
    const id = await app.add('I need to call mum', '2027-01-06T10:05Z')
    await app.wait(6 * MINUTE)
    expect(app.phone.tray()).toHaveLength(1)
    return { app, id }
  }

  test('with previews hidden, a check-in reads "Commitment check-in" and holds no title', async () => {
    const { app } = await withCheckinInTray({ lockPreview: 'hidden' })
    expect(app.phone.tray()).toMatchObject([{ title: 'Commitment Tracker', body: 'Commitment check-in' }])
    expect(JSON.stringify([app.phone.tray(), app.phone.pending()])).not.toContain('mum')
  })

  test('hiding previews takes the title out of the tray and of all that is pending', async () => {
    const { app } = await withCheckinInTray({ lockPreview: 'full' })
    expect(app.trayBodies()).toEqual(['Did you call mum?'])
    await app.choose({ lockPreview: 'hidden' })
    expect(app.phone.tray()).toMatchObject([{ body: 'Commitment check-in', buttons: [] }])
    expect(app.phone.pending()).toHaveLength(60)
    expect(JSON.stringify([app.phone.tray(), app.phone.pending()])).not.toContain('mum')
  })

  test('an unanswered check-in stays in the tray through a restart and other changes', async () => {
    const { app } = await withCheckinInTray()
    await app.close()
    await app.open()
    await app.add('Pay rent', TOMORROW)
    await app.choose({ lockPreview: 'full' })
    expect(app.trayBodies()).toEqual(['Commitment check-in'])
  })

  test('a rename puts the unanswered check-in in the new words', async () => {
    const { app, id } = await withCheckinInTray({ lockPreview: 'full' })
    await app.change(id, { ...app.commitment(id), type: 'edit', title: 'Call dad' })
    expect(app.phone.tray()).toMatchObject([{ body: 'Did you call dad?', buttons: ['Done', 'Not yet'] }])
    expect(app.phone.pending().map(one => one.body)).toEqual(Array(60).fill('Did you call dad?'))
  })

  test.each([
    ['Done', (app, id) => app.change(id, { type: 'done' }), 0],
    ['Cancel', (app, id) => app.change(id, { type: 'cancel' }), 0],
    ['Delete', (app, id) => app.dispatch(commitmentDeleted(id)), 0],
    ['Not yet', (app, id) => app.change(id, { type: 'not_yet' }), 60],
    ['Reschedule', (app, id) => app.change(id, { type: 'reschedule', dueAt: iso(TOMORROW) }), 60],
  ])('%s leaves nothing in the tray', async (name, answer, pendingCount) => {
    const { app, id } = await withCheckinInTray()
    await answer(app, id)
    expect(app.phone.tray()).toEqual([])
    expect(app.phone.pending()).toHaveLength(pendingCount)
  })

  test('Undo brings back what was pending', async () => {
    const { app, id } = await withCheckinInTray()
    const before = app.phone.pending()
    await app.change(id, { type: 'done' })
    await app.dispatch(undo())
    expect(app.phone.pending()).toEqual(before)
  })

  test('an old snooze does not fire after a reschedule', async () => {
    const { app, id } = await withCheckinInTray()
    await app.change(id, { type: 'not_yet' })
    expect(app.pendingTimes()[0]).toBe(iso('2027-01-07T10:06Z'))
    await app.change(id, { type: 'reschedule', dueAt: iso('2027-01-20T09:00Z') })
    await app.closeUntil('2027-01-20T09:00Z')
    expect(app.phone.tray().map(one => one.fireAt)).toEqual([Date.now()])
  })

  test('nothing goes on after notifications are switched off', async () => {
    const { app } = await withCheckinInTray()
    await app.choose({ notificationsOn: false })
    await app.add('Pay rent', TOMORROW)
    await app.closeUntil('2027-06-01T00:00Z')
    expect(app.phone.tray()).toEqual([])
  })

  test('check-ins at one instant all show, also those that quiet hours gathered', async () => {
    const app = await launchApp(platform, { lockPreview: 'full', quietStart: '22:00', quietEnd: '07:00' })
    await app.add('Pack', '2027-01-06T23:30Z')
    await app.add('Run', '2027-01-07T07:00Z')
    await app.add('Shave', '2027-01-07T07:00Z')
    expect(app.pendingTimes()[0]).toBe(iso('2027-01-07T07:00Z'))
    await app.closeUntil('2027-01-07T07:00Z')
    expect(app.trayBodies().sort()).toEqual(['Did you pack?', 'Did you run?', 'Did you shave?'])
  })

  test('an ignored check-in is asked again with the app closed, and each time is logged once', async () => {
    const app = await launchApp(platform)
    const id = await app.add('Call mum', TOMORROW)
    await app.closeUntil('2027-01-18T00:00Z')
    expect(app.phone.tray()).toHaveLength(5)
    await app.open()
    expect(app.phone.tray().map(one => one.data.fireAt)).toEqual([iso('2027-01-17T10:00Z')])
    await app.close()
    await app.open()
    const asked = app.commitment(id).events.filter(event => event.kind === 'checkin_sent')
    expect(asked.map(event => event.at)).toEqual(
      ['07', '08', '09', '10', '17'].map(day => iso(`2027-01-${day}T10:00Z`)),
    )
  })

  test('after Not yet the deadline still notifies, as a reminder that changes and logs nothing', async () => {
    const app = await launchApp(platform, { lockPreview: 'full' })
    const id = await app.add('Call mum', '2027-01-06T17:00Z', 180)
    await app.closeUntil('2027-01-06T14:01Z')
    await app.open()
    await app.change(id, { type: 'not_yet' })
    const putOff = app.commitment(id)
    expect(app.pendingTimes().slice(0, 2)).toEqual(['2027-01-06T17:00Z', '2027-01-07T14:01Z'].map(iso))
    await app.wait(4 * 60 * MINUTE)
    expect(app.phone.tray()).toMatchObject([{ body: 'Did you call mum?', buttons: ['Done'] }])
    expect(app.commitment(id)).toBe(putOff)
  })

  test('the request to open the app comes where the plan ends, and opening it refills the plan', async () => {
    const app = await launchApp(platform)
    for (let n = 0; n < 20; n++) await app.add(`Call ${n}`, TOMORROW)
    const request = {
      fireAt: Date.parse('2027-01-10T10:00Z'),
      body: 'Open the app to keep your check-ins coming',
    }
    expect(app.phone.refills()).toMatchObject([request])
    await app.closeUntil('2027-03-01T00:00Z')
    await app.open()
    expect(app.trayBodies()).not.toContain(request.body)
    expect(app.phone.pending()).toHaveLength(60)
  })

  test('nudges and quiet hours keep their wall time across a clock change', async () => {
    const app = await launchApp(platform, { quietStart: '22:00', quietEnd: '07:00' })
    await app.add('Call mum', '2027-03-27T09:00Z')
    await app.add('Pack', '2027-03-27T23:30Z')
    expect(app.pendingTimes().slice(0, 3)).toEqual(
      ['2027-03-27T09:00Z', '2027-03-28T06:00Z', '2027-03-28T08:00Z'].map(iso),
    )
  })

  test('quiet hours follow the phone into another zone', async () => {
    const app = await launchApp(platform, { quietStart: '22:00', quietEnd: '07:00' })
    await app.add('Call mum', TOMORROW)
    app.clock.timezone = 'America/New_York'
    await app.foreground()
    expect(app.pendingTimes()[0]).toBe(iso('2027-01-07T12:00Z'))
  })
})

test("Android's tray never fills, so a new check-in always shows", async () => {
  const app = await launchApp('android', { lockPreview: 'full' })
  for (let n = 0; n < 15; n++) await app.add(`Call ${n}`, TOMORROW)
  for (const day of [8, 9, 10, 11]) {
    await app.closeUntil(Date.UTC(2027, 0, day))
    await app.open()
  }
  await app.add('Pay rent', '2027-01-11T00:05Z')
  await app.wait(5 * MINUTE)
  expect([app.trayBodies().length, app.trayBodies().at(-1)]).toEqual([16, 'Did you pay rent?'])
})

test("iOS's icon counts who needs the user, also with the app closed", async () => {
  const app = await launchApp('ios')
  const id = await app.add('Call mum', TOMORROW)
  await app.add('Pay rent', '2027-01-07T12:00Z')
  const badge = () => app.phone.tray() && app.phone.badge
  await app.closeUntil(TOMORROW)
  expect(badge()).toBe(1)
  jest.setSystemTime(new Date('2027-01-08T11:00Z'))
  expect(badge()).toBe(2)
  await app.open()
  await app.change(id, { type: 'done' })
  expect(badge()).toBe(1)
  await app.choose({ notificationsOn: false })
  expect(badge()).toBe(0)
})

test('Android is asked to open the app within 60 days, long before a lone commitment is due', async () => {
  const app = await launchApp('android')
  await app.add('Renew the passport', '2027-07-01T09:00Z')
  expect(app.phone.refills()).toMatchObject([{ fireAt: Date.parse('2027-03-06T09:00Z') }])
})
