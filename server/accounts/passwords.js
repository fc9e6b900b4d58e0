import { hash, verify } from '@node-rs/argon2'

// Argon2id, the library's default algorithm, at OWASP's cost. It runs off the main thread.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 }

// Keyboards differ in whether "é" is one code point or two.
const normalised = password => password.normalize('NFKC')

export const hashPassword = password => hash(normalised(password), COST)

/** With no stored hash it does the same work, so that the time taken does not reveal who has an account. */
export const passwordMatches = (storedHash, password) =>
  storedHash ? verify(storedHash, normalised(password)) : hashPassword(password).then(() => false)
