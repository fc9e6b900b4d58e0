import { DAY, HOUR, MINUTE, toIso } from '../domain/time'
import { NOW } from '../testing/builders'
import { createExpoNotifications } from '../testing/fakeExpoNotifications'
import { createNotifier } from './notifier.web'

let popups, notifier

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
  popups = []
  globalThis.focus = jest.fn()
  globalThis.Notification = class {
    static permission = 'default'
    static requestPermission = async () => (Notification.permission = 'granted')
    constructor(title, { body }) {
      popups.push(Object.assign(this, { title, body }))
    }
    close = () => popups.splice(popups.indexOf(this), 1)
  }
  notifier = createNotifier()
})

const scheduleIn = (ms, commitmentId, body = commitmentId) =>
  notifier.schedule(commitmentId, toIso(NOW + ms), body)
const bodies = () => popups.map(popup => popup.body)

test("it has the phone notifier's interface", () => {
  const onPhone = require('./notifier.js').createNotifier(createExpoNotifications({ platform: 'ios' }))
  expect(Object.keys(notifier).sort()).toEqual(Object.keys(onPhone).sort())
})

test('permission follows the browser, and is denied in one without notifications', async () => {
  expect(await notifier.permission()).toBe('undetermined')
  expect(await notifier.askPermission()).toBe('granted')
  delete globalThis.Notification
  expect(await notifier.askPermission()).toBe('denied')
})

test("a notification beyond setTimeout's limit shows on time, once", async () => {
  await scheduleIn(26 * DAY + 500, 'a', 'Old words')
  const localId = await scheduleIn(26 * DAY + 500, 'a', 'New words')
  jest.advanceTimersByTime(26 * DAY + 499)
  expect(popups).toEqual([])
  jest.advanceTimersByTime(1)
  expect(popups).toMatchObject([{ title: 'Commitment Tracker', body: 'New words' }])
  expect([await notifier.pending(), await notifier.shown()]).toMatchObject([[], [{ localId }]])
  expect(jest.getTimerCount()).toBe(0)
})

test('what fell due while the computer slept shows within a minute of waking', async () => {
  await scheduleIn(HOUR, 'a')
  jest.setSystemTime(NOW + 2 * HOUR)
  jest.advanceTimersByTime(MINUTE)
  expect(bodies()).toEqual(['a'])
})

test('cancel and clear remove what is pending and close what is shown', async () => {
  for (const id of ['a', 'b', 'c']) await Promise.all([scheduleIn(HOUR, id), scheduleIn(DAY, id)])
  jest.advanceTimersByTime(HOUR)
  await notifier.cancel('a')
  await notifier.cancel('b', toIso(NOW + DAY))
  jest.advanceTimersByTime(DAY)
  expect(bodies()).toEqual(['b', 'c', 'c'])
  await scheduleIn(2 * DAY, 'd')
  await notifier.clear()
  jest.advanceTimersByTime(DAY)
  expect(popups).toEqual([])
})

test('a click is a tap, kept until someone listens', async () => {
  await Promise.all([scheduleIn(HOUR, 'a'), scheduleIn(HOUR, 'b')])
  jest.advanceTimersByTime(HOUR)
  const listener = jest.fn()
  popups[0].onclick()
  notifier.onResponse(listener)()
  notifier.onResponse(listener)
  popups[0].onclick()
  expect(listener.mock.calls).toMatchObject([[{ commitmentId: 'a' }], [{ commitmentId: 'b' }]])
  expect(globalThis.focus).toHaveBeenCalledTimes(2)
})

test('a browser that refuses to show one still drops its record', async () => {
  globalThis.Notification = function () {
    throw new TypeError('Illegal constructor')
  }
  await scheduleIn(HOUR, 'a')
  jest.advanceTimersByTime(HOUR)
  expect([await notifier.pending(), await notifier.shown()]).toEqual([[], []])
})
