import { persistReducer, persistStore } from 'redux-persist'
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2'
import { openEngine, refusal, STORED_SLICES } from './engine/engine'
import { MIGRATIONS } from './formats/migrations'
import { createSaver } from './engine/saver'
import { commitmentDeleted, commitmentLost } from '../redux/CommitmentsSlice'
import { selectStorage, writeEnded } from '../redux/StorageSlice'

// Events that the launch left are read soon after it, in batches short enough for a frame.
const FIRST_BATCH_MS = 1000
const BATCH_SIZE = 50

/**
 * Keeps one account's state in `keyValue`, under keys that start with `keyPrefix`. See docs/storage.md.
 * redux-persist notices changes and rehydrates; the engine turns state into rows and back.
 */
export function createPersistence({ keyValue, keyPrefix, userId, phoneZone, migrations = MIGRATIONS }) {
  let stored, persistor, saver, closing, readDamaged, keepDamaged, batchTimer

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
    // Events can first be read while a screen is drawn, when nothing may be dispatched.
    const onLost = id => Promise.resolve(commitmentLost(id)).then(store.dispatch)
    const engine = await openEngine({ keyValue, keyPrefix, userId, migrations, onLost, phoneZone })
    // The defaults would be saved over the user's choices.
    if (!engine.areSettingsReadable) throw refusal(new Error('The settings cannot be read'))
    if (closing) return { isEmpty: engine.isEmpty }
    stored = engine.state
    readDamaged = engine.readDamaged
    keepDamaged = engine.keepDamaged
    saver = createSaver(engine.write, isSaved => {
      if (selectStorage(store.getState()).writeFailed === isSaved) store.dispatch(writeEnded(isSaved))
    })
    await new Promise(resolve => {
      persistor = persistStore(store, null, resolve)
    })
    // Or a deleted commitment would stay in memory.
    stored = engine.state = null
    engine.strayIds.forEach(id => store.dispatch(commitmentDeleted(id)))
    readEventsLater(engine, FIRST_BATCH_MS)
    return { isEmpty: engine.isEmpty }
  }

  function readEventsLater(engine, ms) {
    if (closing || !engine.readSomeEvents(0)) return
    batchTimer = setTimeout(() => engine.readSomeEvents(BATCH_SIZE) && readEventsLater(engine, 0), ms)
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
    clearTimeout(batchTimer)
    persistor?.pause()
    saver?.stop()
    return saving
  }

  return {
    wrap: reducer => persistReducer(config, reducer),
    load,
    flush,
    readDamaged: () => readDamaged(),
    keepDamaged: texts => keepDamaged(texts),
    close: () => (closing ??= finish()),
  }
}
