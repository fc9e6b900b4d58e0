import { advance } from '../../domain/commitment/lifecycle'
import { repeatOf } from '../../domain/commitment/repeat'
import { dueOf } from '../../domain/commitment/due'
import { createFormat } from '../../i18n/format'
import { aCommitment, contextAt, iso, NOW } from '../../testing/builders'
import { describeRepeat } from './describeRepeat'

const format = createFormat({ now: NOW, zone: 'Europe/London', uses24h: true })
const FRIDAY = { dueAt: iso('2027-01-08T16:00Z'), dueDay: null }
const WEEKLY = { unit: 'week', every: 1, weekdays: [5] }
const describeForm = (fields, options) =>
  describeRepeat({ due: FRIDAY, leadMin: 0, repeat: WEEKLY, ...fields }, { format, ...options })

test('it says the pattern and its next three dates', () => {
  expect(describeForm()).toMatchObject({
    words: 'every Friday, 16:00',
    brief: 'Fridays',
    dates: 'Next: Fri 8 Jan, Fri 15 Jan, Fri 22 Jan',
    note: false,
    problem: null,
  })
})

test('a due that the pattern does not have is said to give way to the first match', () => {
  expect(describeForm({ repeat: { unit: 'month', every: 1, monthDay: 31 } })).toMatchObject({
    dates: 'Next: Sun 31 Jan, Sun 28 Feb, Wed 31 Mar',
    note: 'Fri 8 Jan is not one of its dates, so it starts on Sun 31 Jan',
    firstDue: { dueAt: iso('2027-01-31T16:00Z') },
  })
})

test.each([
  [{ repeat: { ...WEEKLY, every: 0 } }, /whole number from 1 to 999/],
  [{ repeat: { ...WEEKLY, weekdays: [] } }, /at least one day/],
  [{ repeat: { unit: 'month', every: 1, monthDay: 32 } }, /from 1 to 31/],
  [{ repeat: { ...WEEKLY, count: 0 } }, /number of times/],
  [{ repeat: { ...WEEKLY, until: '' } }, /Pick the last day/],
  [{ repeat: { ...WEEKLY, until: '2027-01-07' } }, /end before its first round/],
  [{ repeat: { ...WEEKLY, weekdays: [3, 5] }, leadMin: 2880 }, /“2 days before” is too early.* 2 days apart/],
])('%j is refused with its cause', (fields, message) => {
  expect(describeForm(fields).problem).toMatch(message)
})

test('before a due is picked it has words but no dates', () => {
  const { words, dates } = describeForm({ due: null, repeat: { unit: 'year', every: 1 } })
  expect([words, dates]).toEqual(['every year on the due date', undefined])
})

test("in Edit, one round that was moved does not lend its time to the pattern's words", () => {
  const series = aCommitment({ ...FRIDAY, repeat: WEEKLY })
  const move = { type: 'reschedule', round: series.round, dueAt: iso('2027-01-09T11:00Z') }
  const commitment = advance(series, move, contextAt('2027-01-06T10:00Z'))
  expect(
    describeForm({ due: dueOf(commitment), repeat: repeatOf(commitment) }, { commitment }),
  ).toMatchObject({
    words: 'every Friday, 16:00',
    dates: 'Next: Sat 9 Jan, Fri 15 Jan, Fri 22 Jan',
  })
})

test('a round that is overdue is not among the next dates', () => {
  const later = createFormat({ now: Date.parse('2027-01-11T10:00Z'), zone: 'Europe/London', uses24h: true })
  const commitment = aCommitment({ ...FRIDAY, repeat: WEEKLY })
  expect(describeForm({}, { commitment, format: later }).dates).toBe('Next: Fri 15 Jan, Fri 22 Jan')
})
