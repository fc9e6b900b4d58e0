import { isZeroOrMore, isAnyInstant, isDate, isFlag, isText, listOf, oneOf, orNull, shape } from './checks'

// A draft can hold what saving would refuse, such as a mistyped year or "every 0 days".
const isRepeat = shape({
  unit: oneOf(['day', 'week', 'month', 'year']),
  every: isZeroOrMore,
  weekdays: orNull(listOf(isZeroOrMore)),
  until: orNull(isText),
})

const OPTIONAL = { forWhom: orNull(isText), leadMin: orNull(isZeroOrMore) }

const isReading = shape({
  ...OPTIONAL,
  rawText: isText,
  title: isText,
  dueAt: orNull(isAnyInstant),
  dueDay: orNull(isDate),
  repeat: orNull(isRepeat),
})

export const isCaptureDraft = shape({
  ...OPTIONAL,
  text: isText,
  typedAt: orNull(isZeroOrMore),
  title: orNull(isText),
  due: orNull(shape({ dueAt: isAnyInstant, dueDay: orNull(isDate) })),
  reading: orNull(isReading),
  repeat: orNull(value => value === 'once' || isRepeat(value)),
  usesWords: orNull(isFlag),
  again: orNull(isReading),
})
