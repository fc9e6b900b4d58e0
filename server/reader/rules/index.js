import * as chrono from 'chrono-node'
import { DateTime } from 'luxon'
import { dayWithoutTime } from './dayWithoutTime.js'

function findDue(text, now, timezone) {
  const local = DateTime.fromJSDate(now, { zone: timezone })
  const [found] = chrono.parse(text, { instant: now, timezone: local.offset }, { forwardDate: true })
  if (!found) return { rest: text, dueAt: null }
  const units = ['year', 'month', 'day', 'hour', 'minute'].map(unit => [unit, found.start.get(unit)])
  const wall = DateTime.fromObject(Object.fromEntries(units), { zone: timezone })
  const due = found.start.isCertain('hour') ? wall : dayWithoutTime(wall, local)
  return { rest: text.replace(found.text, '').trim(), dueAt: due.toUTC().toISO() }
}

export const rulesReader = {
  name: 'built-in rules',

  parse({ text, now, timezone }) {
    const { rest, dueAt } = findDue(text, now, timezone)
    const forWhom = /^call (\w{1,80})/i.exec(rest)?.[1] ?? null
    return { title: (rest || text).slice(0, 120), forWhom, dueAt, confidence: rest ? 0.8 : 0.3 }
  },

  reply({ text, now, timezone }) {
    if (/^done\W*$/i.test(text)) return { action: 'done', dueAt: null }
    const dueAt = timezone ? findDue(text, now, timezone).dueAt : null
    return { action: dueAt ? 'reschedule' : 'unknown', dueAt }
  },
}
