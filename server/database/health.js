import { addToCounter, counterKeys } from './counters.js'

const TIMEOUT_MS = 3000

// Nearly every request writes a counter, so a database that can only be read is of no use.
async function readAndWrite(db, now) {
  await db.selectFrom('users').select('id').limit(1).execute()
  await addToCounter(db, counterKeys.health, now, now + 60_000)
}

/** Rejects with the cause if the database cannot be read and written, or does not answer. */
export function checkDatabase(db, now) {
  return new Promise((resolve, reject) => {
    const timedOut = () => reject(Object.assign(new Error('No answer in time.'), { code: 'ETIMEDOUT' }))
    const timer = setTimeout(timedOut, TIMEOUT_MS)
    readAndWrite(db, now)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}
