import assert from 'node:assert/strict'
import { it } from 'node:test'
import { all, parse, table } from '../testing.js'

// Today is Wednesday 10 March 2027, at 11:20.
const days = (every, end) => ({ unit: 'day', every, ...end })
const weeks = (every, weekdays, end) => ({ unit: 'week', every, weekdays, ...end })
const months = (every, day) => ({ unit: 'month', every, ...day })
const YEARLY = { unit: 'year', every: 1 }

function firstAndPattern(words) {
  const { title, due, dueDay, repeat } = parse(`oil the gate ${words}`)
  assert.equal(title, 'Oil the gate')
  return [dueDay ?? due, repeat]
}

table('daily patterns', firstAndPattern, {
  daily: ['2027-03-10', days(1)],
  'every day at 8': ['2027-03-11 08:00', days(1)],
  'every morning': ['2027-03-11 09:00', days(1)],
  'nightly at 11': ['2027-03-10 23:00', days(1)],
  'every day at midnight': ['2027-03-11 00:00', days(1)],
  'every lunchtime': ['2027-03-10 12:00', days(1)],
  'every noon': ['2027-03-10 12:00', days(1)],
  ...all(['2027-03-10 19:00', days(1)], ['daily evening', 'every day evening']),
  'on alternate days': ['2027-03-10', days(2)],
  'once every ten days': ['2027-03-10', days(10)],
})

table('weekly patterns', firstAndPattern, {
  ...all(
    ['2027-03-14', weeks(1, [7])],
    [
      'every Sunday',
      'on Sundays',
      'weekly on Sunday',
      'Sunday, each week',
      'on a Sunday each week',
      'ever Sunday',
    ],
  ),
  'every Wednesday': ['2027-03-10', weeks(1, [3])],
  'every Wednesday at 9am': ['2027-03-17 09:00', weeks(1, [3])],
  'every Friday at midnight': ['2027-03-12 23:59', weeks(1, [5])],
  'Mon/Wed/Fri 6am': ['2027-03-12 06:00', weeks(1, [1, 3, 5])],
  'Thursdays 4.30': ['2027-03-11 16:30', weeks(1, [4])],
  'weekdays 3.15': ['2027-03-10 15:15', weeks(1, [1, 2, 3, 4, 5])],
  'Mon-Thu 7pm': ['2027-03-10 19:00', weeks(1, [1, 2, 3, 4])],
  'weekday evenings': ['2027-03-10 19:00', weeks(1, [1, 2, 3, 4, 5])],
  'on the weekends at 10': ['2027-03-13 10:00', weeks(1, [6, 7])],
  'every day but Wednesday': ['2027-03-11', weeks(1, [1, 2, 4, 5, 6, 7])],
  'twice a week, Mondays and Thursdays': ['2027-03-11', weeks(1, [1, 4])],
  ...all(
    ['2027-03-12', weeks(2, [5])],
    ['every other Friday', 'every second Friday', 'fortnightly from Friday'],
  ),
})

table('monthly and yearly patterns', firstAndPattern, {
  ...all(
    ['2027-04-02', months(1, { monthDay: 2 })],
    [
      'monthly on the 2nd',
      'on the second of each month',
      '2nd monthly',
      '2nd each month',
      'every mo on the 2nd',
    ],
  ),
  ...all(['2027-03-31', months(1, { monthDay: -1 })], ['every month end', 'on the last day of every month']),
  'on the 31st of every month starting in April': ['2027-04-30', months(1, { monthDay: 31 })],
  'every third Tuesday': ['2027-03-16', months(1, { nth: 3, weekday: 2 })],
  'monthly on the last Friday': ['2027-03-26', months(1, { nth: -1, weekday: 5 })],
  'at the start of every quarter': ['2027-04-01', months(3, { monthDay: 1 })],
  'every 6 months': ['2027-03-10', months(6, { monthDay: 10 })],
  'annually on 3 March': ['2028-03-03', YEARLY],
  'every Christmas Eve': ['2027-12-24', YEARLY],
})

it('starts a yearly 29 February on the 28th of a year that lacks it', () => {
  const { dueDay, repeat } = parse('oil the gate every 29 February', { now: '2029-01-10 09:00' })
  assert.deepEqual([dueDay, repeat], ['2029-02-28', { ...YEARLY, monthDay: 29 }])
})

