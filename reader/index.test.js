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
    'call mum (14 March, １８：００)',
  ]),
)

table(
  'text with no task and no date',
  text => fields(text).isOffered,
  all(false, ['???', 'hello', 'sdfgh', 'set a reminder']),
)
