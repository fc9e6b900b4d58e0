import { z } from 'zod'
import { object, string, withLength } from '../http/input.js'

const ADDRESS = /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u

export const email = string
  .trim()
  .toLowerCase()
  .normalize()
  .refine(text => text.length <= 254 && ADDRESS.test(text), 'must be an e-mail address')

export const signUpInput = object({ email, password: withLength(string, 8, 256) })

// A password too short to exist is a wrong password, not a bad request.
export const signInInput = object({ email, password: withLength(string, 1, 256) })

export const platformInput = object({
  provider: z.enum(['apple', 'google'], 'must be apple or google'),
  identityToken: string,
  nonce: withLength(string, 1, 256),
})
