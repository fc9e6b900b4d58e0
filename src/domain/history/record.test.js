import * as fc from 'fast-check'
import { contextAt } from '../../testing/builders'
import { EVERY_DAY_AT_8, EVERY_FRIDAY_AT_16, lived } from '../../testing/stories'
import { roundIdBefore } from '../commitment/patterns'
import { roundOf } from '../commitment/rounds'
import { DAY, HOUR, toIso, toMs } from '../time'
import { pausedThrough, recordOf, stripOf, wasStopped } from './record'
import { choicesForRound } from './roundActions'
import { earlierLines, linesInStretch } from './roundLines'
import { timelineRows } from './timeline'

const ZONE = 'Europe/London'
const friday = week => toMs('2027-01-08T16:05Z') + week * 7 * DAY
const ACTIONS = { D: { type: 'done' }, S: { type: 'skip' }, N: { type: 'not_yet' }, X: { type: 'cancel' } }

/** One letter for each Friday's answer, or a dot for none. */
const weeks = (letters, fields = EVERY_FRIDAY_AT_16) =>
  lived(
    [...letters].map((letter, week) => [friday(week), ACTIONS[letter]]),
    fields,
  )

const PAUSE = [friday(1), { type: 'skip', until: '2027-02-12' }]

test.each([
  ['DDSD.DD.', { done: 5, counted: 6, skipped: 1 }],
  ['S..DDDDDD', { done: 6, counted: 6, skipped: 0 }],
  ['DN.', { done: 1, counted: 2, skipped: 0 }],
  ['D..........D', { done: 1, counted: 6, skipped: 0 }],
  ['SS', { done: 0, counted: 0, skipped: 2 }],
  ['DX', { done: 1, counted: 1, skipped: 0 }],
])('the record of %s', (letters, record) => expect(recordOf(weeks(letters), ZONE)).toEqual(record))

test('a series that reached its last round has that round in its record, and was not stopped', () => {
  const ended = weeks('DD', { ...EVERY_FRIDAY_AT_16, repeat: { ...EVERY_FRIDAY_AT_16.repeat, count: 2 } })
  expect(recordOf(ended, ZONE)).toMatchObject({ done: 2, counted: 2 })
  expect(wasStopped(ended)).toBe(false)
  expect(wasStopped(weeks('DX'))).toBe(true)
})

test('the strip shows a pause as one line, and fills up with coming rounds', () => {
  const { lines, comingIds } = stripOf(lived([[friday(0), ACTIONS.D], PAUSE], EVERY_FRIDAY_AT_16), ZONE, 5)
  expect(lines.map(({ round, stretch }) => round?.id ?? stretch.count)).toEqual([
    '2027-01-08',
    4,
    '2027-02-12',
  ])
  expect(comingIds).toEqual(['2027-02-19', '2027-02-26'])
})

test('the strip shows each round that had no answer', () => {
  const statuses = stripOf(weeks('D.....'), ZONE, 3).lines.map(({ round }) => round.status)
  expect(statuses).toEqual(['noAnswer', 'noAnswer', 'needsYou'])
})

test('a pause is named until its last round has passed, or until it is ended', () => {
  const paused = lived([PAUSE], EVERY_FRIDAY_AT_16)
  expect(pausedThrough(paused, friday(2), ZONE)).toBe('2027-02-05')
  expect(pausedThrough(paused, friday(4) + DAY, ZONE)).toBeNull()
  const resumed = lived([PAUSE, [friday(2) + DAY, { type: 'reopen_round', round: null }]], EVERY_FRIDAY_AT_16)
  expect(pausedThrough(resumed, friday(2) + DAY, ZONE)).toBeNull()
})

test('rounds that pass unanswered after a pause was cut short are one stretch', () => {
  const resumed = [friday(2) + DAY, { type: 'reopen_round', round: null }]
  const [newest] = earlierLines(lived([PAUSE, resumed, [friday(8)]], EVERY_FRIDAY_AT_16), ZONE)
  expect(newest.stretch).toMatchObject({ oldestId: '2027-02-05', newestId: '2027-02-26', count: 4 })
})

test.each([
  ['the latest answer', weeks('.D'), '2027-01-15', ['reopen', 'skip']],
  ['an older answer', weeks('SD'), '2027-01-08', ['done']],
  ['a round with no answer', weeks('.D'), '2027-01-08', ['done', 'skip']],
  ['the present round', weeks('D.'), '2027-01-15', ['done', 'skip']],
  ['a round of a pause', lived([PAUSE], EVERY_FRIDAY_AT_16), '2027-01-22', ['endPause', 'done']],
  ['a round of a resolved series', weeks('.X'), '2027-01-08', []],
  ['a date that is no round', weeks('DD'), '2027-01-09', undefined],
  ['a link with no date', weeks('DD'), '2027-02-31x', undefined],
  ['a link with an impossible date', weeks('DD'), '2027-02-31', undefined],
])('the choices for %s', (name, commitment, id, names) => {
  const offer = choicesForRound(commitment, id, contextAt(friday(1) + HOUR))
  expect(offer?.choices.map(choice => choice.name)).toEqual(names)
})

test('whatever happens to a series, its lines hold every earlier round once, and the timeline every note', () => {
  const aStep = fc.record({
    wait: fc.oneof(fc.nat(30), fc.nat(400)),
    type: fc.constantFrom(
      'done',
      'skip',
      'pause',
      'not_yet',
      'note',
      'note',
      'reopen_round',
      'edit',
      'once',
      'cancel',
      'reopen',
    ),
    days: fc.integer({ min: 1, max: 9 }),
  })
  const property = fc.property(fc.array(aStep, { maxLength: 14, size: 'max' }), choices => {
    let now = toMs('2027-01-06T10:00Z')
    const steps = choices.map(({ wait, type, days }, index) => {
      now += wait * HOUR
      const actions = {
        note: `note ${index}`,
        pause: { type: 'skip', until: toIso(now + 3 * days * DAY).slice(0, 10) },
        reopen_round: { type, round: null },
        edit: { type, dueAt: toIso(now + days * DAY), repeat: { unit: 'day', every: days } },
        once: { type: 'edit', repeat: null },
      }
      return [now, actions[type] ?? { type }]
    })
    const commitment = lived(steps, EVERY_DAY_AT_8)

    const expected = []
    for (let id = commitment.round ?? '2199-01-01'; (id = roundIdBefore(commitment, id));)
      expected.push([id, roundOf(commitment, id, ZONE).status])
    const listed = [...earlierLines(commitment, ZONE)].flatMap(({ round, stretch }) => {
      if (round) return [[round.id, round.status]]
      const inner = [...linesInStretch(commitment, stretch, ZONE)]
      expect(inner).toHaveLength(stretch.count)
      return inner.map(line => [line.round.id, stretch.status])
    })
    expect(listed).toEqual(expected)

    const notesOf = events => events.flatMap(event => event?.note ?? []).sort()
    const rows = timelineRows(commitment, contextAt(now))
    expect(notesOf(rows.map(row => row.event))).toEqual(notesOf(commitment.events))
  })
  fc.assert(property, { seed: 2027, numRuns: 200 })
})

test('a pause that ends the series counts every round that it skips', () => {
  const fields = { ...EVERY_DAY_AT_8, repeat: { ...EVERY_DAY_AT_8.repeat, count: 10 } }
  const ended = lived([['2027-01-07T07:00Z', { type: 'skip', until: '2027-02-01' }]], fields)
  expect(recordOf(ended, 'Europe/London')).toEqual({ done: 0, counted: 0, skipped: 10 })
})
