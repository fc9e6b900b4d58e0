import { hash, hashRaw, verify } from '@node-rs/argon2'

// Passwords are hashed with Argon2id, the library's default, at the cost that OWASP recommends.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 }

// Phones compare new proofs with the ones that they kept, so these options must never change, even if COST
// does. In the library, algorithm 2 is Argon2id and version 1 is Argon2 1.3.
const PROOF = { algorithm: 2, version: 1, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1, outputLen: 32 }

// Keyboards differ in whether "é" is one code point or two.
const normalised = password => password.normalize('NFKC')

export const hashPassword = password => hash(normalised(password), COST)

/**
 * A slow hash by which a phone recognises a password without keeping it. The proof depends on nothing that
 * the server stores, so it still works after the server has lost its database.
 */
export const passwordProof = async (password, salt) =>
  (await hashRaw(normalised(password), { ...PROOF, salt: Buffer.from(salt) })).toString('base64url')

/** The password is hashed even when no hash is stored, so that the time taken does not reveal who has an account. */
export const passwordMatches = (storedHash, password) =>
  storedHash ? verify(storedHash, normalised(password)) : hashPassword(password).then(() => false)
