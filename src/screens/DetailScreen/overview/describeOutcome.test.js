import * as fc from 'fast-check'
import { dueAtTime, dueOnDay } from '../../../domain/commitment/due'
import { isOpen, ON_TIME } from '../../../domain/commitment/state'
import { outcomeOf } from '../../../domain/history/outcome'
import { summaryOf } from '../../../domain/history/timeline'
import { trackOf } from '../../../domain/history/track'
import { HOUR, inZone, MINUTE, toIso } from '../../../domain/time'
import { contextAt, iso, NOW } from '../../../testing/builders'
import { EVERY_FRIDAY_AT_16, formatAt, lived, onDay, read } from '../../../testing/stories'
import { asPlainText } from '../asPlainText'
import { describeDoneTimeProblem, describeResolved } from './describeOutcome'

// Unless a test says otherwise, the commitment is due on Thursday 7 January at 10:00 in London.

const LATER = '2027-01-25T12:00Z'
const done = (time, doneAt) => [time, { type: 'done', doneAt }]
const saidDoneAt = (doneAt, note) => [LATER, { type: 'set_done_time', doneAt, note }]
const LATE_TAP = done('2027-01-11T08:10Z')
const REOPENED = ['2027-01-12T09:00Z', { type: 'reopen' }]

function card(commitment, timezone = 'Europe/London', time = LATER) {
  const context = contextAt(time, { timezone })
  const { headline, lines } = describeResolved(
    commitment,
    summaryOf(commitment, context.now),
    formatAt(context),
  )
  return [headline, ...lines]
}

const endings = commitment => read(commitment, LATER).filter(row => /^(Marked|Done|Edited|Note)/.test(row))

test.each([
  [
    [done('2027-01-07T08:00Z')],
    ['Done 2 hours before it was due', 'Open for 22 hours'],
    'Done, 08:00, 2 hours early',
  ],
  [
    [LATE_TAP],
    ['Marked done Mon 11 Jan, 08:10', 'Open for 5 days · 1 check-in'],
    'Marked done, 08:10, 4 days after the due date',
  ],
  [
    [LATE_TAP, saidDoneAt(ON_TIME)],
    ['Done on time', 'Marked done Mon 11 Jan, 08:10'],
    'Done, 08:10, On time, as you said later',
  ],
  [
    [LATE_TAP, saidDoneAt(ON_TIME), saidDoneAt('2027-01-09T07:00Z')],
    ['Done 2 days after it was due', 'Marked done Mon 11 Jan, 08:10'],
    'Done, 08:10, 2 days after it was due, you did it Sat 9 Jan, 07:00',
  ],
  [
    [done('2027-01-08T09:00Z', '2027-01-07T16:00Z')],
    ['Done 6 hours after it was due', 'Marked done Fri 8 Jan, 09:00'],
    'Done, 09:00, 6 hours after it was due, you did it Thu 7 Jan, 16:00',
  ],
  [
    [
      ['2027-01-21T10:00Z', { type: 'reschedule', dueAt: iso('2027-01-21T11:00Z') }],
      done('2027-01-21T10:00Z'),
    ],
    [
      'Done 1 hour before it was due',
      'The first deadline had passed 14 days earlier',
      'Open for 15 days · 1 check-in',
    ],
    'Done, 10:00, 1 hour early, The first deadline had passed 14 days earlier',
  ],
  [
    [
      ['2027-01-07T11:00Z', { type: 'reschedule', dueAt: iso('2027-01-09T10:00Z') }],
      LATE_TAP,
      saidDoneAt(ON_TIME),
    ],
    ['Done on time', 'The first deadline was 2 days earlier', 'Marked done Mon 11 Jan, 08:10'],
    'Done, 08:10, On time, as you said later, The first deadline was 2 days earlier',
  ],
])('the card and the one Done entry agree: %#', (steps, lines, entry) => {
  expect(card(lived(steps))).toEqual(lines)
  expect(endings(lived(steps))).toEqual([entry])
})

test('after a reopening nothing is called early, and each Done keeps the time given for it', () => {
  const commitment = lived([
    LATE_TAP,
    ['2027-01-11T08:11Z', { type: 'set_done_time', doneAt: ON_TIME }],
    REOPENED,
    done('2027-01-12T09:05Z'),
  ])
  expect(card(commitment).at(-1)).toBe('Resolved after 6 days · 1 check-in')
  expect(endings(commitment)).toEqual([
    'Marked done, 09:05, After reopening, The first deadline had passed 5 days earlier',
    'Done, 08:10, On time, as you said later',
  ])
})

