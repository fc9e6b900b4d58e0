import assert from 'node:assert/strict'
import { test } from 'node:test'
import { IANAZone, Info } from 'luxon'
import { startApp } from '../testing/app.js'
import { assertError, SENTENCE } from '../testing/client.js'
import { canonicalZone } from './zones.js'

const commitment = { title: 'Call mum', dueAt: '2027-01-06T18:00:00.000Z' }

test('the built-in reader answers a sentence and a reply', async t => {
  const api = await startApp(t)
  const token = await api.newToken()

  const { confidence, ...fields } = (await api.parse(token)).body
  assert.deepEqual(fields, {
    title: 'Call mum',
    forWhom: 'mum',
    dueAt: '2027-01-10T18:00:00.000Z',
    dueDay: null,
    repeats: false,
    repeat: null,
    leadMin: null,
  })
  assert.ok(confidence >= 0.5)

  const reply = await api.reply(token, { ...SENTENCE, text: 'push to Friday 10am', commitment })
  assert.deepEqual(reply.body, {
    action: 'reschedule',
    dueAt: '2027-01-08T10:00:00.000Z',
    dueDay: null,
    askAt: null,
    doneAt: null,
  })
})

test('a repeat, a lead, a time to ask again and a time it was done reach the app', async t => {
  const api = await startApp(t)
  const token = await api.newToken()
  const parse = async text => (await api.parse(token, { text })).body
  const reply = async text => (await api.reply(token, { ...SENTENCE, text, commitment })).body
  assert.deepEqual((await parse('Call mum every Sunday 6pm')).repeat, {
    unit: 'week',
    every: 1,
    weekdays: [7],
  })
  assert.equal((await parse('Call mum Sunday 6pm, remind me 2 days before')).leadMin, 2880)
  assert.equal((await reply('remind me in an hour')).askAt, '2027-01-06T13:00:00.000Z')
  assert.equal((await reply('did it an hour ago')).doneAt, '2027-01-06T11:00:00.000Z')
})

test("a two-field reply reaches the reader with the server's time, no zone and no extra field", async t => {
  const reply = t.mock.fn(() => ({ action: 'done', dueAt: null }))
  const api = await startApp(t, { reader: { reply } })
  await api.reply(await api.newToken(), {
    text: ' done ',
    commitment: { ...commitment, rawText: 'more' },
    extra: 1,
  })
  assert.deepEqual(reply.mock.calls[0].arguments, [{ text: 'done', commitment, now: new Date(api.clock()) }])
})

test('the locale decides 4/5, and an odd one leaves it to the zone', async t => {
  const api = await startApp(t)
  const token = await api.newToken()
  const dayFor = async locale => (await api.parse(token, { text: 'Pay the levy by 4/5', locale })).body.dueDay
  for (const locale of ['en-US', 'es_US', 'en-US-u-hc-h23']) assert.equal(await dayFor(locale), '2027-04-05')
  for (const locale of [undefined, null, '', 'en', 'not a locale', 7, 'x'.repeat(900)])
    assert.equal(await dayFor(locale), '2027-05-04')
})

test('a reply that names only a day keeps the kind of the commitment', async t => {
  const api = await startApp(t)
  const token = await api.newToken()
  const move = dueDay =>
    api.reply(token, { ...SENTENCE, text: 'Friday', commitment: { ...commitment, dueDay } })
  const moved = (dueAt, dueDay) => ({ action: 'reschedule', dueAt, dueDay, askAt: null, doneAt: null })
  assert.deepEqual((await move(null)).body, moved('2027-01-08T18:00:00.000Z', null))
  assert.deepEqual((await move('2027-01-06')).body, moved('2027-01-08T09:00:00.000Z', '2027-01-08'))
  assertError(await move('2027-02-30'), 400, 'invalid_input', /^commitment.dueDay must/)
})

test('both endpoints need a token', async t => {
  const api = await startApp(t)
  for (const token of [undefined, 'made-up', 'two words']) {
    assertError(await api.parse(token), 401, 'unauthorized')
    assertError(await api.reply(token, { text: 'done', commitment }), 401, 'unauthorized')
  }
})

test('a bad field is named', async t => {
  const api = await startApp(t)
  const token = await api.newToken()
  for (const [field, values] of Object.entries({
    text: [undefined, ' ', 7, 'x'.repeat(501)],
    now: [undefined, 'today', '2027-01-06T12:00:00', '2027-02-30T12:00:00Z', '9999-12-31T23:00:00Z'],
    timezone: [undefined, '', 'Mars/Olympus', 'UTC+99', 'local', 1],
  })) {
    for (const value of values) {
      assertError(
        await api.parse(token, { [field]: value }),
        400,
        'invalid_input',
        new RegExp(`^${field} must`),
      )
    }
  }
  assertError(await api.reply(token, { text: 'done' }), 400, 'invalid_input', /^commitment must/)
  const noDue = { text: 'done', commitment: { title: 'Call mum' } }
  assertError(await api.reply(token, noDue), 400, 'invalid_input', /^commitment.dueAt must/)
})

test('an emoji counts as one of the 500 characters', async t => {
  const api = await startApp(t)
  assert.equal((await api.parse(await api.newToken(), { text: '🎂'.repeat(500) })).status, 200)
})

test('each zone has one spelling, which Luxon accepts', () => {
  assert.equal(canonicalZone('eUROPE/lONDON'), 'Europe/London')
  assert.ok(IANAZone.isValidZone(canonicalZone('Asia/Kolkata')))
  for (const [name, minutes] of Object.entries({
    UTC: 0,
    'UTC+1': 60,
    'GMT+1': 60,
    'GMT-03:30': -210,
    'GMT+0545': 345,
  })) {
    assert.equal(Info.normalizeZone(canonicalZone(name)).offset(0), minutes, name)
  }
})
