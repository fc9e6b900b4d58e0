import { dueToStore } from '../domain/due'
import { leadFor } from '../domain/lead'
import { nextAsk, previewCheckin } from '../domain/nextAsk'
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

/** For a due and a lead that saving would set. */
export function describeLead(due, chosenLead, watch, format) {
  const leadMin = leadFor(due, chosenLead)
  const checkin = previewCheckin(due, leadMin, watch)
  if (!checkin) return { words: leadOf(leadMin, due) }
  if (checkin.fireAt > checkin.at) {
    const when = format.when(checkin.fireAt)
    return { words: when, note: t(checkin.isHeldPastDue ? 'picker.held' : 'form.leadHeld', { when }) }
  }
  const hasPassed = leadMin > 0 && checkin.at === toMs(dueToStore(due, watch.now, format.zone).dueAt)
  return {
    words: wordsFor(due, hasPassed ? 0 : leadMin, checkin.at, format),
    note: hasPassed ? t('form.leadPassed', { lead: capitalised(leadOf(leadMin, due)) }) : undefined,
  }
}

/** For a commitment whose check-in saving would leave where it is, which may be put off or under way. */
export function describeStandingLead(commitment, leadMin, watch, format) {
  const { kind, about, at, heldFrom } = nextAsk(commitment, watch)
  const isAsSet = kind === 'first' && (about === 'lead' || about === 'due') && !heldFrom
  if (isAsSet) return { words: wordsFor(commitment, leadMin, at, format) }
  const words = leadOf(leadMin, commitment)
  if (at === null) return { words, note: t('form.waiting') }
  return {
    words,
    note: t(kind === 'reminder' ? 'form.nextReminder' : 'form.nextCheckin', { when: format.when(at) }),
  }
}
