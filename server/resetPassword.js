import { randomBytes } from 'node:crypto'
import { resetInput } from './accounts/inputs.js'
import { setPassword } from './accounts/users.js'
import { openDatabase } from './database/open.js'
import { scrub } from './database/scrub.js'
import { readInput } from './http/input.js'
import { readSettings } from './settings.js'

try {
  if (process.argv.length !== 3) throw new Error('Usage: npm run reset-password -- <e-mail>')
  // The password comes from the environment, since other users of a machine can list arguments.
  const chosen = process.env.NEW_PASSWORD
  const credentials = readInput(resetInput, {
    email: process.argv[2],
    password: chosen || randomBytes(12).toString('base64url'),
  })

  const db = await openDatabase(readSettings(process.env).database)
  try {
    const found = await setPassword(db, credentials)
    if (!found) throw new Error(`No account signs in with a password as ${credentials.email}.`)
    console.log(`${credentials.email} is signed out everywhere and has a new password.`)
    if (!chosen) console.log(`Password: ${credentials.password}`)

    const scrubbed = await scrub(db).catch(() => false)
    if (!scrubbed) console.log("The old password's hash could not be erased yet. The server will erase it.")
  } finally {
    await db.destroy()
  }
} catch (error) {
  console.error(error.message || error.code)
  process.exitCode = 1
}
