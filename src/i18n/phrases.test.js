import { DAY, HOUR, MINUTE } from '../domain/time'
import { iso, NOW } from '../testing/builders'
import { createFormat } from './format'
import { questionFor, spanOf, standingOf } from './phrases'

test.each([
  [20_000, 'less than a minute'],
  [90 * MINUTE, '90 minutes'],
  [HOUR, '1 hour'],
  [23.6 * HOUR, '1 day'],
  [90 * DAY, '3 months'],
  [730 * DAY, '2 years'],
])('%d ms is %s', (ms, words) => expect(spanOf(ms)).toBe(words))

test.each([
  ['2027-01-07T23:00Z', 'Due in 1 day'],
  ['2027-01-08T01:00Z', 'Due in 2 days'],
  ['2027-01-06T10:00Z', 'Due now'],
  ['2027-01-05T00:30Z', 'Overdue by 1 day'],
])('at 10:00 on 6 January, %s agrees with the calendar: %s', (dueAt, words) => {
  const format = createFormat({ now: NOW, zone: 'Europe/London', uses24h: true })
  expect(standingOf({ dueAt: iso(dueAt) }, format).text).toBe(words)
})

test('right-to-left words are set apart inside the question', () => {
  expect(questionFor('להתקשר')).toBe('Did you take care of “\u2068להתקשר\u2069”?')
})
