import assert from 'node:assert/strict'
import { json } from 'node:stream/consumers'
import { test } from 'node:test'
import { startStandIn } from '../testing/app.js'
import { answers } from '../testing/model.js'
import { run } from '../testing/process.js'
import { setNames } from './score.js'

test('with no settings it scores the built-in reader on every set', async () => {
  const { code, output } = await run('scoring/main.js', {}).ended
  assert.equal(code, 0)
  for (const name of setNames) assert.match(output, new RegExp(`│ ${name} +│ \\d+ +│ '\\d+%'`))
})

test('it scores the configured model, and counts the sentences that fell back', async t => {
  const AI_BASE_URL = await startStandIn(t, async (request, response) => {
    const isOwen = (await json(request)).messages.at(-1).content.includes('ladder to Owen')
    const answer = { when: null, lead: null, title: null, forWhom: null, action: 'unknown' }
    answers(isOwen ? {} : answer)(response)
  })
  const env = { AI_BASE_URL, AI_MODEL: 'small' }
  const { output } = await run('scoring/main.js', env, ['free-form-replies']).ended
  assert.match(output, /│ free-form-replies │ 100 +│ '\d%' +│ '9\d%'/)
  assert.match(output, /Fell back for invalid_answer: 1\n/)
})

test('an unknown set is named, with the sets that exist', async () => {
  const { code, output } = await run('scoring/main.js', {}, ['replys']).ended
  assert.equal(code, 1)
  assert.match(output, /no set "replys".*free-form-replies/)
})
