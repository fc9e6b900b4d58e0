import { MINUTE } from '../domain/time'
import { commitmentDeleted } from '../redux/CommitmentsSlice'
import { undo } from '../redux/commitmentThunks'
import { checkEntitlement } from '../redux/EntitlementSlice'
import { iso, NOW } from '../testing/builders'
import { launchApp } from '../testing/notifyingApp'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

describe.each(['ios', 'android'])('on %s', platform => {
  async function asked(options) {
    const app = await launchApp(platform, { lockPreview: 'full', ...options })
    const id = await app.add('Call mum', '2027-01-06T10:05Z')
    await app.wait(6 * MINUTE)
    const press = title => app.phone.press(app.phone.tray()[0].identifier, title)
    const answers = () =>
      app
        .commitment(id)
        .events.slice(2)
        .map(({ kind, via }) => `${kind} ${via}`)
    return { app, id, press, answers }
  }

  // A response that the app missed, to be delivered later.
  async function pressedUnheard({ app, press }) {
    await app.close()
    app.phone.fail('dismiss')
    const response = press('Done')
    app.phone.deliver(null)
    app.phone.beforeCall = null
    await app.open()
    return response
  }

  test.each([
    ['Done', 'done'],
    ['Not yet', 'not_yet'],
  ])('%s starts the app, which saves the answer and clears the tray', async (title, kind) => {
    const { app, id, press, answers } = await asked()
    await app.close()
    press(title)
    await app.open()
    await app.wait(1)
    expect([app.shown, app.phone.tray()]).toEqual([[{ id, outcome: 'changed' }], []])
    app.kill()
    await app.open()
    expect(answers()).toEqual([`${kind} notification`])
  })

  test.each([false, true])('a response that comes again counts once, with Undo: %s', async undoes => {
    const { app, press, answers } = await asked()
    const response = press('Not yet')
    await app.wait(1)
    if (undoes) await app.dispatch(undo())
    await app.close()
    app.phone.deliver(response)
    await app.open()
    await app.wait(1)
    expect(answers()).toEqual(undoes ? [] : ['not_yet notification'])
    expect(app.shown.at(-1).outcome).toBe('unchanged')
  })

  test.each([
    ['an answer', { type: 'not_yet' }],
    ['a move', { type: 'reschedule', dueAt: iso('2027-01-09T10:00Z') }],
    ['a move by Edit', { type: 'edit', title: 'Call mum', leadMin: 0, dueAt: iso('2027-01-09T10:00Z') }],
  ])('a response that comes after %s changes nothing, and shows the commitment', async (name, action) => {
    const scene = await asked()
    const { app, id } = scene
    const response = await pressedUnheard(scene)
    await app.change(id, action)
    const before = app.commitment(id)
    app.phone.deliver(response)
    await app.wait(1)
    expect(app.commitment(id)).toBe(before)
    expect(app.shown).toEqual([{ id, outcome: 'unchanged' }])
  })

  test('a response for a deleted commitment changes nothing', async () => {
    const scene = await asked()
    const { app, id } = scene
    const response = await pressedUnheard(scene)
    await app.dispatch(commitmentDeleted(id))
    app.phone.deliver(response)
    await app.wait(1)
    expect([app.state().commitments.ids, app.state().notifications.usedButtons]).toEqual([[], []])
  })

  test("another account's response changes nothing, even in a copy of its commitment", async () => {
    const { app, press, answers } = await asked()
    await app.close()
    for (const [key, text] of [...app.keyValue.rows])
      app.keyValue.rows.set(key.replace('user-1', 'user-2'), text)
    press('Done')
    await app.open('user-2')
    await app.wait(1)
    expect([answers(), app.shown]).toEqual([[], [{ id: null, outcome: 'unchanged' }]])
  })

  test('an answer that cannot be saved is not taken', async () => {
    const { app, id, press, answers } = await asked()
    app.keyValue.failWrites = true
    press('Done')
    await app.wait(1)
    expect([answers(), app.commitment(id).state, app.state().snackbar.kind]).toEqual([
      [],
      'needs_checkin',
      'answerNotTaken',
    ])
    expect(app.phone.pending()).toHaveLength(60)
  })

  test('buttons that the phone refused to register are there a minute after it works again', async () => {
    const app = await launchApp(platform)
    app.phone.fail('setNotificationCategory')
    await app.choose({ lockPreview: 'full' })
    await app.add('Call mum', '2027-01-07T10:00Z')
    expect([app.phone.pending()[0].buttons, app.state().notifications.isRefused]).toEqual([[], false])
    app.phone.beforeCall = null
    await app.wait(MINUTE)
    expect(app.phone.pending()[0].buttons).toEqual(['Done', 'Not yet'])
  })

  test('there are no buttons without previews, and no Not yet once a free user has none left, until they buy Pro', async () => {
    const { app, id } = await asked({ isPro: false })
    const offered = () => new Set(app.phone.pending().map(one => one.buttons.join()))
    for (const count of [1, 2, 3]) {
      await app.change(id, { type: 'not_yet' })
      expect(offered()).toEqual(new Set([count < 3 ? 'Done,Not yet' : 'Done']))
    }
    app.isPro = true
    await app.dispatch(checkEntitlement())
    await app.wait(1)
    expect(offered()).toEqual(new Set(['Done,Not yet']))
    await app.choose({ lockPreview: 'hidden' })
    expect(offered()).toEqual(new Set(['']))
  })
})
