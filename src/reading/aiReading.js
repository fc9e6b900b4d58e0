import { dueProblem } from '../domain/commitment/due'
import { MAX_LEAD_MIN } from '../domain/commitment/lead'
import { flawIn } from '../domain/commitment/repeat'
import { isBlank } from '../domain/commitment/text'
import { inZone, toIso, toMs } from '../domain/time'
import { catchUpWithClock } from '../redux/catchUpWithClock'
import { CHECKIN_ANSWERS } from '../redux/commitmentThunks'
import { selectAiStatus } from '../redux/selectors'

const MIN_CONFIDENCE = 0.5
const NO_DUE = { dueAt: null, dueDay: null }

function dueIn({ dueAt, dueDay }) {
  if (Number.isNaN(toMs(dueAt))) return NO_DUE
  const isDate = /^\d{4}-\d\d-\d\d$/.test(dueDay) && !Number.isNaN(toMs(dueDay))
  return { dueAt: toIso(toMs(dueAt)), dueDay: isDate ? dueDay : null }
}

/**
 * A reader's answer as the forms use it, `{ title, forWhom, dueAt, dueDay, repeats, repeat, leadMin }`, or null if
 * the reader is in doubt. A server of an earlier version sends no `repeat` and no `leadMin`.
 */
export function trustedReading(parse) {
  if (!(parse?.confidence >= MIN_CONFIDENCE) || isBlank(parse.title ?? '')) return null
  return {
    title: parse.title,
    forWhom: parse.forWhom ?? null,
    ...dueIn(parse),
    repeats: parse.repeats === true,
    repeat: parse.repeat && !flawIn(parse.repeat) ? parse.repeat : null,
    leadMin: Number.isInteger(parse.leadMin) ? Math.min(Math.max(parse.leadMin, 0), MAX_LEAD_MIN) : null,
  }
}

/** The only way that a user's text leaves the phone. */
export function createAiReading(store, { ai, clock, token }, onUnauthorized) {
  // Resolves to null on any failure.
  async function send(call, body, writtenAt) {
    if (selectAiStatus(store.getState()) !== 'ready') return null
    store.dispatch(catchUpWithClock())
    const { settings } = store.getState()
    const now = clock.now()
    const { locale } = clock.preferences()
    const moment = {
      now: toIso(Math.min(now, writtenAt ?? now)),
      timezone: inZone(now, settings.timezone).zoneName,
      locale,
    }
    try {
      return await ai[call]({ ...body, ...moment }, await token.read())
    } catch (error) {
      if (error.kind === 'unauthorized') await onUnauthorized().catch(() => {})
      return null
    }
  }

  return {
    /**
     * Resolves to a reading for Confirm, or to null where the user should set the details.
     * "Tomorrow" counts from `writtenAt` (ms), which for a restored draft can be days ago.
     */
    interpret: async (text, writtenAt) => trustedReading(await send('parse', { text }, writtenAt)),

    /** Resolves to an action for `changeCommitment`, which nothing applies yet; or to 'unclear' or 'failed'. */
    async readReply({ title, dueAt, dueDay }, text) {
      const reading = await send('reply', { text, commitment: { title, dueAt, ...(dueDay && { dueDay }) } })
      if (!reading) return 'failed'
      if (!CHECKIN_ANSWERS.includes(reading.action)) return 'unclear'
      // A due that has passed is left out, so that Apply opens the picker.
      const isUsable = !dueProblem(dueIn(reading), clock.now(), clock.preferences().timezone)
      const askAt = toMs(reading.askAt)
      const doneAt = toMs(reading.doneAt)
      return {
        type: reading.action,
        ...(isUsable ? dueIn(reading) : NO_DUE),
        ...(reading.action === 'not_yet' && askAt > clock.now() && { askAt: toIso(askAt) }),
        ...(reading.action === 'done' && doneAt <= clock.now() && { doneAt: toIso(doneAt) }),
        via: 'ai_reply',
        note: text,
      }
    },
  }
}
