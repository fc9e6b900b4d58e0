import { IANAZone } from 'luxon'
import { regex } from '../text/patterns.js'
import { parser } from './parser.js'

const ZONES_BY_NAME = Object.entries({
  UTC: 'utc gmt',
  'America/New_York': 'et est edt eastern',
  'America/Chicago': 'ct cst cdt central',
  'America/Denver': 'mst mdt mountain',
  'America/Los_Angeles': 'pt pst pdt pacific',
  'Europe/London': 'bst uk',
  'Europe/Berlin': 'cet cest',
  'Asia/Kolkata': 'ist india',
  'Asia/Singapore': 'sgt',
  'Asia/Tokyo': 'jst',
  'Australia/Sydney': 'aest aedt',
}).flatMap(([zone, names]) => names.split(' ').map(name => [name, zone]))

const ZONES = new Map(ZONES_BY_NAME)
const AREAS = ['Europe', 'America', 'Asia', 'Australia', 'Africa', 'Pacific']

function zoneOfCity(city) {
  const name = city.replace(/\b[a-z]/g, letter => letter.toUpperCase()).replace(' ', '_')
  return AREAS.map(area => `${area}/${name}`).find(zone => IANAZone.isValidZone(zone))
}

const ABBREVIATION = ZONES_BY_NAME.map(([name]) => name).filter(name => /(?:t|c|ern)$/.test(name))

const AFTER_A_CLOCK = String.raw`(?<=(?:\d:\d\d(?:[ap]m)?|noon) )`

/** A zone after a clock time: "3pm EST", "9:00 UTC+2", "10am Tokyo time". */
export const namedZoneParsers = [
  parser(
    regex`${AFTER_A_CLOCK}(${ABBREVIATION.join('|')})([+-]\d\d?(?::\d\d)?)?(?: time)?\b`,
    ([, name, offset], { after }) =>
      /^ (?:session|scan|appointment|appt)/.test(after)
        ? null
        : { zone: offset ? `UTC${offset}` : ZONES.get(name) },
  ),
  parser(regex`${AFTER_A_CLOCK}((?:[a-z]+ )?[a-z]+) time\b`, ([, place]) => {
    if (/\b(?:my|our|local|this|next|in|on|for|to|the|and|a)\b/.test(place)) return null
    const zone = ZONES.get(place) ?? zoneOfCity(place)
    return zone ? { zone } : { doubt: true }
  }),
]
