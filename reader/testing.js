import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { DateTime } from 'luxon'
import { rulesReader } from './index.js'

/** A Wednesday. Tests give times as wall time in `timezone`. */
const DEFAULTS = { now: '2027-03-10 11:20', timezone: 'Europe/London' }
const WALL = 'yyyy-MM-dd HH:mm'

export const instantOf = (wall, zone) => DateTime.fromFormat(wall, WALL, { zone }).toJSDate()
const wallOf = (iso, zone) => iso && DateTime.fromISO(iso, { zone }).toFormat(WALL)

export function parse(text, setting) {
  const { now, timezone, locale } = { ...DEFAULTS, ...setting }
  const answer = rulesReader.parse({ text, now: instantOf(now, timezone), timezone, locale })
  return { ...answer, due: wallOf(answer.dueAt, timezone) }
}

export function reply(text, setting) {
  const {
    now,
    timezone,
    title = 'Send Noor the budget',
    due = '2027-03-10 11:30',
  } = { ...DEFAULTS, ...setting }
  const commitment = { title, dueAt: instantOf(due, timezone).toISOString() }
  const answer = rulesReader.reply({ text, commitment, now: instantOf(now, timezone), timezone })
  return { action: answer.action, due: wallOf(answer.dueAt, timezone) }
}

/** A suite with one test for each text in `cases`: `read(text)` must give the value beside it. */
export function table(name, read, cases) {
  describe(name, () => {
    for (const [text, expected] of Object.entries(cases))
      it(text, () => assert.deepEqual(read(text), expected))
  })
}

/** The same value for each of several texts. */
export const all = (expected, texts) => Object.fromEntries(texts.map(text => [text, expected]))
