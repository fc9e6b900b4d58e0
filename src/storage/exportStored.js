import { openEngine } from './engine'
import { shareExport } from './exportFile'
import { MIGRATIONS } from './migrations'

/** Exports an account's data that is not open, and writes no row. Rejects as `shareExport` does. */
export const exportStored = ({ keyPrefix, userId }, services) =>
  shareExport(async () => {
    const engine = await openEngine({
      keyValue: services.keyValue,
      keyPrefix,
      userId,
      migrations: MIGRATIONS,
    })
    return { commitments: engine.state.commitments, damaged: await engine.readDamaged() }
  }, services)
