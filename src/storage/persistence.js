import { persistReducer, persistStore } from 'redux-persist'
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2'
import { commitmentLost } from '../redux/CommitmentsSlice'
import { strayIdFound } from '../redux/DeletedSlice'
import { selectStorage, writeEnded } from '../redux/StorageSlice'
import { notOpenedError, openEngine, STORED_SLICES } from './engine/engine'
import { createSaver } from './engine/saver'

// The events that a launch left unread are read soon after it, in batches short enough for one frame.
const FIRST_BATCH_MS = 1000
const BATCH_SIZE = 50

/**
 * Keeps one account's state in AsyncStorage, as docs/storage.md describes. The options are those of `openEngine`.
 * redux-persist notices changes and rehydrates the store, and the engine turns state into rows and back.
 */
export function createPersistence(options) {
  let engine, persistor, saver, closing, batchTimer

  const config = {
    key: 'account',
    whitelist: STORED_SLICES,
    stateReconciler: autoMergeLevel2,
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: { getItem: async () => engine.state, setItem: (key, state) => saver.save({ ...state }) },
  }

  function readLazyEventsAfter(ms) {
    if (closing || !engine.lazyEvents.hasUnparsed()) return
    batchTimer = setTimeout(() => {
      engine.lazyEvents.read(BATCH_SIZE)
      readLazyEventsAfter(0)
    }, ms)
  }

  /** Fills the store. Rejects, having written nothing, with an error whose `kind` is 'newer' or 'unreadable'. */
  async function load(store) {
    // Damage in lazy events can be found while a screen is being drawn, when nothing may be dispatched.
    const onLost = id => Promise.resolve(commitmentLost(id)).then(store.dispatch)
    // redux-persist would save the initial state over a read that fails, so it starts only after a good one.
    engine = await openEngine({ ...options, onLost })
    // Without the settings, the defaults would be saved over the user's choices.
    if (!engine.areSettingsReadable) throw notOpenedError(new Error('The settings cannot be read'))
    if (closing) return { isEmpty: engine.isEmpty }
    saver = createSaver(engine.write, isSaved => {
      if (selectStorage(store.getState()).writeFailed === isSaved) store.dispatch(writeEnded(isSaved))
    })
    await new Promise(resolve => {
      persistor = persistStore(store, null, resolve)
    })
    engine.strayIds.forEach(id => store.dispatch(strayIdFound(id)))
    readLazyEventsAfter(FIRST_BATCH_MS)
    return { isEmpty: engine.isEmpty }
  }

  /** Saves now, and resolves to whether everything is saved. */
  async function flush() {
    if (closing) return closing
    if (!persistor) return false
    persistor.flush()
    return saver.flush()
  }

  async function saveAndStop() {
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
    readDamaged: () => engine.readDamaged(),
    keepDamaged: texts => engine.keepDamaged(texts),
    close: () => (closing ??= saveAndStop()),
  }
}
