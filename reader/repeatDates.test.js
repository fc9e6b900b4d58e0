import assert from 'node:assert/strict'
import { test } from 'node:test'
import { countRoundsBefore, dateOfRound, firstMatchFrom, isWithinEnd } from './repeatDates.js'

const datesOf = (series, count) => Array.from({ length: count }, (_, index) => dateOfRound(series, index))

test('the 31st falls on the last day of a short month, and returns to the 31st', () => {
  const series = { unit: 'month', every: 1, monthDay: 31, start: '2027-01-31' }
  assert.deepEqual(datesOf(series, 4), ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'])
})

test('29 February falls on the 28th in other years', () => {
  const series = { unit: 'year', every: 1, start: '2028-02-29' }
  assert.deepEqual(datesOf(series, 5), ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'])
})

test('weeks are counted from the week of the first round', () => {
  const series = { unit: 'week', every: 2, weekdays: [1, 4], start: '2027-01-07' }
  assert.deepEqual(datesOf(series, 4), ['2027-01-07', '2027-01-18', '2027-01-21', '2027-02-01'])
})

test('the last Friday is found in months with four and with five', () => {
  const series = { unit: 'month', every: 1, nth: -1, weekday: 5, start: '2027-01-29' }
  assert.deepEqual(datesOf(series, 2), ['2027-01-29', '2027-02-26'])
})

test('a round on the given date is not counted as before it', () => {
  const series = { unit: 'month', every: 1, monthDay: 1, start: '2027-01-01' }
  assert.equal(countRoundsBefore(series, '2037-01-01'), 120)
  assert.equal(countRoundsBefore(series, '2037-01-02'), 121)
  assert.equal(countRoundsBefore(series, '2020-01-01'), 0)
})

test('an end date is itself included, and a count counts from the first round', () => {
  assert.equal(isWithinEnd({ until: '2027-03-01' }, 9, '2027-03-01'), true)
  assert.equal(isWithinEnd({ until: '2027-03-01' }, 9, '2027-03-02'), false)
  assert.equal(isWithinEnd({ count: 3 }, 2, '2027-03-01'), true)
  assert.equal(isWithinEnd({ count: 3 }, 3, '2027-03-01'), false)
})

test('the first match is today only if today matches', () => {
  assert.equal(firstMatchFrom({ unit: 'week', every: 1, weekdays: [3] }, '2027-01-06'), '2027-01-06')
  assert.equal(firstMatchFrom({ unit: 'week', every: 1, weekdays: [2] }, '2027-01-06'), '2027-01-12')
  assert.equal(firstMatchFrom({ unit: 'month', every: 3, nth: 1, weekday: 1 }, '2027-01-06'), '2027-02-01')
})
