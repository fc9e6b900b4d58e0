import { persistReducer, persistStore } from 'redux-persist'
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2'
import { createEngine, STORED_SLICES } from './engine'
import { MIGRATIONS } from './migrations'
import { createSaver } from './saver'
import { selectStorage, writeEnded } from '../redux/StorageSlice'

/**
 * Keeps one account's state in `keyValue`, under keys that start with `keyPrefix`. See docs/storage.md.
 * redux-persist notices changes and rehydrates; the engine turns state into rows and back.
 */
export function createPersistence({ keyValue, keyPrefix, userId, migrations = MIGRATIONS }) {
  const engine = createEngine({ keyValue, keyPrefix, userId, migrations })
  let stored, persistor, saver, closing

  const config = {
    key: 'account',
    whitelist: STORED_SLICES,
    stateReconciler: autoMergeLevel2,
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: { getItem: async () => stored, setItem: (key, state) => saver.save({ ...state }) },
  }

  /** Rejects with an error whose `kind` is 'newer' or 'unreadable'. */
  async function load(store) {
    // redux-persist saves the initial state over a read that fails, so it starts only after a good one.
    stored = await engine.read()
    const isEmpty = !stored.settings && stored.commitments.ids.length === 0
    if (closing) return { isEmpty }
    saver = createSaver(engine.write, isSaved => {
      if (selectStorage(store.getState()).writeFailed === isSaved) store.dispatch(writeEnded(isSaved))
    })
    await new Promise(resolve => {
      persistor = persistStore(store, null, resolve)
    })
    // Or a deleted commitment would stay in memory.
    stored = null
    return { isEmpty }
  }

  /** Saves now, and resolves to whether everything is saved. */
  async function flush() {
    if (closing) return closing
    if (!persistor) return false
    persistor.flush()
    return saver.flush()
  }

  async function finish() {
    const saving = flush()
    persistor?.pause()
    saver?.stop()
    return saving
  }

  return {
    wrap: reducer => persistReducer(config, reducer),
    load,
    flush,
    readDamaged: engine.readDamaged,
    close: () => (closing ??= finish()),
  }
}
