export const STATES = ['active', 'needs_checkin', 'done', 'cancelled']

/** A `doneAt` that says only that the deadline was kept. Any other is the instant that the user gave. */
export const ON_TIME = 'on_time'

export const isOpen = ({ state }) => state === 'active' || state === 'needs_checkin'
export const needsYou = ({ state }) => state === 'needs_checkin'

/** Whether it follows a pattern now. One whose pattern was removed still has its past rounds. */
export const isRepeating = ({ round }) => Boolean(round)
