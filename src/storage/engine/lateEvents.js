import { isOpen } from '../../domain/commitment/lifecycle'
import { parseJson } from '../formats/records'
import { hasSoundFields } from '../formats/commitment'

// A record's events come last. Inside a string, these quotes would be escaped.
const EVENTS = ',"events":['
const RESOLVED = '"nextCheckinAt":null'

// What is drawn for the moment until a commitment with a damaged history has left the state.
const standInFor = ({ id, createdAt, dueAt }) => [
  {
    id,
    commitmentId: id,
    at: createdAt,
    kind: 'created',
    via: null,
    note: null,
    changes: { dueAt: { from: null, to: dueAt } },
  },
]

/**
 * Most of a launch would go on the events of resolved commitments. These get an `events` getter instead, which
 * reads and checks the whole line when it is first used. Nothing else can tell them from other commitments.
 */
export function createLateEvents({ records, userId }) {
  const opening = `{"v":${records.version},`
  const unread = []

  function withEvents(commitment, readWhole) {
    let events
    const get = () => (events ??= readWhole()?.events ?? standInFor(commitment))
    unread.push(get)
    commitment.userId = userId
    return Object.defineProperty(commitment, 'events', { get, enumerable: true })
  }

  /** Undefined if the line must be read whole now. `readWhole` does that later, and gives nothing for damage. */
  function decode({ page, start, end }, readWhole) {
    const split = page.indexOf(EVENTS, start)
    if (split < 0 || split > end || !page.startsWith(opening, start) || !page.endsWith('}]}', end))
      return undefined
    const fields = page.slice(start + opening.length, split)
    const commitment = fields.includes(RESOLVED) && parseJson(`{${fields}}`)
    return hasSoundFields(commitment) && !isOpen(commitment) ? withEvents(commitment, readWhole) : undefined
  }

  /** Reads the events of this many more, newest first, and tells whether any are left. */
  function readSome(count) {
    for (let done = 0; done < count && unread.length > 0; done++) unread.pop()()
    return unread.length > 0
  }

  return { decode, readSome }
}
