import { aCommitment, iso, NOW } from '../../testing/builders'
import { quickOptions } from './quickOptions'
import { toMs } from '../time'

const dues = input => quickOptions({ now: NOW, zone: 'Europe/London', ...input }).map(option => option.due)
const times = input => dues(input).map(due => due.dueAt)

test('a new commitment is offered an hour from now, and 9:00 tomorrow and next week', () => {
  expect(times()).toEqual(['2027-01-06T11:00Z', '2027-01-07T09:00Z', '2027-01-13T09:00Z'].map(iso))
})

test('+1 h counts from the due time while that is ahead, and next week keeps its time of day', () => {
  const [hour, , nextWeek] = times({ from: { dueAt: iso('2027-01-08T17:30Z') } })
  expect([hour, nextWeek]).toEqual(['2027-01-08T18:30Z', '2027-01-13T17:30Z'].map(iso))
  expect(times({ from: { dueAt: iso('2027-01-01T17:30Z') } })[0]).toBe(iso('2027-01-06T11:00Z'))
})

test('tomorrow 9:00 is wall time across a clock change', () => {
  expect(times({ now: toMs('2027-03-27T20:00Z') })[1]).toBe(iso('2027-03-28T08:00Z'))
})

test('next week keeps a day a day, with its check-in in the morning, and +1 h is left out while the day lasts', () => {
  const from = { dueAt: iso('2027-01-06T17:00Z'), dueDay: '2027-01-06' }
  expect(quickOptions({ now: NOW, zone: 'Europe/London', from }).map(option => option.due)).toEqual([
    { dueAt: iso('2027-01-07T09:00Z'), dueDay: null },
    { dueAt: iso('2027-01-13T09:00Z'), dueDay: '2027-01-13' },
  ])
})

test('+1 h comes back once a day with no time is over', () => {
  expect(times({ from: { dueAt: iso('2027-01-05T09:00Z'), dueDay: '2027-01-05' } })[0]).toBe(
    iso('2027-01-06T11:00Z'),
  )
})

test('a round is offered nothing that reaches the next round', () => {
  const daily = aCommitment({ dueAt: '2027-01-06T12:00Z', repeat: { unit: 'day', every: 1 } })
  expect(times({ from: daily })).toEqual(['2027-01-06T13:00Z', '2027-01-07T09:00Z'].map(iso))
})
