import { isAddress } from 'commitment-reader/address'
import { z } from 'zod'
import { object, string, withLength } from '../http/input.js'

// Version 1.0.0 let any address of this shape sign up, so sign-in must still accept them all.
const LOOSE_ADDRESS = /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u

const emailThat = isValid =>
  string.trim().toLowerCase().normalize().refine(isValid, 'must be an e-mail address')

export const existingEmail = emailThat(text => text.length <= 254 && LOOSE_ADDRESS.test(text))

const newPassword = withLength(string, 8, 256)
// A password that is too short to exist is a wrong password, not a bad request.
const typedPassword = withLength(string, 1, 256)
const salt = withLength(string, 16, 128)

export const signUpInput = object({
  email: emailThat(isAddress),
  password: newPassword,
  salt: salt.nullish(),
})

export const signInInput = object({
  email: existingEmail,
  password: typedPassword,
  salt: salt.nullish(),
  // A damaged device key is ignored, so that it cannot stop the phone's owner from signing in.
  deviceKey: string.optional().catch(undefined),
})

export const proofInput = object({ password: typedPassword, salt })

export const resetInput = object({ email: existingEmail, password: newPassword })

export const platformInput = object({
  provider: z.enum(['apple', 'google'], 'must be apple or google'),
  identityToken: string,
  nonce: withLength(string, 1, 256),
})
