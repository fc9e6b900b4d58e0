import { once } from 'node:events'
import { createServer } from 'node:http'
import { buildApp } from '../app.js'
import { openDatabase } from '../database/open.js'
import { rulesReader } from 'commitment-reader'
import { readSettings } from '../settings.js'
import { clientFor } from './client.js'
import { emptyDatabase } from './database.js'

/** The API in this process, on an empty database unless `env` names one, with a clock that moves only when told to. */
export async function startApp(t, options = {}) {
  const { env, reader = rulesReader, keysUrl = 'http://127.0.0.1/unused', startAt = Date.now() } = options
  const settings = readSettings({ PORT: '0', ...(await emptyDatabase()), ...env })
  for (const platform of Object.values(settings.platforms)) platform.keysUrl = keysUrl

  let now = startAt
  const clock = () => now
  const log = []
  const db = await openDatabase(settings.database)
  const app = buildApp({ db, reader, settings, clock, logStream: { write: line => log.push(line) } })
  t.after(() => app.close().then(() => db.destroy()))

  const passMinutes = minutes => (now += minutes * 60_000)
  return { ...clientFor(await app.listen(settings.listen)), db, settings, log, clock, passMinutes }
}

/** Serves a stand-in for another party on loopback, and returns its address. */
export async function startStandIn(t, handler) {
  const server = createServer(handler).listen(0, '127.0.0.1')
  await once(server, 'listening')
  t.after(() => server.close().closeAllConnections())
  return `http://127.0.0.1:${server.address().port}`
}

export const sendJson = (response, body, status = 200) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body))

export const completion = content => ({ choices: [{ message: { role: 'assistant', content } }] })
