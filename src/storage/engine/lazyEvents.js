import { isOpen } from '../../domain/commitment/state'
import { versionPrefixOf, parseJson } from '../formats/codec'
import { hasValidFields } from '../formats/commitment'
import { migrate } from '../formats/migrations'

// A stored commitment has its events last. These marks cannot come from a user's text, where quotes are escaped.
const START_OF_EVENTS = ',"events":['
const END_OF_EVENTS = '}]}'

// A commitment whose events prove damaged is taken out of the store. A screen that is being drawn just then still
// needs a history, and gets this one.
const placeholderEvents = ({ id, createdAt, dueAt, dueZone }) => [
  {
    id,
    commitmentId: id,
    at: createdAt,
    zone: dueZone,
    kind: 'created',
    via: null,
    note: null,
    round: null,
    changes: { dueAt: { from: null, to: dueAt } },
  },
]

// The formats whose fields can be migrated without the events, newest first. Each has the text that its lines start with.
function formatsThatCanWait(codec) {
  const formats = []
  for (let format = codec.version; format >= 1; format--) {
    const steps = codec.stepsFrom(format)
    if (steps.every(step => step.commitmentFields || !step.commitment))
      formats.push({ versionPrefix: versionPrefixOf(format), steps })
  }
  return formats
}

/**
 * A large account's launch would mostly be spent parsing the events of resolved commitments. So these get an `events`
 * getter, which lazily parses and checks them when they are first used. Other code cannot tell the difference.
 * `upgradeZone` is the time zone given to commitments of older formats, which stored none.
 */
export function createLazyEvents({ codec, userId, upgradeZone }) {
  const formats = formatsThatCanWait(codec)
  const migrationContext = { upgradeZone }
  // Soon after the launch, `read` runs these, so that damage is found even in events that no screen asks for.
  const gettersToRun = []

  function resolvedFieldsIn({ text, start, end }) {
    const format = formats.find(({ versionPrefix }) => text.startsWith(versionPrefix, start))
    const eventsStart = text.indexOf(START_OF_EVENTS, start)
    if (!format || eventsStart < 0 || eventsStart > end || !text.endsWith(END_OF_EVENTS, end))
      return undefined
    const stored = parseJson(`{${text.slice(start + format.versionPrefix.length, eventsStart)}}`)
    if (!stored || isOpen(stored)) return undefined
    const isCurrent = format.steps.length === 0
    const fields = isCurrent ? stored : migrate(format.steps, 'commitmentFields', stored, migrationContext)
    return hasValidFields(fields) ? fields : undefined
  }

  return {
    /**
     * The resolved commitment in a line's span, or undefined if the line must be read whole now. The getter will call
     * `readWhole`, which gives the whole commitment, or undefined if it is damaged.
     */
    decode(span, readWhole) {
      const commitment = resolvedFieldsIn(span)
      if (!commitment) return undefined
      let events
      const get = () => (events ??= readWhole()?.events ?? placeholderEvents(commitment))
      gettersToRun.push(get)
      commitment.userId = userId
      return Object.defineProperty(commitment, 'events', { get, enumerable: true })
    },

    hasUnparsed: () => gettersToRun.length > 0,

    /** Reads the events of this many more commitments, newest first. */
    read(count) {
      for (let done = 0; done < count && gettersToRun.length > 0; done++) gettersToRun.pop()()
    },
  }
}
