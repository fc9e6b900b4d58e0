import { isBlank } from '../domain/text'
import { inZone, toIso, toMs } from '../domain/time'
import { expireSession } from './accountThunks'
import { selectIsOnline } from './NetworkSlice'
import { catchUpWithClock } from './catchUpWithClock'
import { selectSettings } from './SettingsSlice'

const MIN_CONFIDENCE = 0.5
const ANSWERS = ['done', 'not_yet', 'reschedule', 'cancel']

/** 'off' without consent, then 'offline' or 'ready'. */
export function selectAiStatus(state) {
  if (!selectSettings(state).aiConsent) return 'off'
  return selectIsOnline(state) ? 'ready' : 'offline'
}

// The only way that a user's text leaves the phone. Resolves to null on any failure.
const ask =
  (call, body) =>
  async (dispatch, getState, { ai, token }) => {
    if (selectAiStatus(getState()) !== 'ready') return null
    const { now, settings } = dispatch(catchUpWithClock())
    const moment = { now: toIso(now), timezone: inZone(now, settings.timezone).zoneName }
    try {
      return await ai[call]({ ...body, ...moment }, await token.read())
    } catch (error) {
      if (error.kind === 'unauthorized') await dispatch(expireSession()).catch(() => {})
      return null
    }
  }

const instantOf = text => (Number.isNaN(toMs(text)) ? null : toIso(toMs(text)))

/** `{ title, forWhom, dueAt }`, or null where the user should set the details. */
export const interpret = text => async dispatch => {
  const parse = await dispatch(ask('parse', { text }))
  if (!(parse?.confidence >= MIN_CONFIDENCE) || isBlank(parse.title ?? '')) return null
  return { title: parse.title, forWhom: parse.forWhom, dueAt: instantOf(parse.dueAt) }
}

/** An action for `act`, which nothing applies yet; or 'unclear' or 'failed'. */
export const readReply =
  ({ title, dueAt }, text) =>
  async (dispatch, getState, { clock }) => {
    const reading = await dispatch(ask('reply', { text, commitment: { title, dueAt } }))
    if (!reading) return 'failed'
    if (!ANSWERS.includes(reading.action)) return 'unclear'
    // A time that has passed is no time, so Apply opens the picker.
    const movedTo = toMs(reading.dueAt) > clock.now() ? instantOf(reading.dueAt) : null
    return { type: reading.action, dueAt: movedTo, reply: text }
  }
