import { toMs } from '../../domain/time'
import { isAmount, isDate, isFlag, isText, orNull, shape } from './checks'

// A draft can hold a year that would be refused, such as one that was mistyped.
const isAnyInstant = value => isText(value) && !Number.isNaN(toMs(value))

const OPTIONAL = { forWhom: orNull(isText), leadMin: orNull(isAmount) }

const isToConfirm = shape({
  ...OPTIONAL,
  rawText: isText,
  title: isText,
  dueAt: orNull(isAnyInstant),
  dueDay: orNull(isDate),
})

export const isCaptureDraft = shape({
  ...OPTIONAL,
  text: isText,
  typedAt: orNull(isAmount),
  title: orNull(isText),
  due: orNull(shape({ dueAt: isAnyInstant, dueDay: orNull(isDate) })),
  reading: orNull(isToConfirm),
  isDueCorrected: orNull(isFlag),
  again: orNull(isToConfirm),
})
