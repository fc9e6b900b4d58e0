import { NOW } from '../testing/builders'
import { createFormat } from './format'
import { dayOfMonthInWords, repeatInBrief, repeatInWords } from './repeatPhrases'

const format = createFormat({ now: NOW, zone: 'Europe/London', uses24h: true })
const weekly = (weekdays, more) => ({ unit: 'week', every: 1, weekdays, ...more })
const monthly = more => ({ unit: 'month', every: 1, start: '2027-01-22', ...more })

test.each([
  [{ unit: 'day', every: 1, time: '08:00' }, 'every day, 08:00', 'daily 08:00'],
  [{ unit: 'day', every: 3, count: 5 }, 'every 3 days, 5 times', 'every 3 days'],
  [weekly([5], { time: '16:00', zone: 'Europe/London' }), 'every Friday, 16:00', 'Fridays 16:00'],
  [weekly([1, 4]), 'every Monday and Thursday', 'Mon, Thu'],
  [weekly([1, 3, 5]), 'every Mon, Wed and Fri', 'Mon, Wed, Fri'],
  [weekly([1, 2, 3, 4, 5]), 'every weekday', 'weekdays'],
  [weekly([6, 7]), 'every Saturday and Sunday', 'weekends'],
  [weekly([1, 2, 4, 5, 6, 7]), 'every day but Wednesday', 'Mon, Tue, Thu, Fri, Sat, Sun'],
  [weekly([1, 2, 3, 4, 5, 6, 7]), 'every day', 'daily'],
  [weekly([2], { every: 2, until: '2027-03-02' }), 'every 2 weeks on Tuesday, until 2 Mar', 'every 2 weeks'],
  [monthly(), 'every month on the 22nd', 'monthly'],
  [monthly({ monthDay: -1, every: 3 }), 'every 3 months on the last day', 'every 3 months'],
  [monthly({ nth: 3, weekday: 2 }), 'every month on the third Tuesday', 'monthly'],
  [{ unit: 'year', every: 1, start: '2027-04-05' }, 'every year on 5 Apr', 'yearly'],
  [{ unit: 'year', every: 1, start: '2027-02-28', monthDay: 29 }, 'every year on 29 Feb', 'yearly'],
])('%j is "%s", or in brief "%s"', (pattern, long, brief) => {
  expect(repeatInWords(pattern, format)).toBe(long)
  expect(repeatInBrief(pattern, format)).toBe(brief)
})

test('a time follows the 12-hour clock, and names its place when the phone is elsewhere', () => {
  const pattern = weekly([5], { time: '16:00', zone: 'America/New_York' })
  const twelveHours = createFormat({ now: NOW, zone: 'Europe/London', uses24h: false })
  expect(repeatInWords(pattern, twelveHours)).toBe('every Friday, 4:00 PM New York time')
})

test('days of the month have their English endings', () => {
  const days = [1, 2, 3, 4, 11, 12, 13, 21, 31].map(monthDay => dayOfMonthInWords({ monthDay }))
  expect(days.join().replaceAll('the ', '')).toBe('1st,2nd,3rd,4th,11th,12th,13th,21st,31st')
})
