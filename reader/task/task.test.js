import assert from 'node:assert/strict'
import { it } from 'node:test'
import { all, parse, table } from '../testing.js'

table('titles complete "Did you …?"', text => parse(text).title, {
  'Could you please remind me at 5 to water the ferns?': 'Water the ferns',
  "I promised Noor I'd fix her bike by Friday at the latest": 'Fix her bike',
  'gotta QA the build tmrw': 'QA the build',
  'check in at 3': 'Check in',
  "print slides for Monday's review": 'Print slides for the review',
  'put my eye test in my calendar for Friday': 'Remember my eye test',
  'brunch with Noor on Sunday': 'Have brunch with Noor',
  'dentist Friday 2.30': 'Go to the dentist',
  'I owe Imran a coffee': 'Give Imran a coffee',
  'RING THE ROOFER AT 4': 'Ring the roofer',
  'remind me in an hour': 'Follow up',
})

table('who for', text => parse(text).forWhom, {
  'text oluwaseun tonight': 'oluwaseun',
  'ring Dr. Haddad about the scan': 'Dr. Haddad',
  'send the figures to Globex on Friday': 'Globex',
  'lend bartek the ladder': 'bartek',
  'email my sister Ana': 'Ana',
  'chase the sales team': 'sales team',
  "return Imran's ladder": 'Imran',
  'ring the piano tuner': 'piano tuner',
  'outbid Wojtek at noon': 'Wojtek',
  'proofs to Ngozi': 'Ngozi',
  'call the garage': 'garage',
  ...all(null, ['clean the garage', 'pick up bread', 'drive to Leeds', 'get back to him', 'book room 12']),
})

it('cuts a long title at a word', () => {
  assert.equal(parse(`pack ${'socks '.repeat(40)}`).title, `Pack ${'socks '.repeat(19).trim()}…`)
})

it('never cuts a title inside an emoji', () => {
  assert.equal(parse('👩‍🚒'.repeat(50)).title, `${'👩‍🚒'.repeat(39)}…`)
})
