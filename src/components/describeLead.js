import { dueToStore } from '../domain/commitment/due'
import { leadFor } from '../domain/commitment/lead'
import { needsYou } from '../domain/commitment/state'
import { nextAlert, previewCheckin } from '../domain/schedule/nextAlert'
import { toMs } from '../domain/time'
import i18n from '../i18n'
import { capitalised, leadOf } from '../i18n/phrases'

/*
What a form says of its lead: `words` for the field, and a `note` where the check-in will not come as the lead says.
*/

const { t } = i18n
const NOON = 12

// The user gave no time for a whole day, so the time of its check-in is shown. If it is saved late on that day, the
// check-in is not in the morning, and the time stands alone.
function wordsFor(due, leadMin, at, format) {
  if (!due.dueDay) return leadOf(leadMin)
  if (leadMin === 0 && format.local(at).hour >= NOON) return format.when(at)
  return t('form.leadAt', { lead: leadOf(leadMin, due), time: format.time(at) })
}

function describeHeld(fireAt, isPastDue, format) {
  const when = format.when(fireAt)
  return { words: when, note: t(isPastDue ? 'picker.held' : 'form.leadHeld', { when }) }
}

const describePassed = (due, leadMin, at, format) => ({
  words: wordsFor(due, 0, at, format),
  note: t('form.leadPassed', { lead: capitalised(leadOf(leadMin, due)) }),
})

/** Describes the check-in that saving this due and lead would set. */
export function describeLead(due, chosenLead, scheduleContext, format) {
  const leadMin = leadFor(due, chosenLead)
  const checkin = previewCheckin(due, leadMin, scheduleContext)
  if (!checkin) return { words: leadOf(leadMin, due) }
  const { at, fireAt, isHeldPastDue } = checkin
  if (fireAt > at) return describeHeld(fireAt, isHeldPastDue, format)
  const hasPassed = leadMin > 0 && at === toMs(dueToStore(due, scheduleContext.now, format.zone).dueAt)
  return hasPassed ? describePassed(due, leadMin, at, format) : { words: wordsFor(due, leadMin, at, format) }
}

/** Describes a check-in that an edit leaves where it is. It may have been put off, or be waiting for an answer. */
export function describeKeptCheckin(commitment, leadMin, scheduleContext, format) {
  if (needsYou(commitment)) return { words: leadOf(leadMin, commitment), note: t('form.waiting') }
  const { kind, about, at, heldFrom, isHeldPastDue } = nextAlert(commitment, scheduleContext)
  if (kind === 'reminder' || about === 'notYet') {
    return { words: format.when(kind === 'reminder' ? commitment.nextCheckinAt : at), note: t('form.putOff') }
  }
  if (heldFrom) return describeHeld(at, isHeldPastDue, format)
  if (about === 'leadPassed') return describePassed(commitment, leadMin, at, format)
  return {
    words: about === 'lead' || about === 'due' ? wordsFor(commitment, leadMin, at, format) : format.when(at),
  }
}
