import { advance } from '../domain/commitment/lifecycle'
import { commitmentCaptured, commitmentRestored } from '../redux/CommitmentsSlice'
import { createPersistence } from '../storage/persistence'
import { createStore, rootReducer } from '../redux/store'
import { aCommitment, contextAt, newId, NOW } from './builders'
import { createKeyValue } from './fakeKeyValue'

export const PREFIX = 'user:1:'

/** For a whole test file, so that no retry outlives its test. */
export function withFakeTimers() {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.clearAllTimers())
}

/** A store with its persistence and nothing else, not yet loaded. */
export function createStoredApp(keyValue, options) {
  const persistence = createPersistence({ keyValue, keyPrefix: PREFIX, userId: 'user-1', ...options })
  const clock = { now: () => NOW, preferences: () => ({ timezone: 'Europe/London', uses24h: true }) }
  const store = createStore(persistence.wrap(rootReducer), { clock, newId, userId: 'user-1' })
  const { dispatch, getState } = store
  return {
    ...persistence,
    keyValue,
    dispatch,
    getState,
    load: () => persistence.load(store),
    put: commitment => dispatch(commitmentRestored({ commitment })),
    all: () => getState().commitments.ids.map(id => getState().commitments.entities[id]),
  }
}

export async function launch(keyValue = createKeyValue(), options) {
  const app = createStoredApp(keyValue, options)
  await app.load()
  return app
}

/** What the next launch would find if the app were killed now. It runs on a copy of the rows. */
export const relaunch = ({ rows }, options) => launch(createKeyValue(rows), options)

/** A running app that has saved these commitments. */
export async function launchWith(commitments) {
  const app = await launch()
  commitments.forEach(one => app.dispatch(commitmentCaptured(one)))
  await app.flush()
  return app
}

export const someCommitments = count =>
  Array.from({ length: count }, (_, index) => aCommitment({ rawText: `Promise no. ${index}.` }))

export const done = commitment => advance(commitment, { type: 'done' }, contextAt(NOW))

/** The commitment with `count` more events, each with this note. */
export function withNotes(commitment, count, note) {
  const edit = { ...commitment, type: 'edit', title: `${commitment.title}!` }
  const event = advance({ ...commitment, state: 'active' }, edit, contextAt(NOW)).events.at(-1)
  const added = Array.from({ length: count }, () => ({ ...event, id: newId(), note }))
  return { ...commitment, events: [...commitment.events, ...added] }
}

/** The keys set or removed from now on. */
export function watchWrites(keyValue) {
  const keys = []
  keyValue.onWrite = key => keys.push(key)
  return keys
}

export const storedText = ({ rows }, name = '') =>
  [...rows].flatMap(([key, text]) => (key.startsWith(PREFIX + name) ? [text] : [])).join('')

/** What the app has to tell of: the commitments that are lost or unreadable, and whatever else it found. */
export function lossOf(app) {
  const { loss, unreadable } = app.getState().storage
  const found = {
    lost: loss.count,
    unreadable: unreadable.count,
    isUncounted: loss.isUncounted || unreadable.isUncounted,
    reset: loss.reset.join(),
  }
  return Object.fromEntries(Object.entries(found).filter(([, value]) => value))
}

/** Launches on a copy of the rows in which one is changed, or with null removed. */
export function launchDamaged({ rows }, name, damage) {
  const keyValue = createKeyValue(rows)
  const text = damage(rows.get(PREFIX + name))
  if (text === null) keyValue.rows.delete(PREFIX + name)
  else keyValue.rows.set(PREFIX + name, text)
  return launch(keyValue)
}

export const secondLine = damage => page =>
  page
    .split('\n')
    .map((line, index) => (index === 1 ? damage(line) : line))
    .join('\n')

export const withFields = fields => text => JSON.stringify({ ...JSON.parse(text), ...fields })

const placesIn = holder =>
  Object.entries(holder).flatMap(([key, value]) => [
    [holder, key],
    ...(value instanceof Object ? placesIn(value) : []),
  ])

/** The JSON with `value` in the place, at any depth, that `index` picks. */
export const withValueAt = (index, value) => text => {
  const parsed = JSON.parse(text)
  const places = placesIn(parsed)
  const [holder, key] = places[index % places.length]
  holder[key] = value
  return JSON.stringify(parsed)
}
