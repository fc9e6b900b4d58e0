import { dueToStore } from '../domain/commitment/due'
import { leadFor } from '../domain/commitment/lead'
import { needsYou } from '../domain/commitment/lifecycle'
import { nextAlert, previewCheckin } from '../domain/schedule/nextAlert'
import { toMs } from '../domain/time'
import i18n from '../i18n'
import { capitalised, leadOf } from '../i18n/phrases'

/*
What a form says of its lead: `words` for the field, and a `note` where the check-in will not come as the lead says.
*/

const { t } = i18n
const NOON = 12

// A day's check-in has no time that the user gave, so it is named. Saved late on the day, it is not in the morning.
function wordsFor(due, leadMin, at, format) {
  if (!due.dueDay) return leadOf(leadMin)
  if (leadMin === 0 && format.local(at).hour >= NOON) return format.when(at)
  return t('form.leadAt', { lead: leadOf(leadMin, due), time: format.time(at) })
}

function held(fireAt, isPastDue, format) {
  const when = format.when(fireAt)
  return { words: when, note: t(isPastDue ? 'picker.held' : 'form.leadHeld', { when }) }
}

const passed = (due, leadMin, at, format) => ({
  words: wordsFor(due, 0, at, format),
  note: t('form.leadPassed', { lead: capitalised(leadOf(leadMin, due)) }),
})

/** For a due and a lead that saving would set. */
export function describeLead(due, chosenLead, scheduleContext, format) {
  const leadMin = leadFor(due, chosenLead)
  const checkin = previewCheckin(due, leadMin, scheduleContext)
  if (!checkin) return { words: leadOf(leadMin, due) }
  const { at, fireAt, isHeldPastDue } = checkin
  if (fireAt > at) return held(fireAt, isHeldPastDue, format)
  const hasPassed = leadMin > 0 && at === toMs(dueToStore(due, scheduleContext.now, format.zone).dueAt)
  return hasPassed ? passed(due, leadMin, at, format) : { words: wordsFor(due, leadMin, at, format) }
}

/** For a commitment whose check-in saving would leave where it is, which may be put off or under way. */
export function describeStandingLead(commitment, leadMin, scheduleContext, format) {
  if (needsYou(commitment)) return { words: leadOf(leadMin, commitment), note: t('form.waiting') }
  const { kind, about, at, heldFrom, isHeldPastDue } = nextAlert(commitment, scheduleContext)
  if (kind === 'reminder' || about === 'notYet') {
    return { words: format.when(kind === 'reminder' ? commitment.nextCheckinAt : at), note: t('form.putOff') }
  }
  if (heldFrom) return held(at, isHeldPastDue, format)
  if (about === 'leadPassed') return passed(commitment, leadMin, at, format)
  return {
    words: about === 'lead' || about === 'due' ? wordsFor(commitment, leadMin, at, format) : format.when(at),
  }
}
