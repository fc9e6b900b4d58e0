import { sweepCounters } from './database/counters.js'
import { scrub } from './database/scrub.js'

const INTERVAL_MS = 60_000

/** Clears what has expired or been deleted out of the database: at start, every minute, and at shutdown. */
export function scheduleUpkeep(app, { db, clock }) {
  async function cleanUp() {
    await sweepCounters(db, clock()).catch(err => app.log.error({ err }, 'sweep failed'))
    await scrub(db).catch(err => app.log.error({ err }, 'scrub failed'))
  }

  const timer = setInterval(cleanUp, INTERVAL_MS).unref()
  app.addHook('onReady', cleanUp)
  app.addHook('preClose', async () => {
    clearInterval(timer)
    await cleanUp()
  })
}
