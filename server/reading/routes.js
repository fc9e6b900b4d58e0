import { requireSession } from '../accounts/tokens.js'
import { counterKeys } from '../database/counters.js'
import { readInput } from '../http/input.js'
import { createLimit } from '../http/limits.js'
import { parseInput, replyInput } from './inputs.js'

/** Logs a fallback to the built-in reader, and returns the reading as the app gets it. */
function toResponse(request, { modelCall, ...reading }) {
  if (modelCall?.failure) {
    const { reason, cause } = modelCall.failure
    const route = request.routeOptions.url
    request.log.warn({ route, code: 'model_fallback', reason, err: cause }, 'The built-in reader answered.')
  }
  return reading
}

export async function readerRoutes(app, { db, settings, clock, reader }) {
  const readingLimit = createLimit({
    db,
    clock,
    max: settings.perMinute.ai,
    message: 'Too many requests for this account. Try again in a minute.',
  })

  app.addHook('onRequest', async request => {
    const session = await requireSession(db, request)
    await readingLimit.count(counterKeys.reading(session.user_id))
  })

  app.post('/ai/parse', async request => {
    const input = readInput(parseInput, request.body)
    return toResponse(request, await reader.parse(input))
  })

  app.post('/ai/reply', async request => {
    const input = readInput(replyInput, request.body)
    return toResponse(request, await reader.reply({ ...input, now: input.now ?? new Date(clock()) }))
  })
}
