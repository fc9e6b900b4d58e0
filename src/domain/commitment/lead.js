import { MINUTE, toMs } from '../time'

export const MAX_LEAD_MIN = 1440

/** The leads on offer, in minutes. A day with no time has "that morning" and "the day before". */
export const leadsFor = due => (due?.dueDay ? [0, MAX_LEAD_MIN] : [0, 15, 30, 60, 180, MAX_LEAD_MIN])

/** What a lead becomes on this due. */
export const leadFor = (due, leadMin) => (due?.dueDay && leadMin < MAX_LEAD_MIN ? 0 : leadMin)

export const leadTime = ({ dueAt, leadMin }) => toMs(dueAt) - leadMin * MINUTE

/** When to ask first. A lead that reaches into the past gives the due time, or saving would ask at once. */
export const firstCheckinAt = (fields, now) =>
  leadTime(fields) > now ? leadTime(fields) : toMs(fields.dueAt)
