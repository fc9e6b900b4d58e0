import { canonicalEmail } from '../domain/credentials'

/**
 * Has the server check credentials; `how` is 'signup', 'login' or 'platform'. The phone sends a salt with a password,
 * and gets back a slow hash of the two, the "proof", by which it can later recognise the password without keeping it.
 * Resolves to `{ user, token, hasPassword, password: { salt, proof }, identityProof, deviceKey }`.
 */
export async function authenticate(how, credentials, { accounts, api }) {
  if (how === 'platform') return { ...(await api.authenticate(how, credentials)), hasPassword: false }
  const email = canonicalEmail(credentials.email)
  const salt = await accounts.saltFor(email)
  const deviceKey = how === 'login' ? await accounts.deviceKeyFor(email) : undefined
  const { passwordProof: proof, ...answer } = await api.authenticate(how, { ...credentials, salt, deviceKey })
  // A server of release 1.0.0 makes no proofs.
  return { ...answer, hasPassword: true, password: proof && { salt, proof } }
}
