import { firstMatchFrom } from 'commitment-reader/repeatDates'
import { flawIn } from './repeat'
import { dayOfMonthKindOf, endKindOf, withDayOfMonthKind, withEndKind, withUnit } from './repeatForm'

const JANUARY = Array.from({ length: 31 }, (_, index) => `2027-01-${String(index + 1).padStart(2, '0')}`)

test('whatever is chosen first, the due that was picked stays the first round', () => {
  for (const date of JANUARY) {
    const repeats = ['day', 'week', 'month', 'year'].map(unit => withUnit(null, unit, date))
    repeats.push(withDayOfMonthKind(withUnit(null, 'month', date), 'weekday', date))
    for (const repeat of repeats) {
      expect(flawIn(repeat)).toBeNull()
      expect(firstMatchFrom(repeat, date)).toBe(date)
    }
  }
})

test('another unit keeps the end, and drops the interval and the days of the old one', () => {
  const weekly = { unit: 'week', every: 2, weekdays: [1, 4], count: 6 }
  expect(withUnit(weekly, 'month', '2027-01-22')).toEqual({ unit: 'month', every: 1, monthDay: 22, count: 6 })
})

test('each kind of day and of end replaces the one before', () => {
  let repeat = withUnit(null, 'month', '2027-01-22')
  for (const kind of ['weekday', 'lastDay', 'date']) {
    repeat = withDayOfMonthKind(repeat, kind, '2027-01-22')
    expect(dayOfMonthKindOf(repeat)).toBe(kind)
  }
  for (const kind of ['until', 'count', 'never']) {
    repeat = withEndKind(repeat, kind, '2027-01-22')
    expect(endKindOf(repeat)).toBe(kind)
  }
  expect(repeat).toEqual({ unit: 'month', every: 1, monthDay: 22 })
})
