import { canCombine, namesADay, namesATime } from '../phrases/join.js'
import { ROLE, roleOf } from './roles.js'

const LIST_GAP = /^(?: ?[-/] ?|,? (?:or|and|to|until|through|thru)(?: maybe)? (?:on |at |by )?(?:the )?)$/
const OPENS_A_TOPIC = /\b(?:about|re|because|if|whether|that|to (?:the|my|our))\b/
const CORRECTION_GAP =
  /^\W+(?:(?:no|wait|sorry|actually|i mean|make (?:it|that)|rather|or|scratch that)\W+)+(?:on |at |by )?$/
const gapBetween = (a, b) => a.text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start))

const isCorrectedBy = (main, other) =>
  main.role === ROLE.newTime && other.start < main.start && CORRECTION_GAP.test(gapBetween(main, other))
const isListedAfter = (main, other) =>
  main.role < ROLE.newTime && other.start > main.start && LIST_GAP.test(gapBetween(main, other))

/** Whether a mention elsewhere in the sentence completes the main one, as "tomorrow … at 4" does. */
function completes(main, other) {
  // "An hour before" shifts the date in its own clause. In ", remind me an hour before" it is only a lead.
  const isShift = other.said.origin === 'date' && other.clause === main.clause
  if (other.role === ROLE.none) return !namesADay(other.said) && Boolean(isShift || other.said.repeats)
  const [day, time] = namesADay(other.said) ? [other, main] : [main, other]
  const gap = gapBetween(main, other)
  // "Call Jo at 3 about the party on Friday" is due at 3 today.
  const isTopic = day.start > time.start && day.role <= ROLE.topic && !namesADay(time.said)
  if (isTopic) return !(day.hasOwnVerb && OPENS_A_TOPIC.test(gap))
  if (other.role === ROLE.label && !namesADay(other.said))
    return main.role <= ROLE.plain && !OPENS_A_TOPIC.test(gap)
  const bothNameDays = namesADay(main.said) && namesADay(other.said)
  // "Ring them tomorrow to move it to 4" is not due at 4.
  if (!bothNameDays)
    return !(other.hasOwnVerb && other.role === ROLE.topic && /\b(?:for|to) $/.test(other.before))
  if (gap.includes(' and ') || (other.hasOwnVerb && other.role < ROLE.plain)) return false
  const parts = { ...main.said, ...other.said }
  return Boolean(parts.period) && ('weekday' in parts || 'day' in parts)
}

const defined = parts => Object.fromEntries(Object.entries(parts).filter(([, part]) => part !== undefined))

function uncorrected({ hour, minute, meridiem, partOfDay, ...day }, correction) {
  if (correction.shift || (namesADay(correction) && namesATime(correction))) return {}
  if (namesATime(correction)) return day.shift?.minutes ? {} : day
  return defined({ hour, minute, meridiem, partOfDay })
}

/** "Before Friday" is Thursday, "after the weekend" is Monday, and "by Friday" on a Friday is today. */
function effectOfPreposition({ said, before, after }) {
  if (said.shift || said.edge || after.startsWith("'s")) return {}
  if (` ${before}`.endsWith(' by ') && !said.which) return { which: 'this' }
  if (namesATime(said)) return {}
  if (/(?<!not )\bbefore $/.test(before)) return { side: -1 }
  if (!` ${before}`.endsWith(' after ')) return {}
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
      // Of "8am and 8pm" either may come first.
      if (
        !namesADay(other.said) &&
        gapBetween(main, other).includes('and') &&
        !main.before.endsWith('between ')
      )
        hasRival = true
      // A range or a choice is due at its start.
      // "Thursday or Friday next week at 3" shares its week and its time.
      const { period, hour, minute, meridiem, partOfDay } = other.said
      said = {
        ...defined({ period, ...(!namesATime(said) && { hour, minute, meridiem, partOfDay }) }),
        ...said,
      }
      used.push({ ...other, start: main.end })
    } else if (other.role === main.role && (!fits || namesADay(other.said))) {
      hasRival = true
    }
  }
  const isTopic = main.hasOwnVerb && main.role <= ROLE.topic
  return { said: { ...said, isTopic, ...effectOfPreposition({ ...main, said }) }, used, hasRival }
}
