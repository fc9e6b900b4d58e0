import { DateTime } from 'luxon'
import { dayWithoutTime } from 'commitment-reader/dayWithoutTime'
import { createChat } from './chat.js'
import { parseQuestion, replyQuestion } from './questions.js'

const wallTime = local => local.toFormat('cccc yyyy-MM-dd HH:mm', { locale: 'en' })

const instant = due => due?.toUTC().toISO() ?? null

/** The model names wall time only. Zones, clock changes and defaults are settled here. */
function dueTime({ date, time, inMinutes }, now, usualTime) {
  if (inMinutes) return now.plus({ minutes: inMinutes })
  const read = iso => DateTime.fromISO(iso, { zone: now.zone })
  if (!time) return date && dayWithoutTime(read(date), now, usualTime)
  if (date) return read(`${date}T${time}`)
  return [now, now.plus({ days: 1 })].map(day => read(`${day.toISODate()}T${time}`)).find(due => due > now)
}

/** A reader backed by the operator's chat-completions server. */
export function createModelReader(model) {
  const ask = createChat(model)

  return {
    name: `model ${model.name}`,

    async parse({ text, now, timezone }) {
      const local = DateTime.fromJSDate(now, { zone: timezone })
      const answer = await ask(parseQuestion, { text, now: wallTime(local) })
      const { title, forWhom, confidence } = answer
      return { title, forWhom: forWhom || null, dueAt: instant(dueTime(answer, local)), confidence }
    },

    async reply({ text, commitment, now, timezone }) {
      const zone = timezone ?? 'utc'
      const local = DateTime.fromJSDate(now, { zone })
      const due = DateTime.fromISO(commitment.dueAt, { zone })
      const { title } = commitment
      const answer = await ask(replyQuestion, { text, title, due: wallTime(due), now: wallTime(local) })
      if (answer.action !== 'reschedule') return { action: answer.action, dueAt: null }

      const when = timezone ? answer : { inMinutes: answer.inMinutes }
      const newDue = dueTime(when, local, { hour: due.hour, minute: due.minute })
      return { action: 'reschedule', dueAt: newDue > local ? instant(newDue) : null }
    },
  }
}
