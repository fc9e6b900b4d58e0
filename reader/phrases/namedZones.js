import { IANAZone } from 'luxon'
import { glossary, regex } from '../text/patterns.js'
import { parser } from './parser.js'

const ZONES =
  glossary(`UTC: utc gmt; America/New_York: et est edt eastern; America/Chicago: ct cst cdt central;
  America/Denver: mst mdt mountain; America/Los_Angeles: pt pst pdt pacific; Europe/London: bst uk;
  Europe/Berlin: cet cest; Asia/Kolkata: ist india; Asia/Singapore: sgt; Asia/Tokyo: jst;
  Australia/Sydney: aest aedt`)
const ABBREVIATION = [...ZONES.keys()].filter(name => /(?:t|c|ern)$/.test(name)).join('|')
const AFTER_A_CLOCK = String.raw`(?<=(?:\d:\d\d(?:[ap]m)?|noon) )`
const AREAS = ['Europe', 'America', 'Asia', 'Australia', 'Africa', 'Pacific']

function placeTime([, place]) {
  if (/\b(?:my|our|local|this|next|in|on|for|to|the|and|a)\b/.test(place)) return null
  const city = place.replace(/\b[a-z]/g, letter => letter.toUpperCase()).replace(' ', '_')
  const zone = ZONES.get(place) ?? AREAS.map(area => `${area}/${city}`).find(IANAZone.isValidZone)
  return zone ? { zone } : { doubt: true }
}

/** A zone after a clock time: "3pm EST", "9:00 UTC+2", "10am Tokyo time". */
export const namedZoneParsers = [
  parser(
    regex`${AFTER_A_CLOCK}(${ABBREVIATION})([+-]\d\d?(?::\d\d)?)?(?: time)?\b(?! session| scan| app)`,
    ([, name, offset]) => ({ zone: offset ? `UTC${offset}` : ZONES.get(name) }),
  ),
  parser(regex`${AFTER_A_CLOCK}((?:[a-z]+ )?[a-z]+) time\b`, placeTime),
]
