import { timelineRows } from '../../../domain/history/timeline'
import { aCommitment, contextAt, iso, NOW } from '../../../testing/builders'
import { lived, NIGHT, onDay, read } from '../../../testing/stories'

test("the app's eight kinds have words of their own, newest first under their days", () => {
  const commitment = lived([
    ['2027-01-07T10:06Z', { type: 'not_yet' }],
    [
      '2027-01-07T17:00Z',
      { type: 'reschedule', dueAt: iso('2027-01-11T10:00Z'), via: 'ai_reply', note: 'push to monday' },
    ],
    [
      '2027-01-08T08:00Z',
      { type: 'edit', title: 'Send it', forWhom: 'Priya', leadMin: 60, dueAt: iso('2027-01-10T10:00Z') },
    ],
    ['2027-01-10T07:00Z', { type: 'done' }],
    ['2027-01-12T09:00Z', { type: 'reopen' }],
    ['2027-01-12T09:30Z', { type: 'cancel' }],
  ])
  expect(read(commitment, '2027-01-13T12:00Z')).toEqual([
    '# Yesterday',
    'Cancelled, 09:30, 30 minutes before it was due, The first deadline had passed 5 days earlier',
    'Reopened, 09:00, Sun 10 Jan, 10:00 → Tue 12 Jan, 10:00, 2 days later, moved by reopening, as it had passed',
    '# Sun 10 Jan',
    'Done, 07:00, 3 hours early, The first deadline had passed 3 days earlier',
    '# Fri 8 Jan',
    'Edited, 08:00, Title: Send the proposal → Send it, Who for: Nobody → Priya, ' +
      'Due: Mon 11 Jan, 10:00 → Sun 10 Jan, 10:00, 1 day earlier, Check-in: At the due time → 1 hour before',
    '# Thu 7 Jan',
    'Rescheduled, 17:00, Thu 7 Jan, 10:00 → Mon 11 Jan, 10:00, 4 days later, from your reply, “push to monday”',
    'Not yet, 10:06, Due date unchanged',
    'Check-in, 10:00',
    '# Wed 6 Jan',
    'Created, 10:00, Due Thu 7 Jan, 10:00',
  ])
})

describe('the next row', () => {
  const next = (...args) => read(...args)[0]

  test('gives no reason where it is obvious', () => {
    expect(next(aCommitment(), NOW)).toBe('Next: check-in, Tomorrow 10:00')
  })

  test('names the lead, quiet hours and notifications being off', () => {
    expect(next(aCommitment({ leadMin: 60 }), NOW)).toBe(
      'Next: check-in, Tomorrow 09:00, 1 hour before it is due',
    )
    expect(next(aCommitment({ leadMin: 1440 }), NOW)).toContain('the lead time had already passed')
    expect(next(aCommitment({ dueAt: '2027-01-06T23:30Z' }), NOW, { settings: NIGHT })).toBe(
      'Next: check-in, Tomorrow 07:00, Held from 23:30 by quiet hours, so it comes after the due time',
    )
    expect(next(aCommitment({ dueAt: '2027-01-06T23:30Z' }), NOW, { settings: NIGHT, notifies: false })).toBe(
      'Next: check-in, Today 23:30, In the app only, because notifications are off',
    )
  })

  test('names a reminder', () => {
    const postponed = lived([['2027-01-07T14:01Z', { type: 'not_yet' }]], {
      dueAt: '2027-01-07T17:00Z',
      leadMin: 180,
    })
    expect(next(postponed, '2027-01-07T14:01Z')).toBe('Next: reminder, Today 17:00, It is due then')
    expect(next(lived([['2027-01-13T10:20Z']], onDay('2027-01-13')), '2027-01-13T10:20Z')).toBe(
      'Next: reminder, Today 17:00, It is due by the end of today',
    )
  })

  test('measures a held lead from when it comes', () => {
    expect(next(aCommitment({ dueAt: '2027-01-07T09:00Z', leadMin: 180 }), NOW, { settings: NIGHT })).toBe(
      'Next: check-in, Tomorrow 07:00, 2 hours before it is due, held from 06:00 by quiet hours',
    )
  })

  test('says why it asks again, and promises nothing that will not come', () => {
    const time = '2027-01-07T11:00Z'
    expect(next(lived([[time]]), time)).toBe(
      'Next: asking again, Tomorrow 10:00, The last check-in has no answer',
    )
    expect(next(lived([[time, { type: 'not_yet' }]]), time)).toBe(
      'Next: asking again, Tomorrow 11:00, You said not yet',
    )
    expect(next(lived([[time]]), time, { notifies: false })).toBe(
      'Next: your answer, In the app only, because notifications are off',
    )
  })
})

describe('a run of check-ins', () => {
  const time = '2027-01-09T12:00Z'
  const ignored = [time, ['2027-01-08T10:00Z', '2027-01-09T10:00Z']]

  test('folds into one row that opens in place', () => {
    const commitment = lived([ignored])
    const run = '3 check-ins, no answer yet, 10:00, Since Thu 7 Jan'
    expect(read(commitment, time).slice(1, 4)).toEqual(['# Today', run, '# Wed 6 Jan'])
    const isUnfolded = key => key === timelineRows(commitment, contextAt(time))[2].key
    expect(read(commitment, time, { isUnfolded }).slice(2, 8)).toEqual([
      run,
      'Check-in, 10:00',
      '# Yesterday',
      'Check-in, 10:00',
      '# Thu 7 Jan',
      'Check-in, 10:00',
    ])
  })

  test('is answered by Done but not by a new title', () => {
    expect(read(lived([ignored, [time, { type: 'done' }]]), time).join()).toContain(
      '3 check-ins, 10:00, Since',
    )
    expect(read(lived([ignored, [time, { type: 'edit', title: 'New' }]]), time).join()).toContain(
      'no answer yet',
    )
  })
})

