import { anyOf, regex, wordSet } from './patterns.js'
import { rule } from './rewrite.js'

const SMALL = [
  ...wordSet(`zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen`),
]
const SMALL_ORDINALS = [
  ...wordSet(`zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
    thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`),
]
const TENS = { twenty: 20, thirty: 30, forty: 40, fourty: 40, fifty: 50, sixty: 60, ninety: 90 }
const ORDINALS = { ...numbered(SMALL_ORDINALS), twentieth: 20, thirtieth: 30 }
const VALUES = { ...numbered(SMALL), ...TENS, ...ORDINALS }

function numbered(words) {
  return Object.fromEntries(words.map((word, value) => [word, value]))
}

const patternOf = words => anyOf(words.join(', '))
const UNIT = patternOf([...SMALL.slice(1, 10), ...SMALL_ORDINALS.slice(1, 10)])
const ANY = patternOf(Object.keys(VALUES))

function toDigits([, tens, unit, single, hyphen]) {
  const value = single ? VALUES[single] : TENS[tens] + VALUES[unit]
  return `${value}${(single ?? unit) in ORDINALS ? 'th' : ''}${hyphen ? ' ' : ''}`
}

/** Dictated numbers as digits. Every ordinal ends in "th", which chrono accepts. */
export const numberWordRules = [
  rule(regex`\b(?:(${patternOf(Object.keys(TENS))})[ -]?(${UNIT})|(${ANY}))\b(-(?=${ANY}\b))?`, toDigits),
  rule(/\b2 thousand(?: and)? (\d\d?)\b/, ([, year]) => String(2000 + Number(year))),
  rule(/\b(0 )?(\d\d?) hundred\b/, ([, zero, hundreds]) => `${zero ? '0' : ''}${hundreds}00`),
  rule(/(?<=\d )(?:oh?|0) (\d)\b/, ([, digit]) => `0${digit}`),
]
