import { z } from 'zod'
import { ApiError } from './errors.js'

export const string = z.string('must be a string')

export const object = fields => z.object(fields, 'must be a JSON object')

/** Bounds a string's length in code points, so that an emoji counts once. */
export const withLength = (schema, min, max) =>
  schema.refine(text => {
    const length = [...text].length
    return length >= min && length <= max
  }, `must be ${min} to ${max} characters`)

/** Returns the checked and normalised input, or throws a 400 that names the first bad field. */
export function readInput(schema, input) {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const [{ path, message }] = result.error.issues
  throw new ApiError('invalid_input', `${path.join('.') || 'The body'} ${message}.`)
}
