import cors from '@fastify/cors'
import Fastify from 'fastify'
import { accountRoutes } from './accounts/routes.js'
import { checkDatabase } from './database/health.js'
import { answerError, ApiError } from './http/errors.js'
import { loggerOptions } from './http/log.js'
import { readerRoutes } from './reading/routes.js'
import { scheduleUpkeep } from './upkeep.js'

/** The whole API, not yet listening. The caller owns the database. */
export function buildApp({ db, reader, settings, clock = Date.now, logStream = process.stderr }) {
  const app = Fastify({
    bodyLimit: 16 * 1024,
    requestTimeout: 30_000,
    trustProxy: settings.trustProxy,
    logger: loggerOptions(logStream),
    frameworkErrors: answerError,
    return503OnClosing: false,
  })

  app.register(cors, { methods: ['GET', 'POST', 'DELETE'], maxAge: 7200 })
  acceptEmptyJson(app)
  hangUpWhenClosing(app)
  app.setErrorHandler(answerError)
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such endpoint.')
  })

  app.get('/health', async () => {
    await checkDatabase(db, clock()).catch(cause => {
      throw new ApiError('unavailable', 'The database is not working.', { cause })
    })
    return { status: 'ok' }
  })
  app.register(accountRoutes, { db, settings, clock })
  app.register(readerRoutes, { db, settings, clock, reader })
  scheduleUpkeep(app, { db, clock })

  return app
}

// Many clients send the JSON content type on every call, also on those with no body.
function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  )
}

// A kept-alive connection that is busy when shutdown begins would hold the server open until it times out.
function hangUpWhenClosing(app) {
  let closing = false
  app.addHook('preClose', async () => {
    closing = true
  })
  app.addHook('onSend', (request, reply, payload, done) => {
    if (closing) reply.header('connection', 'close')
    done()
  })
}
