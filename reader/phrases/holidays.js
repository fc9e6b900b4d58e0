import { calendarDay, easterSunday, nthWeekday } from '../due/calendar.js'
import { regex } from '../text/patterns.js'
import { ENDS_PHRASE } from '../text/vocabulary.js'
import { parser } from './parser.js'
import { isIn } from './regions.js'

const [SUNDAY, MONDAY, THURSDAY] = [0, 1, 4]

const fixed = (month, day) => year => calendarDay(year, month, day)
const nth = (count, weekday, month) => year => nthWeekday(calendarDay(year, month, 1), count, weekday)
const after = (feast, days) => year => feast(year).plus({ days })
const local = (region, there, elsewhere) => (year, zone) => (isIn(region, zone) ? there : elsewhere)(year)

const americanThanksgiving = nth(4, THURSDAY, 11)

// Longer names come before the names that they start with.
const HOLIDAYS = [
  ['christmas eve', fixed(12, 24)],
  ['christmas', fixed(12, 25)],
  ['boxing day', fixed(12, 26)],
  ["new year'?s? eve|nye", fixed(12, 31)],
  ["(?<!chinese |lunar )new year(?:'?s)?", fixed(1, 1)],
  ["(?:st\\.? |saint )?valentine'?s?(?= day)|valentine'?s", fixed(2, 14)],
  ["(?:st\\.?|saint) (?:patrick|paddy)(?:'?s)?(?= day| 20)", fixed(3, 17)],
  ["april fool'?s?'?", fixed(4, 1)],
  ['earth day', fixed(4, 22)],
  ['anzac day', fixed(4, 25)],
  ['australia day', fixed(1, 26)],
  ['canada day', fixed(7, 1)],
  ["may day|(?:international )?workers'? day", fixed(5, 1)],
  ['cinco de mayo', fixed(5, 5)],
  ['juneteenth', fixed(6, 19)],
  ['independence day', local('India', fixed(8, 15), fixed(7, 4))],
  ["hallowe'?en", fixed(10, 31)],
  ['bonfire night|guy fawkes(?: night)?', fixed(11, 5)],
  ["(?:veteran'?s'?|remembrance|armistice) day", fixed(11, 11)],
  ['(?:mlk|martin luther king)(?: jr\\.?)? day', nth(3, MONDAY, 1)],
  ["president'?s'? day", nth(3, MONDAY, 2)],
  ['memorial day', nth(-1, MONDAY, 5)],
  ['labor day', nth(1, MONDAY, 9)],
  ['columbus day', nth(2, MONDAY, 10)],
  ['thanksgiving', local('Canada', nth(2, MONDAY, 10), americanThanksgiving)],
  ['black friday', after(americanThanksgiving, 1)],
  ['cyber monday', after(americanThanksgiving, 4)],
  ["mother'?s'? day|mothering sunday", local('British Isles', after(easterSunday, -21), nth(2, SUNDAY, 5))],
  ["father'?s'? day", local('Australasia', nth(1, SUNDAY, 9), nth(3, SUNDAY, 6))],
  ['pancake day|shrove tuesday|mardi gras', after(easterSunday, -47)],
  ['ash wednesday', after(easterSunday, -46)],
  ['palm sunday', after(easterSunday, -7)],
  ['good friday', after(easterSunday, -2)],
  ['easter monday', after(easterSunday, 1)],
  ['easter(?: sunday)?', easterSunday],
]

export const HOLIDAY_NAME = `(?:${HOLIDAYS.map(([names]) => names).join('|')})`

const HOLIDAY = regex`\b(?:(?:the )?(?:next|this|following|coming) )?
  (?:${HOLIDAYS.map(([names]) => `(${names})`).join('|')})(?: day)?(?:,? (?:of |in )?(20\d\d))?(?![\w'])`

function holiday([, ...groups], { before, after: rest }) {
  const describesANoun = !ENDS_PHRASE.test(rest) || /^ (?:shop|present|order|book|wrap)/.test(rest)
  // The weekday in "Black Friday deals" must be claimed, or it would be read as this Friday.
  if (describesANoun || /\b(?:merry|happy|about) $/.test(before)) return { noDate: true }
  const year = groups.at(-1)
  return { holiday: HOLIDAYS[groups.findIndex(Boolean)][1], ...(year && { year: Number(year) }) }
}

/** Holidays by name. One that describes a noun, as in "Christmas cards", is no date. */
export const holidayParsers = [parser(HOLIDAY, holiday)]
