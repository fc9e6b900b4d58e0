import { buildApp } from './app.js'
import { openDatabase } from './database/open.js'
import { chooseReader } from './reading/chooseReader.js'
import { readSettings } from './settings.js'

try {
  const settings = readSettings(process.env)
  const reader = chooseReader(settings)
  const db = await openDatabase(settings.database)
  const app = buildApp({ db, reader, settings })
  app.addHook('onClose', () => db.destroy())
  const closing = new AbortController()
  app.addHook('preClose', async () => closing.abort())

  const address = await app.listen(settings.listen)
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => app.close())
  console.log(`Server listening at ${address} (reader: ${reader.name})`)
  reader.warmUp?.(closing.signal).catch(({ reason, cause }) => {
    if (!closing.signal.aborted) app.log.error({ reason, err: cause }, 'The model did not warm up.')
  })
} catch (error) {
  console.error(`The server could not start: ${error.message || error.code}`)
  process.exit(1)
}
