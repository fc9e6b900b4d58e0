import { iso, NOW } from '../testing/builders'
import { quickOptions } from './quickOptions'
import { toMs } from './time'

const times = input => quickOptions({ now: NOW, zone: 'Europe/London', ...input }).map(option => option.dueAt)

test('a new commitment is offered an hour from now, and 9:00 tomorrow and next week', () => {
  expect(times()).toEqual(['2027-01-06T11:00Z', '2027-01-07T09:00Z', '2027-01-13T09:00Z'].map(iso))
})

test('+1 h counts from the due time while that is ahead, and next week keeps its time of day', () => {
  const [hour, , nextWeek] = times({ dueAt: iso('2027-01-08T17:30Z') })
  expect([hour, nextWeek]).toEqual(['2027-01-08T18:30Z', '2027-01-13T17:30Z'].map(iso))
  expect(times({ dueAt: iso('2027-01-01T17:30Z') })[0]).toBe(iso('2027-01-06T11:00Z'))
})

test('tomorrow 9:00 is wall time across a clock change', () => {
  expect(times({ now: toMs('2027-03-27T20:00Z') })[1]).toBe(iso('2027-03-28T08:00Z'))
})
