import { trustedReading } from './aiReading'

const PARSE = { title: 'Send the report', dueAt: '2027-01-08T16:00:00Z', confidence: 0.9 }
const WEEKLY = { unit: 'week', every: 1, weekdays: [5] }

test.each([
  ['a pattern and a lead are taken', { repeat: WEEKLY, leadMin: 2880 }, { repeat: WEEKLY, leadMin: 2880 }],
  ['an earlier server gives neither', { repeats: true }, { repeats: true, repeat: null, leadMin: null }],
  ['an impossible pattern is left out', { repeat: { ...WEEKLY, every: 0 } }, { repeat: null }],
  ['a lead of over 7 days becomes 7 days', { leadMin: 20_160 }, { leadMin: 10_080 }],
])('%s', (name, answer, reading) => {
  expect(trustedReading({ ...PARSE, ...answer })).toMatchObject(reading)
})
