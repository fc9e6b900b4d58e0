import { isAddress } from 'commitment-reader/address'
import { z } from 'zod'
import { object, string, withLength } from '../http/input.js'

// All that sign-up asked in 1.0.0. Accounts with such an address exist, and must still be found.
const LOOSE_ADDRESS = /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u

const emailThat = isValid =>
  string.trim().toLowerCase().normalize().refine(isValid, 'must be an e-mail address')

export const existingEmail = emailThat(text => text.length <= 254 && LOOSE_ADDRESS.test(text))

const newPassword = withLength(string, 8, 256)
const salt = withLength(string, 16, 128).nullish()

export const signUpInput = object({ email: emailThat(isAddress), password: newPassword, salt })

export const signInInput = object({
  email: existingEmail,
  // A password too short to exist is a wrong password, not a bad request.
  password: withLength(string, 1, 256),
  salt,
  // Whatever a phone has kept here, its owner can still sign in.
  deviceKey: string.optional().catch(undefined),
})

export const resetInput = object({ email: existingEmail, password: newPassword })

export const platformInput = object({
  provider: z.enum(['apple', 'google'], 'must be apple or google'),
  identityToken: string,
  nonce: withLength(string, 1, 256),
})
