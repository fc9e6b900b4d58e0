import { IANAZone } from 'luxon'
import { anyOf, glossary, regex } from '../text/patterns.js'
import { parser } from './parser.js'

const ZONES = glossary(`UTC: utc gmt; America/New_York: et est edt eastern;
  America/Chicago: ct cst cdt central; America/Denver: mt mst mdt mountain;
  America/Los_Angeles: pt pst pdt pacific; America/Anchorage: akst akdt; Pacific/Honolulu: hst;
  America/Sao_Paulo: brt; Europe/London: bst uk british; Europe/Berlin: cet cest; Europe/Athens: eet eest;
  Europe/Moscow: msk; Africa/Johannesburg: sast; Asia/Karachi: pkt; Asia/Kolkata: ist india; Asia/Singapore: sgt;
  Asia/Hong_Kong: hkt; Asia/Manila: pht; Asia/Seoul: kst; Asia/Tokyo: jst japan; Australia/Perth: awst;
  Australia/Adelaide: acst acdt; Australia/Sydney: aest aedt; Pacific/Auckland: nzt nzst nzdt nz`)
// Each of these stands for several zones, or for one that is not listed above.
const UNCLEAR_ABBREVIATION = anyOf('ast, adt, nst, ndt, gst, wat, wib, ict, myt, mez, mesz')
const ABBREVIATION = anyOf(
  [...ZONES.keys()].filter(name => name.length <= 4 && /[tck]$/.test(name)).join(', '),
)
const AREAS = ['Europe', 'America', 'Asia', 'Australia', 'Africa', 'Pacific', 'Atlantic']

const HAS_A_TIME = /\d:\d\d|\b(?:noon|midday|midnight|eod|cob)\b/
const AFTER_A_CLOCK = /(?:\d:\d\d(?:[ap]m)?|noon|midday|midnight|eod|cob),? ?[([]?$/
// A zone may also follow the date, or stand in brackets or on a line of its own.
const AFTER_A_DATE = /(?:day|row|night|\d(?:st|nd|rd|th)?|\d [a-z]{3,9}),? $|[([]$|; $/

const titleCase = words => words.replace(/(?<![a-z])[a-z]/g, letter => letter.toUpperCase())

function zoneOfPlace(place) {
  const city = titleCase(place).replace(' ', '_')
  return ZONES.get(place) ?? AREAS.map(area => `${area}/${city}`).find(IANAZone.isValidZone)
}

const zoneOrDoubt = zone => (zone ? { zone } : { doubt: true })

// Outlook writes "(UTC-05:00) Eastern Time (US & Canada)" in summer too, so its name counts and not its offset.
const CALENDAR_LABEL = regex`\((?:utc
  |gmt)(?:[+-]\d\d:\d\d)?\) ([a-z]+)(?:(?: [a-z]+){0,2} time(?: \([a-z &]+\))?|(?:, [a-z]+)+)`
const NAMED_ZONE = regex`\b(?:(utc|gmt) ?([+-]\d\d?)(?::?(\d\d))?|(${ABBREVIATION}|${UNCLEAR_ABBREVIATION}
  |eastern|central|pacific)(?: time)?)\b(?!/| session| scan| app| return| office| station| park| library
  |\.? \d)`

function namedZone([, utc, hours, minutes = '00', name], { before, text }) {
  // Two letters, or a word such as "central", mean a zone only right after a clock time.
  const isDistinct = utc || (name.length > 2 && name.length <= 4 && ZONES.has(name))
  if (!AFTER_A_CLOCK.test(before) && !(isDistinct && AFTER_A_DATE.test(before) && HAS_A_TIME.test(text)))
    return null
  return zoneOrDoubt(utc ? `UTC${hours}:${minutes}` : ZONES.get(name))
}

function placeTime([, place, kind], { before, text }) {
  if (/\b(?:my|our|local|this|next|in|on|at|for|to|the|and|a)\b/.test(place) || !HAS_A_TIME.test(text))
    return null
  const isAfterAClock = AFTER_A_CLOCK.test(before)
  if (!isAfterAClock && !AFTER_A_DATE.test(before)) return null
  const zone = place === 'central european' ? ZONES.get('cet') : zoneOfPlace(place)
  // "3pm, family time" names no zone, but "3pm Perth time" may name one that is not known.
  const isUnknownZone = isAfterAClock && /\w $/.test(before)
  return zone || isUnknownZone || kind || /^(?:your|their|his|her)$/.test(place) ? zoneOrDoubt(zone) : null
}

function ianaZone([name], { text }) {
  const zone = titleCase(name)
  return HAS_A_TIME.test(text) && zoneOrDoubt(IANAZone.isValidZone(zone) && zone)
}

/** The zone of a clock time: "3pm EST", "9:00 (UTC+2)", "10am Tokyo time", "14:00 Europe/Berlin". */
export const namedZoneParsers = [
  parser(CALENDAR_LABEL, ([, place]) => zoneOrDoubt(zoneOfPlace(place))),
  parser(NAMED_ZONE, namedZone),
  parser(/\b((?:[a-z]+ )??[a-z]+)( standard| daylight| summer)? time\b/, placeTime),
  parser(regex`\b${anyOf(AREAS.join(', ').toLowerCase())}(?:/[a-z_]+)+`, ianaZone),
]
