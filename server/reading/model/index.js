import { DateTime } from 'luxon'
import { dayWithoutTime } from 'commitment-reader/dayWithoutTime'
import { createChat } from './chat.js'
import { parseQuestion, replyQuestion } from './questions.js'

const wallTime = local => local.toFormat('cccc yyyy-MM-dd HH:mm', { locale: 'en' })

/** The model names wall time only. Zones, clock changes and defaults are settled here. */
function dueTime({ date, time, inMinutes }, now, usualTime) {
  if (inMinutes) return now.plus({ minutes: inMinutes })
  const read = iso => DateTime.fromISO(iso, { zone: now.zone })
  if (!time) return date && dayWithoutTime(read(date), now, usualTime)
  if (date) return read(`${date}T${time}`)
  return [now, now.plus({ days: 1 })].map(day => read(`${day.toISODate()}T${time}`)).find(due => due > now)
}

const NO_DUE = { dueAt: null, dueDay: null }

function dueFields(answer, now, usualTime) {
  const due = dueTime(answer, now, usualTime)?.startOf('minute')
  if (!(due > now)) return NO_DUE
  const isWholeDay = !answer.time && !answer.inMinutes && !usualTime
  return { dueAt: due.toUTC().toISO(), dueDay: isWholeDay ? answer.date : null }
}

/** A reader backed by the operator's chat-completions server. */
export function createModelReader(model) {
  const ask = createChat(model)

  return {
    name: `model ${model.name}`,

    /** Makes the model load. It waits until `signal` ends, since Ollama abandons a load when its client leaves. */
    warmUp: signal => ask(parseQuestion, { text: 'Call mum at 6pm', now: 'Monday 2024-01-01 09:00' }, signal),

    async parse({ text, now, timezone, locale }) {
      const local = DateTime.fromJSDate(now, { zone: timezone })
      const answer = await ask(parseQuestion, { text, now: wallTime(local), locale })
      const { title, forWhom, repeats, confidence } = answer
      return { title, forWhom: forWhom || null, ...dueFields(answer, local), repeats, confidence }
    },

    async reply({ text, commitment, now, timezone, locale }) {
      const zone = timezone ?? 'utc'
      const local = DateTime.fromJSDate(now, { zone })
      const due = DateTime.fromISO(commitment.dueAt, { zone })
      const { title } = commitment
      const answer = await ask(replyQuestion, {
        text,
        title,
        due: wallTime(due),
        now: wallTime(local),
        locale,
      })
      if (answer.action !== 'reschedule') return { action: answer.action, ...NO_DUE }

      const when = timezone ? answer : { inMinutes: answer.inMinutes }
      const usualTime = commitment.dueDay ? undefined : { hour: due.hour, minute: due.minute }
      return { action: 'reschedule', ...dueFields(when, local, usualTime) }
    },
  }
}
