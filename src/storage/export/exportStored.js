import { openEngine } from '../engine/engine'
import { shareExport } from './exportFile'
import { MIGRATIONS } from '../formats/migrations'

/** Exports an account's data that is not open, and writes no row. Answers as `shareExport` does. */
export const exportStored = ({ keyPrefix, userId }, services) =>
  shareExport(async () => {
    const engine = await openEngine({
      keyValue: services.keyValue,
      keyPrefix,
      userId,
      migrations: MIGRATIONS,
    })
    return { state: engine.state, damaged: await engine.readDamaged() }
  }, services)
