import { iso, NOW } from '../../testing/builders'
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

test('next week keeps a day a day, with its check-in in the morning, and the others give it a time', () => {
  const from = { dueAt: iso('2027-01-06T17:00Z'), dueDay: '2027-01-06' }
  expect(quickOptions({ now: NOW, zone: 'Europe/London', from }).map(option => option.due)).toEqual([
    { dueAt: iso('2027-01-06T18:00Z'), dueDay: null },
    { dueAt: iso('2027-01-07T09:00Z'), dueDay: null },
    { dueAt: iso('2027-01-13T09:00Z'), dueDay: '2027-01-13' },
  ])
})
