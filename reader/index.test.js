import { readWhen } from './readCommitment.js'
import { all, parse, table } from './testing.js'

const fields = text => {
  const { title, forWhom, due, confidence } = parse(text)
  return { title, forWhom, due, isOffered: confidence >= 0.5 }
}

table(
  'case, spacing and spelling change nothing',
  fields,
  all({ title: 'Call mum', forWhom: 'mum', due: '2027-03-14 18:00', isOffered: true }, [
    'Call mum Sunday 6pm',
    'CALL MUM SUNDAY 6PM',
    '  call\u00a0mum \t sunday  6\u202fp.m. ',
    'I’ll call mum on Sun. at six o’clock',
    '**Call mum** _Sunday_ at *6pm*',
    'call \ufeffmum Sun\u200dday \u20686\u2069 \u202apm\u202c',
    'call mum 𝗦𝘂𝗻𝗱𝗮𝘆 `6pm`',
    'call mum (14 March, １８：００)',
  ]),
)

table(
  'text with no task and no date',
  text => fields(text).isOffered,
  all(false, ['???', 'hello', 'sdfgh', 'set a reminder']),
)

table(
  'a phrase that only says when',
  text => readWhen({ text, now: new Date('2027-03-10T11:20Z'), timezone: 'Europe/London' }),
  {
    'next Friday at 4pm': { dueAt: '2027-03-19T16:00:00.000Z', dueDay: null, repeats: false, repeat: null },
    'every other Tuesday until June': {
      dueAt: '2027-03-16T09:00:00.000Z',
      dueDay: '2027-03-16',
      repeats: true,
      repeat: { unit: 'week', every: 2, weekdays: [2], until: '2027-06-30' },
    },
    'twice a day': { dueAt: null, dueDay: null, repeats: true, repeat: null },
    ...all(null, ['soon', 'yesterday', '30 February', 'the Friday after the wedding']),
  },
)
