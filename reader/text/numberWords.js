import { regex } from './patterns.js'
import { rule } from './rewrite.js'

const numbered = words => Object.fromEntries(words.split(/\s+/).map((word, index) => [word, index + 1]))

const SMALL = numbered(`one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`)
const ORDINALS = numbered(`first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`)
const TENS = { twenty: 20, thirty: 30, forty: 40, fourty: 40, fifty: 50, sixty: 60, ninety: 90 }
const VALUES = { zero: 0, ...SMALL, ...TENS, ...ORDINALS, thirtieth: 30 }

const named = fits => Object.keys(VALUES).filter(fits).join('|')
const [TEN, UNIT, ANY] = [word => word in TENS, word => VALUES[word] < 10, Boolean].map(named)

function toDigits([, tens, unit, single, hyphen]) {
  const value = single ? VALUES[single] : TENS[tens] + VALUES[unit]
  const isOrdinal = (single ?? unit) in ORDINALS || single === 'thirtieth'
  return `${value}${isOrdinal ? 'th' : ''}${hyphen ? ' ' : ''}`
}

/** Dictated numbers as digits. Every ordinal ends in "th", which chrono accepts. */
export const numberWordRules = [
  rule(regex`\b(?:(${TEN})[ -]?(${UNIT})|(${ANY}))\b(-(?=(?:${ANY})\b))?`, toDigits),
  rule(/\b2 thousand(?: and)? (\d\d?)\b/, ([, year]) => String(2000 + Number(year))),
  rule(/\b(0 )?(\d\d?) hundred\b/, ([, zero, hundreds]) => `${zero ? '0' : ''}${hundreds}00`),
  rule(/(?<=\d )(?:oh?|0) (\d)\b/, ([, digit]) => `0${digit}`),
]
