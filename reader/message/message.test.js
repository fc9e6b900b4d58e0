import { parse, table } from '../testing.js'

const reading = text => {
  const { title, forWhom, due } = parse(text)
  return [title, forWhom, due]
}

const FRIDAY = '2027-03-12 09:00'

table('the promise in a pasted message', reading, {
  "Hi Wojtek, sorry for Monday! I'll post the keys on Friday. See you next week": [
    'Post the keys',
    'Wojtek',
    FRIDAY,
  ],
  'Dear Ngozi,\n\nI will post the keys by Friday.\n\nKind regards,\nImran\nOffice hours 9am to 5pm': [
    'Post the keys',
    'Ngozi',
    FRIDAY,
  ],
  'From: Noor\nSent: 10 March 2027 09:00\nWill post the keys Friday\n> by Thursday?': [
    'Post the keys',
    null,
    FRIDAY,
  ],
  "[10/03/2027, 11:12] Me: no worries I'll post the keys Friday xx": ['Post the keys', null, FRIDAY],
  "Morning all! I'll be away Thursday, but I can post the keys Friday 👍": ['Post the keys', null, FRIDAY],
  "I'll post the keys Friday. Next week I'm away": ['Post the keys', null, FRIDAY],
  "Great to meet today. You'll have the keys by Friday": ["You'll have the keys", null, FRIDAY],
  "I'm in town on Friday so I'll post them then": ['Post them then', null, FRIDAY],
  "I'll buy nails, glue and tape on Friday, fingers crossed": ['Buy nails, glue and tape', null, FRIDAY],
  "Thanks team! I said that I'll post the keys Friday": ['Post the keys', null, FRIDAY],
  "I'll post the keys, she needs them by Friday": ['Post the keys', null, FRIDAY],
  "I'll post the keys. The agent is away on Friday": ['Post the keys', null, null],
})

table('a note keeps its other clauses, and takes no date from them', reading, {
  'The lease ends on 30 April, post the keys Friday': [
    'The lease ends on 30 April, post the keys',
    null,
    FRIDAY,
  ],
  'post the keys Friday (back 25th)': ['Post the keys (back 25th)', null, FRIDAY],
  "post the keys, it's due Friday": ['Post the keys', null, FRIDAY],
  "tell Noor I'll be late": ["Tell Noor I'll be late", 'Noor', null],
  'creosote the shed from 2 March': ['Creosote the shed from 2 March', null, null],
})
