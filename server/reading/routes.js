import { requireSession } from '../accounts/tokens.js'
import { counterKeys } from '../database/counters.js'
import { readInput } from '../http/input.js'
import { createLimit } from '../http/limits.js'
import { parseInput, replyInput } from './inputs.js'

/* A reader is { name, parse, reply }. Its functions may be async:

  parse({ text, now, timezone, locale }) -> { title, forWhom, dueAt, dueDay, repeats, confidence }
  reply({ text, commitment: { title, dueAt, dueDay }, now, timezone, locale }) -> { action, dueAt, dueDay }

now is a Date, dueAt an ISO instant or null, and timezone a name that Luxon accepts. dueDay is a date like
2027-01-06 where a day is named with no time, else null. The locale may be missing, and so may a reply's zone.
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
    await readings.count(counterKeys.reading(session.user_id))
  })

  app.post('/ai/parse', async request => reader.parse(readInput(parseInput, request.body)))

  app.post('/ai/reply', async request => {
    const input = readInput(replyInput, request.body)
    return reader.reply({ ...input, now: input.now ?? new Date(clock()) })
  })
}
