import * as fc from 'fast-check'
import { DateTime } from 'luxon'
import { dueAtTime, dueOnDay } from '../../domain/commitment/due'
import { DAY, HOUR, inZone, MINUTE, toIso, toMs } from '../../domain/time'
import { contextAt } from '../../testing/builders'
import { formatAt, lived } from '../../testing/stories'
import { asPlainText } from './asPlainText'

// The shared text has the screen's own words with every date in full, so it can be checked by reading it alone.

const DATE = '\\w{3} \\d+ \\w{3} \\d{4}'
const MOMENT = `${DATE}(?:, \\d\\d:\\d\\d)?`
const SPAN = /(less than a minute|\d+ (?:minute|hour|day)s?)/
const FIRST_DUE = /[Tt]he first deadline had passed/
const ZONES = ['Europe/London', 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe']

function expectToAgree(line, from, to, zone) {
  const [, span] = line.match(SPAN)
  const [count, unit] = span.startsWith('less')
    ? [0, 'minute']
    : [parseInt(span), span.match(/[a-z]+?(?=s?$)/)[0]]
  const dayOf = text =>
    DateTime.fromFormat(text.split(',')[0], 'ccc d LLL yyyy', { zone: 'utc' }).toMillis() / DAY
  const isBackwards = /earlier|early|before/.test(line)
  const shown = isBackwards ? -count : count
  const days = dayOf(to) - dayOf(from)
  if (unit === 'day') expect([line, from, to, shown]).toEqual([line, from, to, days])
  if (!from.includes(':') || !to.includes(':')) return expect(unit).toBe('day')

  // A time that occurs twice at a clock change can be either of two instants.
  const instants = text => DateTime.fromFormat(text, 'ccc d LLL yyyy, HH:mm', { zone }).getPossibleOffsets()
  const fits = ms =>
    unit === 'day'
      ? Math.abs(ms) >= DAY
      : (Math.abs(ms) < DAY || days === 0) &&
        (unit === 'minute' ? ms === shown * MINUTE : Math.abs(ms - shown * HOUR) <= HOUR / 2)
  const agrees = instants(from).some(start => instants(to).some(end => fits(end - start)))
  expect([line, from, to, agrees]).toEqual([line, from, to, true])
}

/** Each line that has a distance, with the two moments that it lies between. Rows are read oldest first. */
function claimsIn(text) {
  const [top, history] = text.split('\n\nTimeline\n').map(part => part.split('\n'))
  const find = (line, pattern) => line.match(new RegExp(pattern))?.slice(1) ?? []
  const claims = []
  const known = {}
  let day
  const rows = history.map(line => (line.startsWith('- ') ? { line, day } : { line: '', day: (day = line) }))

  for (const { line, day } of rows.reverse()) {
    const at = day ? `${day}, ${find(line, '(\\d\\d:\\d\\d)')[0]}` : find(line, `(${MOMENT})`)[0]
    const [from, to] = find(line, `(${MOMENT})(?:, any time)? → (${MOMENT})`)
    const [firstDue] = find(line, `^- Created.*Due (${MOMENT})`)
    if (firstDue) Object.assign(known, { created: at, due: firstDue, firstDue })
    if (/^- (Done|Marked|Cancelled)/.test(line)) Object.assign(known, { resolved: at, doneAt: at })
    if (line.includes('ou did it')) known.doneAt = find(line, `ou did it (${MOMENT})`)[0]
    if (to) known.due = to
    const [words, aboutFirstDue] = line.split(FIRST_DUE)
    const until = /^- Done/.test(line) ? known.doneAt : at
    if (SPAN.test(words)) claims.push(to ? [words, from, to] : [words, known.due, until])
    if (aboutFirstDue) claims.push([aboutFirstDue.replace('earlier', ''), known.firstDue, known.doneAt])
  }

  const [now] = find(top.at(-1), `(${MOMENT})`)
  for (const line of top.filter(one => SPAN.test(one))) {
    if (/Due in/.test(line)) claims.push([line, now, known.due])
    else if (/Overdue by/.test(line)) claims.push([line, known.due, now])
    else if (FIRST_DUE.test(line)) claims.push([line.replace('earlier', ''), known.firstDue, known.doneAt])
    else if (/it was due/.test(line)) claims.push([line, known.due, known.doneAt])
    else claims.push([line, known.created, known.resolved])
  }
  return claims
}

const aWhile = fc.oneof(
  ...[3 * HOUR, 3 * DAY, 100 * DAY].map(max => fc.nat(max / 1000).map(seconds => seconds * 1000)),
)
const aStep = fc.record({
  wait: aWhile,
  type: fc.constantFrom(
    'reschedule',
    'reschedule',
    'edit',
    'not_yet',
    'done',
    'cancel',
    'reopen',
    'set_done_time',
  ),
  off: aWhile,
  isDay: fc.boolean(),
})

test('every distance agrees with the dates beside it', () => {
  let checked = 0
  const property = fc.property(
    fc.constantFrom(...ZONES),
    fc.constantFrom('2027-01-06T10:00Z', '2027-03-12T10:00Z', '2027-03-26T10:00Z', '2027-10-29T10:00Z'),
    fc.array(aStep, { minLength: 1, maxLength: 10 }),
    aWhile,
    (timezone, start, choices, wait) => {
      let now = toMs(start)
      const steps = choices.map(({ wait, type, off, isDay }) => {
        now += wait
        const due = isDay
          ? dueOnDay(inZone(now + off, timezone).toISODate(), now, timezone)
          : dueAtTime(now + off)
        return [now, { type, ...due, doneAt: toIso(now - wait - off) }]
      })
      const scheduleContext = contextAt(now + wait, { timezone })
      const commitment = lived([...steps, [scheduleContext.now]], { leadMin: 180 }, { timezone })
      const text = asPlainText(commitment, scheduleContext, formatAt(scheduleContext)).replace(
        /, Check-in: .*/g,
        '',
      )
      for (const claim of claimsIn(text)) {
        expectToAgree(...claim, timezone)
        checked++
      }
    },
  )
  fc.assert(property, { seed: 2027, numRuns: 400 })
  expect(checked).toBeGreaterThan(1000)
})
