import * as fc from 'fast-check'
import { dueOnDay } from '../domain/commitment/due'
import { inZone, MINUTE, toIso } from '../domain/time'
import { commitmentDeleted } from '../redux/CommitmentsSlice'
import { changeCommitment, capture, undo } from '../redux/commitmentThunks'
import { chooseSettings } from '../redux/settingsThunks'
import { DAILY, FRIDAYS } from './builders'
import { pressButton } from './buttonSteps'

const ZONES = ['Europe/London', 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe']
const minutes = fc.oneof(...[90, 3 * 1440, 45 * 1440].map(max => fc.integer({ min: 1, max })))
const leadMin = fc.constantFrom(0, 15, 1440)
const isDay = fc.constantFrom(false, false, true)
const repeat = fc.constantFrom(...Array(7).fill(null), DAILY, { ...FRIDAYS, count: 2 })
const launch = fc.constantFrom('running', 'cold', 'killed')
const which = fc.nat(99)

const inMinutes = count => toIso(Date.now() + count * MINUTE)
const dueIn = (count, isDay, { timezone }) =>
  isDay
    ? dueOnDay(inZone(Date.now() + count * MINUTE, timezone).toISODate(), Date.now(), timezone)
    : { dueAt: inMinutes(count) }
const jump = count => jest.setSystemTime(Date.now() + count * MINUTE)

// These do not wait for the run that they cause, so the next step can land in the middle of it.
const send = (app, action) => void app.account.store.dispatch(action)

function change(app, index, toAction) {
  const { ids } = app.state().commitments
  if (ids.length > 0) send(app, toAction(app.commitment(ids[index % ids.length])))
}

function add(app, { count, ahead, apart, leadMin, isDay, repeat }) {
  for (let n = 0; n < count; n++) {
    const due = dueIn(ahead + n * apart, isDay, app.clock)
    send(
      app,
      capture({
        rawText: `Keep secret ${app.state().commitments.ids.length}`,
        ...due,
        leadMin,
        repeat,
        source: 'manual',
      }),
    )
  }
}

const additions = count => ({
  count,
  ahead: minutes,
  apart: fc.constantFrom(0, 7, 1000),
  leadMin,
  isDay,
  repeat,
})

// name: [weight, its random values, what it does]
const STEPS = {
  add: [8, additions(fc.constantFrom(1, 1, 1, 2, 9)), add],
  answer: [
    8,
    {
      which,
      type: fc.constantFrom('done', 'cancel', 'skip', 'not_yet', 'reschedule', 'reopen'),
      minutes,
      isDay,
      isTimed: fc.boolean(),
    },
    (app, { which, type, minutes, isDay, isTimed }) =>
      change(app, which, ({ id, round }) =>
        changeCommitment(id, {
          type,
          round,
          askAt: isTimed ? inMinutes(minutes) : null,
          ...dueIn(minutes, isDay, app.clock),
        }),
      ),
  ],
  edit: [
    2,
    { which, leadMin },
    (app, { which, leadMin }) =>
      change(app, which, one =>
        changeCommitment(one.id, { ...one, type: 'edit', title: `Keep secret ${which}b`, leadMin }),
      ),
  ],
  remove: [2, { which }, (app, { which }) => change(app, which, ({ id }) => commitmentDeleted(id))],
  undo: [2, {}, app => send(app, undo())],
  choose: [
    7,
    {
      settings: fc.constantFrom(
        { notificationsOn: false },
        { notificationsOn: true },
        { lockPreview: 'hidden' },
        { lockPreview: 'full' },
        { quietStart: null, quietEnd: null },
        { quietStart: '22:00', quietEnd: '07:00' },
        { quietStart: '09:15', quietEnd: '17:45' },
      ),
    },
    (app, { settings }) => {
      send(app, chooseSettings(settings))
      return app.account.storage.flush()
    },
  ],
  permit: [
    2,
    { permission: fc.constantFrom('granted', 'granted', 'denied') },
    (app, { permission }) => {
      app.phone.permission = permission
      return app.foreground()
    },
  ],
  wait: [2, { count: fc.integer({ min: 1, max: 20 }) }, (app, { count }) => app.wait(count * MINUTE)],
  moveClock: [
    3,
    { minutes, sign: fc.constantFrom(1, 1, -1) },
    (app, { minutes, sign }) => app.account.storage.flush().then(() => jump(sign * minutes)),
  ],
  travel: [2, { timezone: fc.constantFrom(...ZONES) }, (app, zone) => Object.assign(app.clock, zone)],
  restart: [
    4,
    { minutes, isForced: fc.boolean() },
    async (app, { minutes, isForced }, platform) => {
      await app.close()
      if (isForced && platform === 'android') app.phone.loseAlarms()
      jump(minutes)
      await app.open()
    },
  ],
  kill: [
    3,
    {},
    app => {
      app.kill()
      return app.open()
    },
  ],
  press: [6, { which, how: launch, undoes: fc.boolean(), howAgain: launch }, pressButton],
  // To just after the next notification, so that the tray fills and quiet hours hold something.
  awaitNext: [
    6,
    { early: fc.constantFrom(0, 0, 30) },
    async (app, { early }) => {
      await app.account.notifications.settled()
      await app.account.storage.flush()
      const next = app.phone.pending()[0]?.fireAt ?? 0
      jest.setSystemTime(Math.max(Date.now(), next + (1 - early) * MINUTE))
    },
  ],
  failCalls: [
    3,
    { every: fc.constantFrom(1, 2, 3, 7, Infinity) },
    ({ phone }, { every }) => {
      let count = 0
      phone.beforeCall = name => {
        if (++count % every === 0) throw new Error(`${name} failed`)
      }
    },
  ],
}

const step = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight, values]]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), pause: fc.constantFrom(0, 20, 150), ...values }),
  })),
)

/** A phone, some commitments, and what then happens. Most start shortly before a clock change. */
export const histories = fc.record({
  platform: fc.constantFrom('ios', 'android'),
  start: fc.constantFrom('2027-01-06T10:00Z', '2027-03-12T21:00Z', '2027-03-26T06:00Z', '2027-10-29T23:30Z'),
  settings: fc.constantFrom(
    {},
    { lockPreview: 'full' },
    { lockPreview: 'full', quietStart: '18:00', quietEnd: '11:00' },
  ),
  first: fc.record(additions(fc.nat(39).map(n => (n === 20 ? 65 : 1 + (n % 3))))),
  steps: fc.array(step, { minLength: 3, maxLength: 14, size: 'max' }),
})

/** Resolves to how many buttons counted. */
export async function playHistory(app, { platform, first, steps }) {
  add(app, first)
  let pressed = 0
  for (const { name, pause, ...values } of steps) {
    for (let turn = 0; turn < pause; turn++) await null
    const result = await STEPS[name][2](app, values, platform)
    if (name === 'press' && result) pressed++
  }
  return pressed
}
