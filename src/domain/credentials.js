import { lengthOf } from 'commitment-reader/wording'

export const PASSWORD_LENGTH = { min: 8, max: 256 }

/** What is wrong with each field of the sign-in form, if anything. */
export function credentialProblems({ email, password }, isNewAccount) {
  const length = lengthOf(password)
  const isAllowed = length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max
  return {
    email: /^[^\s@]+@[^\s@]+$/.test(email.trim()) ? null : 'email',
    password: isNewAccount && !isAllowed ? 'passwordLength' : length === 0 ? 'passwordMissing' : null,
  }
}
