import { inZone, MINUTE, toIso, toMs } from '../time'
import { dueToStore } from './due'

// The lead is how many minutes before the due time the check-in comes. A name that ends in MIN or Min is in minutes.

export const MINUTES_A_DAY = 1440
export const MAX_LEAD_MIN = 7 * MINUTES_A_DAY

/** The longest lead that Settings can make the default. */
export const MAX_DEFAULT_LEAD_MIN = MINUTES_A_DAY

const LEADS_UNDER_A_DAY = [15, 30, 60, 180]
const LEADS_IN_DAYS = [1, 2, 3, 7].map(days => days * MINUTES_A_DAY)

export const DEFAULT_LEADS = [0, ...LEADS_UNDER_A_DAY, MAX_DEFAULT_LEAD_MIN]

/** The leads on offer for a due. A day with no time has "that morning", which is 0, and whole days before. */
export const leadsFor = due => [0, ...(due?.dueDay ? [] : LEADS_UNDER_A_DAY), ...LEADS_IN_DAYS]

/** What a lead becomes on this due: a day with no time keeps only its whole days. */
export const leadFor = (due, leadMin) => (due?.dueDay ? leadMin - (leadMin % MINUTES_A_DAY) : leadMin)

/** The instant (ms) that lies the lead before the due time. For a day with no time it is that many mornings earlier. */
export function leadTime({ dueAt, dueDay, dueZone, leadMin }) {
  if (!dueDay) return toMs(dueAt) - leadMin * MINUTE
  const days = Math.floor(leadMin / MINUTES_A_DAY)
  return days === 0 ? toMs(dueAt) : inZone(toMs(dueAt), dueZone).minus({ days }).toMillis()
}

/** When to ask first. A lead that reaches into the past gives the due time, or saving would ask at once. */
export const firstCheckinAt = (fields, now) =>
  leadTime(fields) > now ? leadTime(fields) : toMs(fields.dueAt)

/** The fields that give a commitment a new due, with the check-in worked out afresh. */
export function fieldsForDue(due, leadMin, { now, settings: { timezone } }) {
  const stored = { ...dueToStore(due, now, timezone), dueZone: due.dueZone ?? timezone }
  const nextCheckinAt = toIso(firstCheckinAt({ ...stored, leadMin }, now))
  return { state: 'active', ...stored, nextCheckinAt }
}
