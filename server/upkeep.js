import { sweepCounters } from './database/counters.js'
import { scrub } from './database/scrub.js'

const EVERY_MS = 60_000

/** Clears what has expired or been deleted out of the database: at start, every minute, and at shutdown. */
export function scheduleUpkeep(app, { db, clock }) {
  async function tidy() {
    await sweepCounters(db, clock()).catch(err => app.log.error({ err }, 'sweep failed'))
    await scrub(db).catch(err => app.log.error({ err }, 'scrub failed'))
  }

  const timer = setInterval(tidy, EVERY_MS).unref()
  app.addHook('onReady', tidy)
  app.addHook('preClose', async () => {
    clearInterval(timer)
    await tidy()
  })
}
