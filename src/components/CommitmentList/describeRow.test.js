import { catchUp } from '../../domain/schedule/checkins'
import { dueOnDay } from '../../domain/commitment/due'
import { advance } from '../../domain/commitment/lifecycle'
import { toMs } from '../../domain/time'
import { createFormat } from '../../i18n/format'
import { aCommitment, contextAt, NOW } from '../../testing/builders'
import { describeRow } from './describeRow'

const ZONE = 'Europe/London'
const TODAY = dueOnDay('2027-01-06', NOW, ZONE)
const QUIET = { quietStart: '09:00', quietEnd: '12:00' }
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
    ['Wed 6 Jan', after('cancel'), { now: toMs('2027-01-13T10:00Z') }],
  ].map(([line, commitment, options = {}]) => [line, commitment, options]),
)('a row reads "%s"', (line, commitment, { now = NOW, settings, notifies = true, isUnderToday }) => {
  const view = {
    format: createFormat({ now, zone: ZONE, uses24h: true }),
    scheduleContext: { ...contextAt(now, settings), notifies },
  }
  expect(describeRow(commitment, view, isUnderToday)).toBe(line)
})
