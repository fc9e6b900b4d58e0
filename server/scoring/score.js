import { readdirSync, readFileSync } from 'node:fs'
import { DateTime } from 'luxon'
import { hasRightWording, judge } from './judge.js'

const SENTENCES = new URL('sentences/', import.meta.url)

export const setNames = readdirSync(SENTENCES)
  .filter(file => file.endsWith('.jsonl'))
  .map(file => file.replace('.jsonl', ''))

export function readSentences(setName) {
  const lines = readFileSync(new URL(`${setName}.jsonl`, SENTENCES), 'utf8')
  return lines
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
}

function read(reader, { text, now, timezone, commitment }) {
  const toDate = localTime => DateTime.fromISO(localTime, { zone: timezone }).toJSDate()
  const input = { text, now: toDate(now), timezone }
  if (!commitment) return reader.parse(input)
  const dueAt = toDate(commitment.due).toISOString()
  return reader.reply({ ...input, commitment: { title: commitment.title, dueAt } })
}

/** Has the reader read the sentences, one at a time so that each one's time is its own. */
export async function scoreSentences(reader, sentences) {
  const results = []
  for (const sentence of sentences) {
    const startedAt = performance.now()
    const { modelCall, ...reading } = await read(reader, sentence)
    results.push({
      sentence,
      reading,
      milliseconds: performance.now() - startedAt,
      verdict: judge(sentence, reading),
      isWordingRight: hasRightWording(sentence, reading),
      askedModel: Boolean(modelCall),
      fallbackReason: modelCall?.failure?.reason,
    })
  }
  return results
}

/** One row of the table of scores. Where a model was asked, the times are those of its sentences alone. */
export function summarize(results) {
  const count = isCounted => results.filter(isCounted).length
  const percent = (part, whole) => (whole ? `${Math.round((100 * part) / whole)}%` : '')
  const shareOf = verdict =>
    percent(
      count(result => result.verdict === verdict),
      results.length,
    )
  const modelResults = results.filter(result => result.askedModel)
  const timedResults = modelResults.length ? modelResults : results
  const times = timedResults.map(result => Number(result.milliseconds.toFixed(1))).sort((a, b) => a - b)

  return {
    rows: results.length,
    right: shareOf('right'),
    declined: shareOf('declined'),
    wrong: shareOf('wrong'),
    'title and person': percent(
      count(result => result.isWordingRight),
      count(result => result.isWordingRight !== undefined),
    ),
    'no model': results.length - modelResults.length,
    'fell back': count(result => result.fallbackReason),
    'median ms': times[Math.floor(times.length / 2)],
    'slowest ms': times.at(-1),
  }
}
