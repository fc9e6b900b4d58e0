import assert from 'node:assert/strict'
import { it } from 'node:test'
import { all, parse, table } from '../testing.js'

const title = text => parse(text).title

table('a title loses the deadline and the words addressed to the app', title, {
  ...all('Oil the gate', [
    "I'd better oil the gate tomorrow",
    "I'm meant to oil the gate tomorrow",
    "I've been asked to oil the gate tomorrow",
    "I'll try and oil the gate by Friday hopefully",
    'Action: oil the gate',
    '2. oil the gate',
  ]),
  'Could you please remind me at 5 to water the ferns?': 'Water the ferns',
  "I promised Noor I'd fix her bike by Friday at the latest": 'Fix her bike',
  'gotta QA the build tmrw': 'QA the build',
  'put my eye test in my calendar for Friday': 'My eye test',
  "add Noor's birthday to my calendar for 3 May": "Noor's birthday",
  'in my diary put the recital on Friday': 'The recital',
  'reminder for mending the gate at 4': 'Mending the gate',
  "set a reminder about tomorrow's viewing": 'Viewing',
  'set a timer for 10 minutes for the rice': 'The rice',
  'I have a viewing on Friday, remind me': 'A viewing',
  'viewing Friday 3pm, remind me an hour before': 'Viewing',
  'ring Noor Thursday or Friday': 'Ring Noor',
  'oil the gate @ 4': 'Oil the gate',
  'pack socks\nboots\nFriday': 'Pack socks, boots',
  '“oil the gate on Friday”': 'Oil the gate',
  '- oil the gate tomorrow': 'Oil the gate',
  'oil the gate over the weekend': 'Oil the gate',
  'oil the gate around 4': 'Oil the gate',
  'remind me about next weeks viewing': 'Viewing',
  'RING THE ROOFER AT 4': 'Ring the roofer',
})

table('a title keeps every other word', title, {
  'check in at 3': 'Check in',
  'bring the washing in tonight': 'Bring the washing in',
  'turn the boiler on tomorrow': 'Turn the boiler on',
  'hand the keys over Monday': 'Hand the keys over',
  'pop around tomorrow': 'Pop around',
  'stop by tomorrow': 'Stop by',
  'send a reminder to Imran on Friday': 'Send a reminder to Imran',
  'set the alarm tonight': 'Set the alarm',
  'add Noor to the calendar invite tomorrow': 'Add Noor to the calendar invite',
  'make sure the oven is off at 9': 'Make sure the oven is off',
  "print slides for Monday's review by Friday": "Print slides for Monday's review",
  'brunch with Noor on Sunday': 'Brunch with Noor',
  'I owe Imran a coffee': 'I owe Imran a coffee',
  'Will birthday Friday': 'Will birthday',
  'will countersign the lease Friday': 'Countersign the lease',
  'Will has the keys': 'Will has the keys',
  'iPad repair Friday': 'iPad repair',
  'remind me in an hour': 'Remind me in an hour',
})

table('a word is kept or lost whole, also where a date is part of it', title, {
  'oil the gate by4': 'Oil the gate',
  'oil the gate tomorrow9': 'Oil the gate',
})

table('who for', text => parse(text).forWhom, {
  'look after Tancredi on Friday': 'Tancredi',
  'driving Grandad to the dentist on Friday': 'Grandad',
  'ask whether the gate is oiled': null,
  'text oluwaseun tonight': 'oluwaseun',
  'ring Dr. Haddad about the scan': 'Dr. Haddad',
  'send the figures to Globex on Friday': 'Globex',
  'lend bartek the ladder': 'bartek',
  'email my sister Ana': 'Ana',
  'chase the sales team': 'sales team',
  "return Imran's ladder": 'Imran',
  'ring the piano tuner': 'piano tuner',
  'visit Wojtek at noon': 'Wojtek',
  'send Wojtek samples': 'Wojtek',
  'bring mum soup': 'mum',
  'pay tunde back': 'tunde',
  'give joy the spare key': 'joy',
  'lunch with oksana': 'oksana',
  'pick up adaeze from school': 'adaeze',
  'order flowers for Ngozi': 'Ngozi',
  'email Ngozi samples': 'Ngozi',
  'Wojtek asked me to feed the cat': 'Wojtek',
  'send the team a note': 'team',
  'proofs to Ngozi': 'Ngozi',
  'call the garage': 'garage',
  'take Grandad to the optician': 'Grandad',
  'help oluwaseun move house': 'oluwaseun',
  'Invoice Globex Ltd by Friday': 'Globex Ltd',
  'hand the keys to Mr and Mrs Haddad': 'Mr and Mrs Haddad',
  'read the draft Wojtek sent': 'Wojtek',
  'let the team know': 'team',
  "I'll post it to you on Friday, Ngozi": 'Ngozi',
  ...all(null, [
    'clean the garage',
    'pay Globex bill',
    "buy flowers for Mother's Day",
    'pick up bread',
    'drive to Leeds',
    'get back to him',
    'book room 12',
    'post the samples to Canterbury',
    'export the plan to Figma',
    'pack for Tromso',
    'practise with Duolingo',
    'wash the team kit',
    'bring Prosecco',
    'email receipts',
    "eat at Wojtek's",
    'find the receipt from May 19',
    'rent "Finding Nemo"',
  ]),
})

it('cuts a long title at a word', () => {
  assert.equal(parse(`pack ${'socks '.repeat(40)}`).title, `Pack ${'socks '.repeat(19).trim()}…`)
})

it('never cuts a title inside an emoji', () => {
  assert.equal(parse('👩‍🚒'.repeat(50)).title, `${'👩‍🚒'.repeat(39)}…`)
})
