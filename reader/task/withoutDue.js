import { anyOf, regex } from '../text/patterns.js'

const LEAD_WORD =
  anyOf(`on, at, by, for, in, within, before, b4, after, until, till, til, from, around, about, over, during,
  due, no later than, not later than, sometime, some time, every, each, the, this, next, early, later, like,
  starting, approx, either`)

const LEADS_IN = new RegExp(regex`(?:(?:^|[ (])${LEAD_WORD}){1,4} $|[@~+] ?$`, 'i')
const TRAILS = new RegExp(regex`^(?:'s\b| (?:sharp|next(?=\W*$)|at the latest|latest|or so|tops)\b)+`, 'i')
const PARTICLE = /\b(?:check|log|sign|hand(?: it)?|turn(?: it)?|drop|stop|come|go|pop|swing|put|move) $/i

function wordsBefore(text) {
  const tail = text.slice(-50)
  const [lead = ''] = LEADS_IN.exec(tail) ?? []
  const kept = text.slice(0, text.length - lead.length)
  // "Check in at 3" keeps its "in".
  const [particle = ''] =
    (PARTICLE.test(`${kept.slice(-20)} `) && /^ (?:in|by|over|on)(?= \w)/i.exec(lead)) || []
  return kept + particle
}

/** The user's words without the spans that gave the due time, or the words that lead into them. */
export function withoutDue(text, spans) {
  let words = text
  for (const { start, end, isLabel } of [...spans].sort((a, b) => b.start - a.start)) {
    const head = words.slice(0, start)
    const tail = words.slice(end).replace(TRAILS, '')
    // "Slides for Monday's meeting" becomes "slides for the meeting", and "my 3pm call" "my call".
    if (!isLabel || !/^ \w/.test(tail)) words = `${wordsBefore(head)} ${tail}`
    else
      words = /(?:\b(?:the|my|an?|our|your|his|her|their)|'s) $/i.test(head)
        ? head + tail
        : `${head}the${tail}`
  }
  return words
    .replace(/\( *\)/g, '')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,.!?;](?: |$))/g, '')
    .replace(/,(?=[,.!?;])/g, '')
    .trim()
}