test('a note that was written on the "When did you do it?" entry of release 1.1.0 still shows', () => {
  expect(endings(lived([LATE_TAP, saidDoneAt(ON_TIME, 'Forgot to tap')]))[0]).toBe(
    'Note, 12:00, Forgot to tap',
  )
})

test('a verdict from another zone gives the time there', () => {
  const commitment = lived([done('2027-01-09T01:00Z')], onDay('2027-01-08'), { timezone: 'America/New_York' })
  expect(card(commitment).slice(0, 2)).toEqual(['Done on time', 'That was Fri 20:00 New York time'])
  expect(endings(commitment)).toEqual(['Done, 01:00, On time, That was Fri 20:00 New York time'])
})

test('"On time" from another zone does not give the time of the late tap as that of the deed', () => {
  const commitment = lived([LATE_TAP, saidDoneAt(ON_TIME)], {}, { timezone: 'America/New_York' })
  expect([...card(commitment), ...endings(commitment)].join()).not.toContain('New York')
})

test.each([
  ['2027-01-05T23:59Z', 'Pick a time no earlier than Wed 6 Jan, when you made the commitment'],
  ['2027-01-06T00:00Z', null],
  ['2027-01-11T08:10Z', null],
  ['2027-01-11T08:11Z', 'Pick a time no later than Mon 11 Jan, 08:10, when you marked it done'],
])('the time of doing %s has the problem: %s', (doneAt, problem) => {
  const commitment = lived([LATE_TAP])
  expect(describeDoneTimeProblem(doneAt, commitment, outcomeOf(commitment), formatAt(contextAt(LATER)))).toBe(
    problem,
  )
})

test('a verdict reads the same in every zone: on the card, in the timeline, on the track and in Share', () => {
  const ZONES = ['Europe/London', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati']
  const aStep = fc.record({
    wait: fc.nat(40 * 60),
    type: fc.constantFrom('reschedule', 'done', 'done', 'cancel', 'reopen', 'set_done_time', 'set_done_time'),
    minutes: fc.nat(30 * 60),
    isWholeDay: fc.boolean(),
  })
  // Clock times and dates follow the phone. Everything else on a line that judges an answer must stay.
  const verdictsIn = lines =>
    lines
      .filter(line => /Done|done|Cancelled|deadline|Open for|Resolved after/.test(line))
      .map(line =>
        line
          .replace(/(,| ·) that was .*/i, '')
          .replace(/(today|yesterday|tomorrow|\w{3} \d+ \w{3}( \d{4})?), \d\d:\d\d|\d\d:\d\d/g, 'TIME'),
      )

  function verdictsSeenFrom(timezone, commitment, now) {
    const context = contextAt(now, { timezone })
    const seen = [
      read(commitment, now, { settings: { timezone } }),
      asPlainText(commitment, context, formatAt(context)).split('\n'),
    ]
    if (isOpen(commitment) || commitment.round) return seen.map(verdictsIn)
    const { marks, stretches } = trackOf(commitment, summaryOf(commitment, now).firstDue, now, timezone)
    return [
      ...[...seen, card(commitment, timezone, now)].map(verdictsIn),
      marks.map(mark => mark.kind),
      stretches,
    ]
  }

  let verdictCount = 0
  const fieldChoices = fc.constantFrom({}, onDay('2027-01-07'), {
    ...EVERY_FRIDAY_AT_16,
    ...onDay('2027-01-08'),
  })
  const property = fc.property(
    fc.constantFrom(...ZONES),
    fieldChoices,
    fc.array(aStep, { minLength: 2, maxLength: 6 }),
    (timezone, fields, choices) => {
      let now = NOW
      const steps = choices.map(({ wait, type, minutes, isWholeDay }) => {
        now += wait * MINUTE
        const dueAt = now + HOUR + minutes * MINUTE
        const due = isWholeDay
          ? dueOnDay(inZone(dueAt, timezone).toISODate(), now, timezone)
          : dueAtTime(dueAt)
        return [now, { type, ...due, doneAt: type === 'done' ? null : toIso(now - minutes * MINUTE) }]
      })
      const commitment = lived(steps, fields, { timezone })
      const [first, ...others] = ZONES.map(zone => verdictsSeenFrom(zone, commitment, now))
      for (const other of others) expect(other).toEqual(first)
      verdictCount += first[0].length
    },
  )
  fc.assert(property, { seed: 2027, numRuns: 150 })
  expect(verdictCount).toBeGreaterThan(100)
})
