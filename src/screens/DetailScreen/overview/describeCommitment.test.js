import { summarise } from '../../../domain/history/dueHistory'
import { ON_TIME } from '../../../domain/commitment/lifecycle'
import { aCommitment, contextAt, iso, NOW } from '../../../testing/builders'
import { formatAt, lived, NIGHT, onDay, read } from '../../../testing/stories'
import { describeDue, describeLead, describeNotYets, describeOutcome, ownWordsOf } from './describeCommitment'

const LATER = '2027-01-20T12:00Z'
const done = time => [time, { type: 'done' }]
const dated = doneAt => [LATER, { type: 'set_done_time', doneAt }]

function described(describe, commitment, time = LATER) {
  const context = contextAt(time)
  return describe(commitment, summarise(commitment, context.now), formatAt(context))
}

describe('due on Thursday 7 January', () => {
  const late = done('2027-01-11T08:10Z')
  const reopened = ['2027-01-12T09:00Z', { type: 'reopen' }]

  test.each([
    ['Done 2 hours before it was due', false, [done('2027-01-07T08:00Z')]],
    ['Done on time', false, [done('2027-01-07T10:15:59Z')]],
    ['Marked done Thu 7 Jan, 10:16', true, [done('2027-01-07T10:16Z')]],
    ['Done on time', true, [late, dated(ON_TIME)]],
    ['Done 3 hours before it was due', true, [late, dated('2027-01-07T07:00Z')]],
    ['Done 2 days after it was due', true, [late, dated(ON_TIME), dated('2027-01-09T07:00Z')]],
    ['Marked done Tue 12 Jan, 09:05', true, [late, reopened, done('2027-01-12T09:05Z')]],
    ['Done Sat 9 Jan, 07:00', true, [late, reopened, done('2027-01-12T09:05Z'), dated('2027-01-09T07:00Z')]],
    ['Cancelled 4 days after it was due', false, [['2027-01-11T08:10Z', { type: 'cancel' }]]],
    [
      'Done 1 day before it was due',
      false,
      [
        late,
        reopened,
        ['2027-01-12T09:01Z', { type: 'reschedule', dueAt: iso('2027-01-14T10:00Z') }],
        done('2027-01-13T09:00Z'),
      ],
    ],
  ])('at 10:00, the outcome is "%s"', (headline, isDatable, steps) => {
    expect(described(describeOutcome, lived(steps))).toMatchObject({ headline, isDatable })
  })

  test.each([
    ['2027-01-06T23:00Z', 'Done 1 day before it was due'],
    ['2027-01-07T00:00Z', 'Done on time'],
    ['2027-01-08T00:15Z', 'Done on time'],
    ['2027-01-08T00:16Z', 'Marked done Fri 8 Jan, 00:16'],
  ])('at any time, an answer at %s is "%s"', (time, headline) => {
    expect(described(describeOutcome, lived([done(time)], onDay('2027-01-07'))).headline).toBe(headline)
  })

  test('no row calls a tap late, or early after a reopening', () => {
    const commitment = lived([
      late,
      reopened,
      done('2027-01-12T09:05Z'),
      dated(ON_TIME),
      dated('2027-01-09T07:00Z'),
    ])
    expect(read(commitment, LATER).filter(row => /^(Marked|Done|Edited)/.test(row))).toEqual([
      'Edited, 12:00, When you did it: On time → Sat 9 Jan, 07:00',
      'Edited, 12:00, When you did it: On time',
      'Marked done, 09:05, After reopening',
      'Marked done, 08:10, 4 days after the due date',
    ])
  })

  test('it was not open all along if it was reopened', () => {
    expect(described(describeOutcome, lived([late])).figures).toBe('Open for 5 days · 1 check-in')
    expect(described(describeOutcome, lived([late, reopened, done('2027-01-12T09:05Z')])).figures).toBe(
      'Resolved after 6 days · 1 check-in',
    )
  })
})

test('a day with no time says so', () => {
  expect(described(describeDue, aCommitment(onDay('2027-01-13')), '2027-01-13T10:20Z')).toBe(
    'Due today, any time',
  )
})

test('the lead is named only while a check-in will come at it', () => {
  const lead = (fields, steps = [], settings) =>
    describeLead(lived(steps, fields), contextAt(steps.at(-1)?.[0] ?? NOW, settings))
  expect(lead({ leadMin: 60 })).toBe('Check in 1 hour before')
  expect(lead({ leadMin: 1440, ...onDay('2027-01-13') })).toBe('Check in the day before')
  expect([
    lead({ leadMin: 0 }),
    lead({ leadMin: 1440 }),
    lead({ leadMin: 180, dueAt: '2027-01-07T09:00Z' }, [], NIGHT),
    lead({ leadMin: 60 }, [[NOW, { type: 'not_yet' }]]),
    lead({ leadMin: 60 }, [['2027-01-07T09:30Z']]),
    lead({ leadMin: 60 }, [done(NOW)]),
  ]).toEqual(Array(6).fill(false))
})

test('"not yet" is counted only against a limit', () => {
  const count = (snoozeCount, hasPro) => describeNotYets({ ...aCommitment(), snoozeCount }, hasPro)
  expect([count(2, false), count(2, true), count(4, false)]).toEqual([
    '2 of 3 “not yet” used',
    false,
    'No free “not yet” left',
  ])
})

test("the user's words are shown only where they differ from the title", () => {
  expect(ownWordsOf({ title: 'Call mum', rawText: 'call  mum.' })).toBe(false)
  expect(ownWordsOf({ title: 'Call mum', rawText: 'Call mum at 6' })).toBe('Call mum at 6')
})