table('starts and ends', firstAndPattern, {
  'every 6 months, next due 1 May': ['2027-05-01', months(6, { monthDay: 1 })],
  'every Monday starting in May': ['2027-05-03', weeks(1, [1])],
  'every other Tuesday 9am until June': ['2027-03-16 09:00', weeks(2, [2], { until: '2027-06-30' })],
  'every weekday at 7am until Friday': [
    '2027-03-11 07:00',
    weeks(1, [1, 2, 3, 4, 5], { until: '2027-03-12' }),
  ],
  'every evening from Friday to Monday': ['2027-03-12 19:00', days(1, { until: '2027-03-15' })],
  'every day next week': ['2027-03-15', days(1, { until: '2027-03-21' })],
  'daily for the rest of the month': ['2027-03-10', days(1, { until: '2027-03-31' })],
  'daily for two weeks from Monday': ['2027-03-15', days(1, { count: 14 })],
  'Mondays and Thursdays for 3 weeks': ['2027-03-11', weeks(1, [1, 4], { count: 6 })],
  'for the next 4 Sundays': ['2027-03-14', weeks(1, [7], { count: 4 })],
})

table('a repeat anywhere in the sentence', text => [parse(text).title, parse(text).repeat], {
  'on Fridays oil the gate': ['Oil the gate', weeks(1, [5])],
  'every Christmas Eve call Noor': ['Call Noor', YEARLY],
  'log in every day': ['Log in', days(1)],
  'set a weekly reminder to oil the gate on Sunday': ['Oil the gate', weeks(1, [7])],
  'fortnightly review on Thursdays': ['Fortnightly review', weeks(2, [4])],
  'send the monthly figures every Friday': ['Send the monthly figures', weeks(1, [5])],
})

function withoutPattern(text) {
  const { title, dueAt, repeats, repeat } = parse(text)
  return { keepsItsWords: title === text, dueAt, repeats, repeat }
}

table(
  'words that fit no pattern, or an impossible one, get no other in its place',
  words => withoutPattern(`Oil the gate ${words}`),
  all({ keepsItsWords: true, dueAt: null, repeats: true, repeat: null }, [
    'twice a day',
    '3 times a week',
    'every 4 hours',
    'every few days',
    'every 0 days',
    'bimonthly',
    'every day at 8am and 8pm',
    'every morning and evening',
    'on the 1st and 15th of each month',
    'every 2nd and 4th Friday',
    'every fifth Sunday',
    'every Monday or Friday',
    'every other weekday',
    'every month on payday',
    'every day except public holidays',
    'every Monday until Friday 12 March',
    'every Monday starting 1 March',
  ]),
)

table(
  'a repeat with no pattern keeps a first date that is clear',
  words => {
    const { due, repeats, repeat } = parse(`oil the gate ${words}`)
    return [due, repeats, repeat]
  },
  {
    'Monday and Thursday at 7pm': ['2027-03-11 19:00', true, null],
    'twice a week starting Monday': ['2027-03-15 09:00', true, null],
    'tomorrow, then every Monday': ['2027-03-11 09:00', true, null],
    'every Easter': ['2027-03-28 09:00', true, null],
    // That is Tuesday in London, and the pattern would say Monday.
    'every Monday at 9pm PST': [null, true, null],
  },
)

table(
  'words that only look like a repeat',
  text => [parse(text).dueDay, parse(text).repeats],
  all(
    ['2027-03-12', false],
    [
      'write the weekly report by Friday',
      'monthly review Friday',
      'oil every hinge on Friday',
      'buy everyday shoes on Friday',
      'switch the bill to monthly on Friday',
      'cancel the twice weekly box by Friday',
      'ask Noor on Friday about swimming every Monday',
      'fetch the cake Friday, closed Sundays',
    ],
  ),
)

table('an amount for each day or week', text => parse(text).repeat, {
  'learn 5 words a day': days(1),
  'save £15 per week': weeks(1, [3]),
  ...all(null, ['cut the rent to £900 a month', 'save £15 a week by changing supplier']),
})

table(
  'words that give no pattern, though they come close',
  text => parse(text).repeat,
  all(null, [
    'oil the gate monthly on a Sunday',
    'oil the gate this very Sunday',
    'host our first ever Sunday quiz',
    "tell Noor we can't do Fridays",
  ]),
)

table('a repeat that the task is about gives it no time', text => [parse(text).title, parse(text).dueDay], {
  'mend the pump that runs every night by Friday': ['Mend the pump that runs every night', '2027-03-12'],
  'mute the alarm that rings every morning tomorrow': [
    'Mute the alarm that rings every morning',
    '2027-03-11',
  ],
  'hire a tutor who comes every week by Friday': ['Hire a tutor who comes every week', '2027-03-12'],
})
