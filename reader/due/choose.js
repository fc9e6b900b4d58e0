import { canCombine, namesADay, namesATime } from '../phrases/join.js'
import { ROLE, roleOf } from './roles.js'

const LIST_GAP = /^(?: ?[-/] ?|,? (?:or|and|to|until|through|thru)(?: maybe)? (?:on |at |by )?(?:the )?)$/
const SETS_UP_AN_EVENT =
  /\b(?:remind(?:er)?|schedule|set|add|put|create|book|calendar|alarm|meeting|appointment)\b/
const CORRECTION_GAP =
  /^\W+(?:(?:no|wait|sorry|actually|i mean|make (?:it|that)|rather|or|scratch that)\W+)+(?:on |at |by )?$/
const gapBetween = (a, b) => a.text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start))

const isCorrectedBy = (main, other) =>
  main.role === ROLE.newTime && other.start < main.start && CORRECTION_GAP.test(gapBetween(main, other))
const isListedAfter = (main, other) =>
  main.role < ROLE.newTime && other.start > main.start && LIST_GAP.test(gapBetween(main, other))

/** Whether a mention elsewhere in the sentence completes the main one, as "tomorrow … at 4" does. */
function completes(main, other) {
  if (other.role === ROLE.none) return other.said.origin === 'date' && !namesADay(other.said)
  const [day, time] = namesADay(other.said) ? [other, main] : [main, other]
  const gap = gapBetween(main, other)
  // "Call Jo at 3 about Friday's party" is due at 3 today.
  if (!namesADay(time.said) && day.start > time.start && day.role <= ROLE.topic) {
    const isTheTopic =
      /\b(?:about|re|for|to|because|that) (?:the |my |our )?$/.test(gap) ||
      /\b(?:about|re|because)\b/.test(gap)
    const setsUpAnEvent =
      SETS_UP_AN_EVENT.test(time.before) && time.role !== ROLE.deadline && !/\bto\b/.test(gap)
    return !isTheTopic || setsUpAnEvent
  }
  if (other.role === ROLE.label && !namesADay(other.said))
    return main.role <= ROLE.plain && !/\b(?:about|re)\b/.test(gap)
  const bothNameDays = namesADay(main.said) && namesADay(other.said)
  if (!bothNameDays) return true
  const parts = { ...main.said, ...other.said }
  return Boolean(parts.period) && ('weekday' in parts || 'day' in parts)
}

function uncorrected({ hour, minute, meridiem, partOfDay, ...day }, correction) {
  if (correction.shift || (namesADay(correction) && namesATime(correction))) return {}
  if (namesATime(correction)) return day.shift?.minutes ? {} : day
  return Object.fromEntries(
    Object.entries({ hour, minute, meridiem, partOfDay }).filter(([, part]) => part !== undefined),
  )
}

/** "Before Friday" is Thursday, "after the weekend" is Monday, and "by Friday" on a Friday is today. */
function effectOfPreposition({ said, before, after }) {
  if (said.shift || said.edge || after.startsWith("'s")) return {}
  if (/\bby $/.test(before) && !said.which) return { which: 'this' }
  if (namesATime(said)) return {}
  if (/(?<!not )\bbefore $/.test(before)) return { side: -1 }
  if (!/\bafter $/.test(before)) return {}
  return { side: { weekend: 2, week: 3 }[said.period?.unit] ?? 1 }
}

/**
 * Which of a sentence's mentions give its due time.
 * Returns `{ said, used, hasRival }`, where `used` are the mentions that it took, or null if none does.
 */
export function chooseDue(found, now) {
  const mentions = found.map(mention => ({ ...mention, role: roleOf(mention) }))
  const main = mentions.reduce((best, each) => (each.role > best.role ? each : best), mentions[0])
  if (!main || main.role === ROLE.none) return null

  const used = [main]
  let said = main.said
  let hasRival = false
  for (const other of mentions.filter(each => each !== main).sort((a, b) => b.role - a.role)) {
    const fits = canCombine(said, other.said, now)
    if (fits && completes(main, other)) {
      said = { ...other.said, ...said }
      used.push(other)
    } else if (isCorrectedBy(main, other)) {
      // A correction replaces only what it names: "Friday at 3, no wait, Monday" is Monday at 3.
      said = { ...uncorrected(other.said, said), ...said }
      used.push({ ...other, end: main.start })
    } else if (isListedAfter(main, other)) {
      // A range or a choice is due at its start.
      used.push({ ...other, start: main.end })
    } else if (other.role === main.role && (!fits || namesADay(other.said))) {
      hasRival = true
    }
  }
  return { said: { ...said, ...effectOfPreposition({ ...main, said }) }, used, hasRival }
}
