import { surroundings } from './patterns.js'

/**
 * A rewrite rule. `replace(match, { before, after, text })` returns the new words, or nothing to leave them.
 * A string stands for a function that returns it.
 */
export const rule = (pattern, replace) => ({
  pattern: new RegExp(pattern.source, 'g'),
  replace: typeof replace === 'string' ? () => replace : replace,
})

function applyRule(text, { pattern, replace }) {
  const edits = []
  let result = ''
  let copied = 0
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const end = match.index + match[0].length
    const words = replace(match, surroundings(text, match.index, end))
    if (!words || words === match[0]) continue
    result += text.slice(copied, match.index)
    edits.push({ old: { start: match.index, end }, start: result.length, end: result.length + words.length })
    result += words
    copied = end
  }
  return { text: result + text.slice(copied), edits }
}

function positionBefore(edits, position, side) {
  const edit = edits.findLast(({ start }) => (side === 'start' ? start <= position : start < position))
  if (!edit) return position
  return position < edit.end ? edit.old[side] : edit.old.end + position - edit.end
}

/** Applies the rules in order. `sourceSpan` finds the original words behind a span of the new text. */
export function rewrite(source, rules) {
  const passes = []
  let text = source
  for (const each of rules) {
    const pass = applyRule(text, each)
    if (pass.edits.length > 0) passes.push(pass.edits)
    text = pass.text
  }
  const sourcePosition = (position, side) =>
    passes.reduceRight((at, edits) => positionBefore(edits, at, side), position)
  return {
    text,
    sourceSpan: ({ start, end }) => ({
      start: sourcePosition(start, 'start'),
      end: sourcePosition(end, 'end'),
    }),
  }
}