test('a held check-in says so', () => {
  const time = '2027-01-07T08:00Z'
  expect(read(lived([[time]], { dueAt: '2027-01-06T23:30Z' }, NIGHT), time)).toContain(
    'Check-in, 23:30, Notification held by quiet hours',
  )
})

test('events keep their order after the clock was set back', () => {
  const commitment = lived([
    ['2027-01-06T12:00Z', { type: 'done' }],
    ['2027-01-05T12:00Z', { type: 'reopen' }],
  ])
  const titles = read(commitment, '2027-01-05T12:00Z').map(row => row.split(',')[0])
  expect(titles).toEqual(['Next: check-in', '# Today', 'Reopened', '# Tomorrow', 'Done', 'Created'])
})

test('days and times follow the zone, and a move across a clock change keeps its size', () => {
  const moved = lived([['2027-03-27T23:30Z', { type: 'reschedule', dueAt: iso('2027-03-29T09:00Z') }]], {
    dueAt: '2027-03-27T23:45Z',
  })
  const time = '2027-03-28T23:30Z'
  expect(read(moved, time).slice(1, 3)).toEqual([
    '# Sat 27 Mar',
    'Rescheduled, 23:30, Sat 27 Mar, 23:45 → Mon 29 Mar, 10:00, 2 days later, picked by hand',
  ])
  expect(read(moved, time, { settings: { timezone: 'Asia/Tokyo' } })[1]).toBe('# Yesterday')
})

describe('Not yet', () => {
  const postponed = time => [time, { type: 'not_yet', via: 'notification' }]

  test('says where it came from, and leaves the next check-in to the row above', () => {
    const rows = read(lived([postponed('2027-01-07T10:06Z')]), '2027-01-07T11:00Z')
    expect(rows[0]).toBe('Next: asking again, Tomorrow 10:06, You said not yet')
    expect(rows).toContain('Not yet, 10:06, From the notification, due date unchanged')
  })

  test.each([
    ['as set', {}, 'tomorrow, 23:10'],
    ['under quiet hours switched on since', NIGHT, 'Fri 8 Jan, 07:00'],
  ])('says when it asks again where reminders come first: %s', (name, settings, when) => {
    const rows = read(lived([postponed('2027-01-06T23:10Z')], { leadMin: 60 }), '2027-01-06T23:20Z', {
      settings,
    })
    expect(rows[0]).toMatch(/^Next: reminder/)
    expect(rows).toContain(`Not yet, 23:10, From the notification, asking again ${when}, due date unchanged`)
  })

  test('with a chosen time says when it asks, and that the deadline stayed', () => {
    const rows = read(
      lived([['2027-01-07T10:06Z', { type: 'not_yet', askAt: iso('2027-01-07T19:00Z') }]]),
      '2027-01-07T11:00Z',
    )
    expect(rows[0]).toBe('Next: asking again, Today 19:00, You said not yet')
    expect(rows[2]).toBe('Not yet, 10:06, Put off until today, 19:00, due date unchanged')
  })

  test.each([['done'], ['not_yet']])('promises nothing once %s has followed', type => {
    const steps = [postponed('2027-01-06T11:00Z'), ['2027-01-06T12:00Z', { type }]]
    expect(read(lived(steps), '2027-01-06T12:00Z')).toContain(
      'Not yet, 11:00, From the notification, due date unchanged',
    )
  })
})

test('a check-in that a clock set back has put in the future is not shown', () => {
  const ahead = lived([['2027-02-06T10:00Z', ['2027-01-08T10:00Z', '2027-01-09T10:00Z']], [NOW]])
  expect(read(ahead, NOW)).toEqual(read(aCommitment(), NOW))
})

test('a day with no time is shown with none, and a change of kind says so', () => {
  const commitment = lived(
    [
      ['2027-01-07T08:00Z', { type: 'reschedule', ...onDay('2027-01-15') }],
      ['2027-01-07T08:10Z', { type: 'edit', dueAt: iso('2027-01-15T17:00Z'), dueDay: null, leadMin: 60 }],
    ],
    onDay('2027-01-13'),
  )
  expect(read(commitment, '2027-01-07T09:00Z').slice(2)).toEqual([
    'Edited, 08:10, Due: Fri 15 Jan, any time → Fri 15 Jan, 17:00, the same day, Check-in: That morning → 1 hour before',
    'Rescheduled, 08:00, Wed 13 Jan, any time → Fri 15 Jan, any time, 2 days later, picked by hand',
    '# Yesterday',
    'Created, 10:00, Due Wed 13 Jan',
  ])
})

test('what release 1.0.0 logged over hidden seconds is no move', () => {
  const commitment = aCommitment()
  const changes = { dueAt: { from: iso('2027-01-07T10:00:37Z'), to: commitment.dueAt } }
  const logged = kind => ({
    id: kind,
    kind,
    at: iso('2027-01-06T11:00Z'),
    via: 'button',
    note: null,
    changes,
  })
  const events = [...commitment.events, logged('rescheduled'), logged('edited')]
  expect(read({ ...commitment, events }, '2027-01-06T12:00Z').slice(2)).toEqual([
    'Due date kept, 11:00, Still due tomorrow, 10:00',
    'Created, 10:00, Due tomorrow, 10:00',
  ])
})
