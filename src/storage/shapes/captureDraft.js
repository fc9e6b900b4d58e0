import { isDate, isInstant, isText, orNull, shape } from './checks'

export const isCaptureDraft = shape({
  text: isText,
  due: orNull(shape({ dueAt: isInstant, dueDay: orNull(isDate) })),
})
