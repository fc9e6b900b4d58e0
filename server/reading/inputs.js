import { z } from 'zod'
import { object, string, withLength } from '../http/input.js'
import { canonicalZone } from './zones.js'

const text = withLength(string.trim(), 1, 500)

const instant = z.iso
  .datetime({ offset: true, error: 'must be a time like 2027-01-06T12:00:00Z', abort: true })
  .refine(iso => iso >= '1900' && iso < '3000', 'must be in the years 1900 to 2999')

const now = instant.transform(iso => new Date(iso))

const timezone = string
  .transform(canonicalZone)
  .refine(Boolean, 'must be an IANA zone name or an offset such as UTC+1')

// The locale only decides whether 4/5 is in April or May. The zone can decide that too, so a malformed
// locale is ignored and not refused.
const locale = z
  .string()
  .regex(/^[a-z]{2,3}(?:[-_][a-z\d]{1,8}){0,10}$/i)
  .optional()
  .catch(undefined)

const dueDay = z.iso.date('must be a day like 2027-01-06').nullish()

export const parseInput = object({ text, now, timezone, locale })

export const replyInput = object({
  text,
  commitment: object({ title: text, dueAt: instant, dueDay }),
  now: now.optional(),
  timezone: timezone.optional(),
  locale,
})
