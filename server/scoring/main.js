import { parseArgs } from 'node:util'
import { chooseReader } from '../reading/chooseReader.js'
import { readSettings } from '../settings.js'
import { readSentences, scoreSentences, setNames, summarize } from './score.js'

/* Scores the reader that the server would use with the present settings.

  npm run score -- [--misses] [set ...]
*/

function printMisses(results) {
  for (const { sentence, reading, verdict, isWordingRight, fallbackReason } of results) {
    if (verdict === 'right' && isWordingRight !== false) continue
    console.log(JSON.stringify({ verdict, isWordingRight, fallbackReason, ...sentence, reading }))
  }
}

function printFallbacks(results) {
  const reasons = results.map(result => result.fallbackReason).filter(Boolean)
  for (const reason of new Set(reasons)) {
    console.log(`Fell back for ${reason}: ${reasons.filter(other => other === reason).length}`)
  }
}

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { misses: { type: 'boolean' } },
  })
  const unknownSet = positionals.find(name => !setNames.includes(name))
  if (unknownSet) throw new Error(`There is no set "${unknownSet}". The sets are ${setNames.join(', ')}.`)

  const reader = chooseReader(readSettings(process.env))
  console.log(`Scoring the reader: ${reader.name}`)
  await reader.warmUp?.(new AbortController().signal)

  const table = {}
  const allResults = []
  for (const name of positionals.length ? positionals : setNames) {
    const results = await scoreSentences(reader, readSentences(name))
    if (values.misses) printMisses(results)
    table[name] = summarize(results)
    allResults.push(...results)
  }
  console.table(table)
  printFallbacks(allResults)
} catch (error) {
  // No user's text is involved here, so the host's own message can be shown.
  console.error([error.message, error.cause?.message].filter(Boolean).join(': '))
  process.exitCode = 1
}
