import { zoneNamed } from 'commitment-reader/zone'
import { toIso, toMs } from '../../domain/time'
import { isDate, isId, isInstant, isText, listOf, orNull, shape } from './checks'

/*
The types from which commitment.js lists its fields. A type has three functions:
  isValid       whether the rules and screens can rely on a stored value
  isImportable  whether a valid value is also exactly as the app writes it, since anyone can write a file
  copy          the value without any field that the list does not name
*/

const always = () => true

/** A number or a text, which is copied as it is. */
export const scalar = (isValid, isImportable = always) => ({ isValid, isImportable, copy: value => value })

/** A value that can be null. A copy has null where it is missing. */
export const nullable = type => ({
  isValid: orNull(type.isValid),
  isImportable: orNull(type.isImportable),
  copy: value => (value == null ? null : type.copy(value)),
})

/** A value that can be missing, and then is missing from a copy too. */
export const optional = type => ({
  ...nullable(type),
  copy: value => (value == null ? value : type.copy(value)),
})

export const list = type => ({
  isValid: listOf(type.isValid),
  isImportable: listOf(type.isImportable),
  copy: values => values.map(type.copy),
})

/** An object with fields of these types. `rules` can add an `isValid` and an `isImportable` for the whole object. */
export function fieldsOf(types, rules = {}) {
  const fields = Object.entries(types)

  function checkOf(name) {
    const hasFields = shape(Object.fromEntries(fields.map(([field, type]) => [field, type[name]])))
    const rule = rules[name]
    return rule ? value => hasFields(value) && rule(value) : hasFields
  }

  function copy(value) {
    const known = {}
    for (const [field, type] of fields) {
      const copied = type.copy(value[field])
      if (copied !== undefined) known[field] = copied
    }
    return known
  }

  return { isValid: checkOf('isValid'), isImportable: checkOf('isImportable'), copy }
}

// This is far above the app's own limits, which count an emoji of many code units as one character.
const MAX_TEXT_LENGTH = 50_000

// The app compares instants and dates as text, so each must have its one exact spelling.
const isExactInstant = value => !Number.isNaN(toMs(value)) && toIso(toMs(value)) === value

export const text = scalar(isText, value => value.length <= MAX_TEXT_LENGTH)
export const id = scalar(isId, value => /^[\w-]{1,64}$/.test(value))
export const instant = scalar(isInstant, isExactInstant)
export const date = scalar(isDate, value => isExactInstant(`${value}T00:00:00.000Z`))
export const zone = scalar(isText, value => zoneNamed(value).isValid)
