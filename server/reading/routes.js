import { requireSession } from '../accounts/tokens.js'
import { counterKeys } from '../database/counters.js'
import { readInput } from '../http/input.js'
import { createLimit } from '../http/limits.js'
import { parseInput, replyInput } from './inputs.js'

/* A reader is { name, parse, reply }. Its functions may be async:

  parse({ text, now, timezone }) -> { title, forWhom, dueAt, confidence }
  reply({ text, commitment: { title, dueAt }, now, timezone }) -> { action, dueAt }

now is a Date, dueAt an ISO instant or null, and timezone a name that Luxon accepts. A reply may have no zone.
*/

export async function readerRoutes(app, { db, settings, clock, reader }) {
  const readings = createLimit({
    db,
    clock,
    max: settings.perMinute.ai,
    message: 'Too many requests for this account. Try again in a minute.',
  })

  app.addHook('onRequest', async request => {
    const session = await requireSession(db, request)
    await readings.spend(counterKeys.reading(session.user_id))
  })

  app.post('/ai/parse', async request => reader.parse(readInput(parseInput, request.body)))

  app.post('/ai/reply', async request => {
    const input = readInput(replyInput, request.body)
    return reader.reply({ ...input, now: input.now ?? new Date(clock()) })
  })
}
