import { regex, surroundings } from '../text/patterns.js'
import { COUNTS_SOMETHING, ENDS_PHRASE, MONTH, WEEKDAY } from '../text/vocabulary.js'
import { OWN_PHRASE } from './parser.js'

const DATE_CUE = regex`\b(?:on|by|before|until|due|for|${WEEKDAY},?) $`
const HAS_MONTH = regex`${MONTH}`
const SHORT_YEAR = /(?<=[a-z\d]),? (\d\d)$/

function checkWeekday(result) {
  if (/weekend|weekday/.test(result.text)) return false
  const [, which, week] = /\b(this|next|last|past) ?(week)?/.exec(result.text) ?? []
  const offset = { this: 0, next: 1 }[which] ?? -1
  if (week) result.start.assign('period', { unit: 'week', offset })
  else if (which) result.start.assign('which', which === 'past' ? 'last' : which)
  return true
}

// Every real clock time has been rewritten with a colon, so "at 14" here is an address or an amount.
function checkClock(result, { before }) {
  const [time] = /^\d\d?:\d\d(?:[ap]m)?/.exec(result.text) ?? []
  if (!time || /\d[:.]$/.test(before)) return false
  // A clock time ends at its meridiem: chrono would go on to read "to 5pm" as a range.
  result.text = time
  const hour = Number.parseInt(time, 10)
  if (!time.endsWith('m')) result.start.assign('hour', hour).delete('meridiem')
  if (time.startsWith('0')) result.start.assign('meridiem', 0)
  return true
}

function checkNumericDate(result, { before, after }, { order }) {
  const [first, second, year] = result.text.split(/\D/).map(Number)
  if (/[a-z]$|\d[.:]$/.test(before)) return false
  if (first <= 12 && second <= 12 && first !== second && !order) result.start.assign('doubt', true)
  if (year !== undefined) return true
  const isFraction = first < second && second <= 4
  if (DATE_CUE.test(before)) return isFraction ? ENDS_PHRASE.test(after) : !COUNTS_SOMETHING.test(after)
  return isFraction ? /^,? (?:at )?\d\d?:/.test(after) : ENDS_PHRASE.test(after)
}

function checkWrittenDate(result, { before, after }, { now }) {
  if (/\d[:.]$/.test(before)) return false

  // Chrono takes any number after a date for its year.
  const year = result.start.isCertain('year') && result.start.get('year')
  const [shortYear] = (year && SHORT_YEAR.exec(result.text)) || []
  if (shortYear && (year < now.year || year > now.year + 10 || !ENDS_PHRASE.test(after))) {
    result.text = result.text.slice(0, -shortYear.length)
    result.start.delete('year')
    return true
  }
  // "give June 2 tickets"
  const isNameAndCount = /^[a-z]+ \d\d?$/.test(result.text) && COUNTS_SOMETHING.test(after)
  return !isNameAndCount || !before || DATE_CUE.test(before)
}

// The words that lead into a date tell its role in the sentence, so they must stay outside it.
function trimLeadIn(result) {
  const [leadIn] = /^[,( ]*(?:(?:on|at|from) ?)?/.exec(result.text)
  result.index += leadIn.length
  result.text = result.text.slice(leadIn.length).replace(/[,) ]+$/, '')
}

function checkOfKind({ start, text }) {
  if (start.isCertain('weekday')) return checkWeekday
  if (!start.isCertain('day')) return checkClock
  if (HAS_MONTH.test(text)) return checkWrittenDate
  return /^\d{4}/.test(text) ? () => true : checkNumericDate
}

/** A refiner for what chrono's own parsers found: it drops what is no date, and notes what they leave out. */
export const checkChronoResults = {
  refine: ({ text, option }, results) =>
    results.filter(result => {
      if (result.start.tags().has(OWN_PHRASE)) return true
      trimLeadIn(result)
      const around = surroundings(text, result.index, result.index + result.text.length)
      return checkOfKind(result)(result, around, option)
    }),
}
