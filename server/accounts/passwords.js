import { hash, hashRaw, verify } from '@node-rs/argon2'

// Argon2id, the library's default algorithm, at OWASP's cost. It runs off the main thread.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 }

// A released format: phones keep proofs and compare new ones with them, so this must not follow COST.
// The library numbers Argon2id 2, and its version 1.3 is 1.
const PROOF = { algorithm: 2, version: 1, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1, outputLen: 32 }

// Keyboards differ in whether "é" is one code point or two.
const normalised = password => password.normalize('NFKC')

export const hashPassword = password => hash(normalised(password), COST)

/** Lets a phone recognise a password that it does not keep. It depends on nothing that the server stores. */
export const passwordProof = async (password, salt) =>
  (await hashRaw(normalised(password), { ...PROOF, salt: Buffer.from(salt) })).toString('base64url')

/** With no stored hash it does the same work, so that the time taken does not reveal who has an account. */
export const passwordMatches = (storedHash, password) =>
  storedHash ? verify(storedHash, normalised(password)) : hashPassword(password).then(() => false)
