import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { generateKeyPair, UnsecuredJWT } from 'jose'
import { sweepCounters } from '../database/counters.js'
import { assertError, statusesOf, times } from '../testing/client.js'
import { signedBy, startWithPlatforms } from '../testing/platforms.js'

const otherKeys = await generateKeyPair('RS256')

test('a person has the same proof on any database, and nobody else has it', async t => {
  const [api, rebuilt] = [await startWithPlatforms(t), await startWithPlatforms(t)]
  const proofOf = async (server, ...person) => (await server.signInWith(...person)).body.identityProof
  const proof = await proofOf(api, 'google')
  assert.equal(proof, 'ELWqOgt8W5XMTTCKP9oznJgICNgTOad-TIrjFxhVByE')
  assert.equal(await proofOf(rebuilt, 'google'), proof)
  assert.notEqual(await proofOf(api, 'apple'), proof)
  assert.notEqual(await proofOf(api, 'google', { sub: 'person-2' }), proof)
})

for (const provider of ['apple', 'google']) {
  test(`${provider}: the first sign-in creates the account and the next finds it`, async t => {
    const api = await startWithPlatforms(t)
    const first = await api.signInWith(provider, { email: 'Ada@gmail.com', email_verified: 'true' })
    const second = await api.signInWith(provider)
    assert.equal(first.body.user.email, 'ada@gmail.com')
    assert.deepEqual(second.body.user, first.body.user)
    assert.equal((await api.parse(second.body.token)).status, 200)
  })

  test(`${provider}: signature, issuer, audience, expiry, subject and nonce are checked`, async t => {
    const api = await startWithPlatforms(t)
    const badClaims = [
      { iss: 'https://example.com' },
      { aud: 'another-app' },
      { exp: 1 },
      { exp: undefined },
      { sub: undefined },
      { nonce: 'another' },
      { nonce: undefined },
    ]
    for (const claims of badClaims) assertError(await api.signInWith(provider, claims), 401, 'unauthorized')

    const badSigners = [
      signedBy(otherKeys, 'current'),
      signedBy(otherKeys, 'unknown'),
      claims => new UnsecuredJWT(claims).encode(),
      () => 'not a token',
    ]
    for (const sign of badSigners) assertError(await api.signInWith(provider, {}, sign), 401, 'unauthorized')
  })
}

test('a nonce works once, for as long as its token is accepted', async t => {
  const api = await startWithPlatforms(t)
  const credential = await api.credential('apple')
  assert.deepEqual(await statusesOf(times(3, () => api.send(credential))), [200, 401, 401])
  api.passMinutes(10.5)
  await sweepCounters(api.db, api.clock())
  assertError(await api.send(credential), 401, 'unauthorized')
})

test('accounts are never linked by e-mail', async t => {
  const api = await startWithPlatforms(t)
  const claims = { email: 'ada@gmail.com', email_verified: true }
  const sessions = [
    await api.signInWith('apple', claims),
    await api.signUp(claims.email),
    await api.signInWith('google', claims),
  ]
  assert.equal(new Set(sessions.map(({ body }) => body.user.id)).size, 3)
})

test('an e-mail is kept only if the provider vouches for it', async t => {
  const api = await startWithPlatforms(t)
  const email = 'ada@example.com'
  for (const [provider, claims, expected] of [
    ['apple', {}, null],
    ['apple', { email, email_verified: 'false' }, null],
    ['apple', { email, email_verified: true }, email],
    ['google', { email, email_verified: true }, null],
    ['google', { email, email_verified: true, hd: 'example.com', iss: 'accounts.google.com' }, email],
  ]) {
    assert.equal((await api.signInWith(provider, { ...claims, sub: randomUUID() })).body.user.email, expected)
  }
})

test('a provider that is unknown or not set up is refused', async t => {
  const api = await startWithPlatforms(t, { env: {} })
  assertError(await api.signInWith('apple'), 400, 'invalid_input', /not set up/)
  assertError(await api.signInWith('other'), 400, 'invalid_input', /apple or google/)
})

test("keys that cannot be fetched are the provider's failure", async t => {
  const api = await startWithPlatforms(t, { keysStatus: 503 })
  assertError(await api.signInWith('google'), 502, 'provider_failed')
})
