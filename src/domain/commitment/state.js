export const STATES = ['active', 'needs_checkin', 'done', 'cancelled']

/** A `doneAt` that says only that the deadline was kept. Any other is the instant that the user gave. */
export const ON_TIME = 'on_time'

export const isOpen = ({ state }) => state === 'active' || state === 'needs_checkin'
export const needsYou = ({ state }) => state === 'needs_checkin'

/** Whether it repeats now. Its `round` is then the date of the present occurrence. */
export const isRepeating = ({ round }) => Boolean(round)
