import { DAY, HOUR, MINUTE } from '../domain/time'
import { iso, NOW } from '../testing/builders'
import { createFormat } from './format'
import { leadOf, questionFor, standingOf } from './phrases'

const format = createFormat({ now: NOW, zone: 'Europe/London', uses24h: true })

test.each([
  [20_000, 'less than a minute'],
  [90 * MINUTE, '90 minutes'],
  [HOUR, '1 hour'],
  [23.6 * HOUR, '24 hours'],
  [35 * HOUR, '1 day'],
  [39 * HOUR, '2 days'],
  [90 * DAY, '90 days'],
])('%d ms after 10:00 is %s', (ms, words) => expect(format.between(NOW, NOW + ms).span).toBe(words))

test.each([
  ['2027-01-05', 'Overdue by 1 day', true],
  ['2027-01-06', 'Due today', false],
  ['2027-01-07', 'Due in 1 day', false],
])('at 10:00 on 6 January, the day %s is %s', (dueDay, text, isOverdue) => {
  expect(standingOf({ dueAt: iso(`${dueDay}T09:00Z`), dueDay }, format)).toEqual({ text, isOverdue })
})

test.each([
  ['2027-01-07T23:00Z', 'Due in 1 day'],
  ['2027-01-08T01:00Z', 'Due in 2 days'],
  ['2027-01-06T10:00Z', 'Due now'],
  ['2027-01-05T00:30Z', 'Overdue by 1 day'],
])('at 10:00 on 6 January, %s agrees with the calendar: %s', (dueAt, words) => {
  expect(standingOf({ dueAt: iso(dueAt) }, format).text).toBe(words)
})

test('right-to-left words are set apart inside the question', () => {
  expect(questionFor('להתקשר')).toBe('Did you take care of “\u2068להתקשר\u2069”?')
})

test.each([
  [0, 'at the due time', 'that morning'],
  [90, '90 minutes before', 'that morning'],
  [180, '3 hours before', 'that morning'],
  [1440, '1 day before', 'the day before'],
  [2160, '36 hours before', 'the day before'],
  [2880, '2 days before', '2 days before'],
  [10080, '7 days before', '7 days before'],
])('a lead of %d minutes is "%s", and on a day with no time "%s"', (minutes, timed, wholeDay) => {
  expect(leadOf(minutes)).toBe(timed)
  expect(leadOf(minutes, { dueDay: '2027-01-20' })).toBe(wholeDay)
})
