import { json } from 'node:stream/consumers'
import { createModelReader } from '../reading/model/index.js'
import { readSettings } from '../settings.js'
import { completion, sendJson, startApp, startStandIn } from './app.js'

export const says = content => response => sendJson(response, completion(content))

export const answers = fields => says(JSON.stringify(fields))

/** The API with a stand-in for a model. A test sets `model.respond`, and reads `model.requests`. */
export async function startWithModel(t, { env, timeoutMs } = {}) {
  const model = { requests: [] }
  const address = await startStandIn(t, async (request, response) => {
    model.requests.push({ url: request.url, headers: request.headers, body: await json(request) })
    model.respond(response)
  })
  const settings = readSettings({ AI_BASE_URL: `${address}/v1`, AI_MODEL: 'small', ...env })
  const reader = createModelReader({ ...settings.model, timeoutMs })
  const api = await startApp(t, { reader })
  return { api, model, reader, token: await api.newToken() }
}
