/* These rules are narrower than the mail standards, which allow quotes, braces and numeric hosts. In a sign-up
form those are typing mistakes, and since no mail is sent, nothing else would catch them. Letters may be of any
script. */

const MAILBOX = /^[\p{L}\p{N}_+]([\p{L}\p{M}\p{N}_+=.'&/%#$!*~^?·・-]*[\p{L}\p{M}\p{N}_+=-])?$/u
const LABEL = /^[\p{L}\p{N}]([\p{L}\p{M}\p{N}·・-]{0,61}[\p{L}\p{M}\p{N}])?$/u
const TOP_LABEL = /^(\p{L}[\p{L}\p{M}]+|xn--[a-z\d-]+)$/u

const isMailbox = name => name.length <= 64 && MAILBOX.test(name) && !name.includes('..')

function isDomain(name) {
  const labels = name.split('.')
  return labels.length > 1 && labels.every(label => LABEL.test(label)) && TOP_LABEL.test(labels.at(-1))
}

/**
 * Whether a new account may have this e-mail address. The sign-up form and the server both use it.
 * Signing in must not, because an older account may have an address that this refuses.
 */
export function isAddress(text) {
  const address = text.trim().toLowerCase().normalize()
  const parts = address.split('@')
  return address.length <= 254 && parts.length === 2 && isMailbox(parts[0]) && isDomain(parts[1])
}
