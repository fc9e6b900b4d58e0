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

export const parseInput = object({ text, now, timezone })

export const replyInput = object({
  text,
  commitment: object({ title: text, dueAt: instant }),
  now: now.optional(),
  timezone: timezone.optional(),
})
