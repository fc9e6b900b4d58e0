import { isAddress as isEmailAddress } from 'commitment-reader/address'
import { lengthOf as countCharacters } from 'commitment-reader/wording'

export const PASSWORD_LENGTH = { min: 8, max: 256 }

/** An e-mail as the server stores it. */
export const canonicalEmail = text => text.trim().toLowerCase().normalize()

// Release 1.0.0 accepted addresses that a sign-up now refuses, so a sign-in checks only their rough shape.
const couldExist = email => /^[^\s@]+@[^\s@]+$/.test(email.trim())

export function passwordProblem(password, isNewAccount) {
  const length = countCharacters(password)
  if (length === 0 && !isNewAccount) return 'passwordMissing'
  const isTooShort = isNewAccount && length < PASSWORD_LENGTH.min
  return isTooShort || length > PASSWORD_LENGTH.max ? 'passwordLength' : null
}

/** What is wrong with each field of the form for signing in or up, if anything. */
export const credentialProblems = ({ email, password }, isNewAccount) => ({
  email: (isNewAccount ? isEmailAddress : couldExist)(email) ? null : 'email',
  password: passwordProblem(password, isNewAccount),
})

/** Whether the server's refusal is best explained by a slip in the e-mail. */
export const blamesEmail = (refusal, email) =>
  ['wrong_password', 'invalid_input'].includes(refusal) && !isEmailAddress(email)
