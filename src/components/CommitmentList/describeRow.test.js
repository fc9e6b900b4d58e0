import { catchUp } from '../../domain/schedule/checkins'
import { dueOnDay } from '../../domain/commitment/due'
import { advance } from '../../domain/commitment/lifecycle'
import { toMs } from '../../domain/time'
import { createFormat } from '../../i18n/format'
import {
  aCommitment,
  answeredAt,
  contextAt,
  DAILY,
  FRIDAYS,
  iso,
  NOW,
  openedAt,
} from '../../testing/builders'
import { describeRow, unansweredRoundInWords } from './describeRow'

const ZONE = 'Europe/London'
const TODAY = dueOnDay('2027-01-06', NOW, ZONE)
const QUIET = { quietStart: '09:00', quietEnd: '12:00' }
const REPORT = aCommitment({ dueAt: '2027-01-08T16:00Z', repeat: FRIDAYS })
const reportAfter = action => answeredAt(REPORT, NOW, action)
const after = (type, fields, settings) => advance(aCommitment(fields), { type }, contextAt(NOW, settings))

test.each(
  [
    ['For Sarah · Tomorrow 10:00', aCommitment({ forWhom: 'Sarah' })],
    ['Fri 15 Jan', aCommitment(dueOnDay('2027-01-15', NOW, ZONE))],
    ['Today 21:00', aCommitment({ dueAt: '2027-01-06T21:00Z' })],
    ['21:00', aCommitment({ dueAt: '2027-01-06T21:00Z' }), { isUnderToday: true }],
    ['Any time', aCommitment(TODAY), { isUnderToday: true }],
    ['Any time', catchUp(aCommitment(TODAY), {}, contextAt('2027-01-06T18:00Z'))],
    ['For Tom · asks tomorrow, 10:00', after('not_yet', { forWhom: 'Tom', dueAt: '2027-01-09T10:00Z' })],
    ['Asks tomorrow, 12:00', after('not_yet', { dueAt: '2027-01-09T10:00Z' }), { settings: QUIET }],
    ['Reminds today, 17:00', after('not_yet', { dueAt: '2027-01-06T17:00Z' })],
    ['Asks tomorrow, 10:00', after('not_yet', { dueAt: '2027-01-06T17:00Z' }), { notifies: false }],
    ['Today 10:00', after('done', { dueAt: '2027-01-20T17:00Z' })],
    ['Fridays 16:00', REPORT],
    ['Fri 15 Jan, 16:00 · Fridays', reportAfter({ type: 'done' })],
    ['Sat 9 Jan, 10:00 · Fridays', reportAfter({ type: 'reschedule', dueAt: iso('2027-01-09T10:00Z') })],
    ['Tomorrow 10:00 · daily', aCommitment({ repeat: DAILY })],
    ['Wed 6 Jan', after('cancel'), { now: toMs('2027-01-13T10:00Z') }],
  ].map(([line, commitment, options = {}]) => [line, commitment, options]),
)('a row reads "%s"', (line, commitment, { now = NOW, settings, notifies = true, isUnderToday }) => {
  const view = {
    format: createFormat({ now, zone: ZONE, uses24h: true }),
    scheduleContext: { ...contextAt(now, settings), notifies },
  }
  expect(describeRow(commitment, view, isUnderToday)).toBe(line)
})

test.each([
  ['Fri 8 Jan: no answer', null],
  ['Fri 8 Jan: not yet', { type: 'not_yet' }],
  [null, { type: 'skip' }],
])('a week later, the round before reads %s', (text, action) => {
  const answered = action ? answeredAt(REPORT, '2027-01-08T16:05Z', action) : REPORT
  const now = toMs('2027-01-15T16:05Z')
  const format = createFormat({ now, zone: ZONE, uses24h: true })
  expect(unansweredRoundInWords(openedAt(answered, now), format)).toBe(text)
})

test('the round before names its time when it was due on the same day as the present one', () => {
  const tablet = aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: DAILY })
  const moved = answeredAt(tablet, '2027-01-07T23:00Z', {
    type: 'reschedule',
    dueAt: iso('2027-01-08T02:00Z'),
  })
  const now = toMs('2027-01-08T08:05Z')
  const format = createFormat({ now, zone: ZONE, uses24h: true })
  expect(unansweredRoundInWords(openedAt(moved, now), format)).toBe('Today 02:00: no answer')
})
