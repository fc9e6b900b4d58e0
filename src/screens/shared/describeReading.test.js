import { createFormat } from '../../i18n/format'
import { aCommitment, contextAt, DAILY, FRIDAYS, iso, openedAt } from '../../testing/builders'
import { describeReading } from './describeReading'

const TENDER = aCommitment({ dueAt: '2027-01-29T12:00Z' })
const REPORT = aCommitment({ dueAt: '2027-01-08T16:00Z', repeat: FRIDAYS })
const TABLET = aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: DAILY })

function reading(commitment, action, { at = '2027-01-08T16:05Z', freeNotYets = 3, settings } = {}) {
  const scheduleContext = contextAt(at, settings)
  const format = createFormat({ now: scheduleContext.now, zone: 'Europe/London', uses24h: true })
  const view = { format, scheduleContext, freeNotYets }
  const { question, notes } = describeReading(openedAt(commitment, at), action, view)
  return [question.match(/^Understood: (.*) — Apply\?$/)[1], ...notes]
}

const askAt = time => ({ type: 'not_yet', askAt: iso(time) })
const moveTo = time => ({ type: 'reschedule', dueAt: iso(time), dueDay: null })

test('a request to be reminded says that the deadline stays', () => {
  expect(reading(TENDER, askAt('2027-01-09T09:00Z'))).toEqual([
    'not yet, ask again Sat 09:00',
    'The deadline stays Fri 29 Jan, 12:00.',
  ])
})

test('the time of a reminder follows quiet hours', () => {
  const settings = { quietStart: '22:00', quietEnd: '07:00' }
  expect(reading(TENDER, askAt('2027-01-08T23:00Z'), { settings })[0]).toBe('not yet, ask again Sat 07:00')
})

test('with no free Not yet left, the reading says so', () => {
  expect(reading(TENDER, { type: 'not_yet' }, { freeNotYets: 0 })).toEqual([
    'not yet',
    'No free “Not yet” is left, so this needs Pro.',
  ])
})

test('only a one-off is said to be cancelled', () => {
  const meanings = [TENDER, REPORT].map(commitment => reading(commitment, { type: 'cancel' })[0])
  expect(meanings).toEqual(['cancel it', 'skip or stop'])
})

test('a reschedule shows the old deadline too', () => {
  expect(reading(TENDER, moveTo('2027-01-12T10:00Z'))).toEqual([
    'reschedule to Tue 10:00',
    'Until now the deadline was Fri 29 Jan, 12:00.',
  ])
})

test.each([
  ['2027-01-07T16:00Z', 'done yesterday, 16:00'],
  ['2027-01-02T16:00Z', 'done'],
])('a done at %s shows its time only if that will be stored', (time, meaning) => {
  expect(reading(TENDER, { type: 'done', doneAt: iso(time) })).toEqual([meaning])
})

test.each([
  [REPORT, { type: 'done' }, undefined, 'For the one due today, 16:00.'],
  [TABLET, { type: 'done' }, '2027-01-08T07:00Z', 'Apply asks which one you mean.'],
  [REPORT, { type: 'cancel' }, undefined, 'Apply asks whether to skip this time or stop repeating.'],
  [REPORT, moveTo('2027-01-11T10:00Z'), undefined, 'Only this one moves. Later ones stay as they are.'],
  [REPORT, moveTo('2027-01-18T10:00Z'), undefined, /^The next one asks before then/],
  [REPORT, askAt('2027-01-18T10:00Z'), undefined, /^The next one asks before then/],
  [TABLET, { type: 'not_yet' }, '2027-01-08T07:30Z', 'The next one asks today, 08:00'],
])(
  'on a repeating commitment, the reading says what happens to the round: %#',
  (commitment, action, at, note) => {
    expect(reading(commitment, action, { at }).at(-1)).toMatch(note)
  },
)
