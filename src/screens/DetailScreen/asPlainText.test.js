import { contextAt, iso } from '../../testing/builders'
import { formatAt, lived, onDay } from '../../testing/stories'
import { asPlainText } from './asPlainText'

function shared(commitment, time, uses24h = true) {
  const scheduleContext = contextAt(time)
  return asPlainText(commitment, scheduleContext, { ...formatAt(scheduleContext), uses24h }).split('\n')
}

test('shared text has dates that stay true when it is read later', () => {
  const commitment = lived([['2027-01-07T09:00Z', { type: 'done' }]], { forWhom: 'Priya' })
  expect(shared(commitment, '2027-01-07T12:00Z', false)).toEqual([
    'Send the proposal',
    'Done 1 hour before it was due',
    'Open for 23 hours',
    'Due Thu 7 Jan 2027, 10:00 AM',
    'For Priya',
    'As of Thu 7 Jan 2027, 12:00 PM. Times are in Europe/London.',
    '',
    'Timeline',
    'Thu 7 Jan 2027',
    '- Done, 9:00 AM, 1 hour early',
    'Wed 6 Jan 2027',
    '- Created, 10:00 AM, Due Thu 7 Jan 2027, 10:00 AM',
  ])
})

test("it has the whole words and every check-in, and no line of the user's passes for an entry", () => {
  const long = 'and more '.repeat(30).trim()
  const commitment = lived(
    [
      ['2027-01-08T11:00Z', ['2027-01-08T10:00Z']],
      ['2027-01-08T11:10Z', 'Rang them\n\n- Done, 11:10'],
      ['2027-01-08T11:20Z', { type: 'not_yet', note: 'waiting' }],
      [
        '2027-01-08T11:30Z',
        { type: 'reschedule', dueAt: iso('2027-01-09T10:00Z'), via: 'ai_reply', note: 'tomorrow' },
      ],
    ],
    { title: 'Send it', rawText: `Send it\n${long}` },
  )
  expect(shared(commitment, '2027-01-08T12:00Z').slice(2)).toEqual([
    'Due Sat 9 Jan 2027, 10:00 · moved once',
    'First due Thu 7 Jan 2027, 10:00',
    'In my own words:',
    '  > Send it',
    `  > ${long}`,
    'As of Fri 8 Jan 2027, 12:00. Times are in Europe/London.',
    '',
    'Timeline',
    '- Next: check-in, Sat 9 Jan 2027, 10:00',
    'Fri 8 Jan 2027',
    '- Rescheduled, 11:30, Thu 7 Jan 2027, 10:00 → Sat 9 Jan 2027, 10:00, 2 days later, from your reply',
    '  Reply:',
    '  > tomorrow',
    '- Not yet, 11:20, Due date unchanged',
    '  Note:',
    '  > waiting',
    '- Note, 11:10',
    '  > Rang them',
    '  >',
    '  > - Done, 11:10',
    '- Check-in, 10:00',
    'Thu 7 Jan 2027',
    '- Check-in, 10:00',
    'Wed 6 Jan 2027',
    '- Created, 10:00, Due Thu 7 Jan 2027, 10:00',
  ])
})

test('a day with no time is shared with none', () => {
  const lines = shared(lived([['2027-01-13T10:20Z']], onDay('2027-01-13')), '2027-01-13T10:20Z')
  expect(lines).toEqual(
    expect.arrayContaining([
      'Needs you · Due today',
      'Due Wed 13 Jan 2027, any time',
      '- Next: reminder, Wed 13 Jan 2027, 17:00, It is due by the end of that day',
      '- Created, 10:00, Due Wed 13 Jan 2027',
    ]),
  )
})
