/** The four answers to a check-in, in the order that every screen offers them. */
export const ANSWERS = [
  { type: 'done', icon: 'check' },
  { type: 'not_yet', icon: 'clock-outline' },
  { type: 'reschedule', icon: 'calendar-arrow-right' },
  { type: 'cancel', icon: 'cancel' },
]
