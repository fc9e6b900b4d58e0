import { toMs } from '../../domain/time'

// Checks for stored values. They ask only for what the rules and screens rely on, since a stricter check would hide
// good data. A field that a `shape` does not name is kept as it is.

export const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value)
export const isText = value => typeof value === 'string'
export const isFlag = value => typeof value === 'boolean'
export const isZeroOrMore = value => Number.isFinite(value) && value >= 0
// A launch checks tens of thousands of instants, and on Hermes a regular expression takes twice as long as the parsing.
export const isInstant = value =>
  typeof value === 'string' &&
  value[4] === '-' &&
  value[10] === 'T' &&
  value[0] <= '9' &&
  !Number.isNaN(Date.parse(value))
/** Like `isInstant`, but also takes one past the year 9999, which does not sort as text. */
export const isAnyInstant = value => isText(value) && !Number.isNaN(toMs(value))
export const isDate = value => isText(value) && value.length === 10 && isInstant(`${value}T00:00Z`)
export const isTimeOfDay = value => isText(value) && /^([01]\d|2[0-3]):[0-5]\d$/.test(value)
// Ids become the keys of a plain object, so "constructor" cannot be one.
export const isId = value => isText(value) && !(value in Object.prototype)

export const oneOf = options => value => options.includes(value)
export const orNull = check => value => value == null || check(value)
export const listOf = check => value => Array.isArray(value) && value.every(check)

export function shape(checks) {
  const fields = Object.keys(checks)
  const tests = Object.values(checks)
  return value => {
    if (!isObject(value)) return false
    for (let at = 0; at < fields.length; at++) if (!tests[at](value[fields[at]])) return false
    return true
  }
}

export const recordOf = check => value => isObject(value) && Object.values(value).every(check)
