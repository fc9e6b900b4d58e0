import { canCombine, namesADay, namesATime, TIME_PARTS } from '../phrases/join.js'
import { ROLE, roleOf } from './roles.js'

const LIST_GAP = /^(?: ?[-/] ?|,? (?:or|and|to|until|through|thru)(?: maybe)? (?:on |at |by )?(?:the )?)$/
const OPENS_A_TOPIC = /\b(?:about|re|because|if|whether|that|to (?:the|my|our))\b/
const CORRECTION_GAP = /^\W+(?:(?:no|wait|sorry|actually|i mean|make \w+|scratch that)\W+)+(?:on |at |by )?$/
const gapBetween = (a, b) => a.text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start))

const isCorrectedBy = (main, other) =>
  main.role === ROLE.newTime && other.start < main.start && CORRECTION_GAP.test(gapBetween(main, other))
const isListedAfter = (main, other) =>
  main.role < ROLE.newTime && other.start > main.start && LIST_GAP.test(gapBetween(main, other))

/** Whether a mention elsewhere in the sentence completes the main one, as "tomorrow … at 4" does. */
function completesMain(main, other) {
  // "An hour before" shifts the date in its own clause. In ", remind me an hour before" it is only a lead.
  const isShift = other.said.origin === 'date' && other.clause === main.clause
  if (other.role === ROLE.none) return !namesADay(other.said) && Boolean(isShift || other.said.zone)
  const [day, time] = namesADay(other.said) ? [other, main] : [main, other]
  const gap = gapBetween(main, other)
  // "Call Jo at 3 about the party on Friday" is due at 3 today.
  const isTopic = day.start > time.start && day.role <= ROLE.topic && !namesADay(time.said)
  if (isTopic) return !(day.hasOwnVerb && OPENS_A_TOPIC.test(gap))
  const isLabelledTime = other.role === ROLE.label && !namesADay(other.said)
  if (isLabelledTime) return main.role <= ROLE.plain && !OPENS_A_TOPIC.test(gap)
  // "Ring them tomorrow to move it to 4" is not due at 4.
  const isAskedFor = other.hasOwnVerb && other.role === ROLE.topic && /\b(?:for|to) $/.test(other.before)
  if (!namesADay(main.said) || !namesADay(other.said)) return !isAskedFor
  if (gap.includes(' and ') || (other.hasOwnVerb && other.role < ROLE.plain)) return false
  const parts = { ...main.said, ...other.said }
  return Boolean(parts.period) && ('weekday' in parts || 'day' in parts)
}

/** A phrase filled in from another: with that one's time if it has none, and with the parts that they share. */
function withPartsFrom(said, other, isSharedPart) {
  const isTaken = part => (TIME_PARTS.includes(part) ? !namesATime(said) : isSharedPart(part))
  const parts = Object.entries(other).filter(([part]) => isTaken(part))
  return { ...(!said.shift && !other.shift?.minutes && Object.fromEntries(parts)), ...said }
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
 * Returns `{ said, used, hasRivalDate }`, or null if none does. `said` holds the parts of the `used` mentions
 * together, and `hasRivalDate` says that another mention could as well be the due time.
 */
export function chooseDue(found, now) {
  const mentions = found.map(mention => ({ ...mention, role: roleOf(mention) }))
  const main = mentions.reduce((best, each) => (each.role > best.role ? each : best), mentions[0])
  if (!main || main.role === ROLE.none) return null

  const used = [main]
  let said = main.said
  let hasRivalDate = false
  for (const other of mentions.filter(each => each !== main).sort((a, b) => b.role - a.role)) {
    const fits = canCombine(said, other.said, now)
    if (fits && completesMain(main, other)) {
      said = { ...other.said, ...said }
      used.push(other)
    } else if (isCorrectedBy(main, other)) {
      // "Friday at 3, no wait, Monday" is Monday at 3.
      said = withPartsFrom(said, other.said, () => !namesADay(main.said))
      used.push({ ...other, end: main.start })
    } else if (isListedAfter(main, other)) {
      // A range or a choice is due at its start, but of "8am and 8pm" either may come first.
      const isSecondTime = !namesADay(other.said) && gapBetween(main, other).includes('and')
      hasRivalDate ||= isSecondTime && !main.before.endsWith('between ')
      said = withPartsFrom(said, other.said, part => part === 'period')
      used.push({ ...other, start: main.end })
    } else if (other.role === main.role && (!fits || namesADay(other.said))) {
      hasRivalDate = true
    }
  }
  const isTopic = main.hasOwnVerb && main.role <= ROLE.topic
  return { said: { ...said, isTopic, ...effectOfPreposition({ ...main, said }) }, used, hasRivalDate }
}
