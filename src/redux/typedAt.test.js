import { typedAtAfterEdit } from './typedAt'

const [YESTERDAY, NOW] = [1000, 2000]
const afterEdit = (before, after) => typedAtAfterEdit({ text: before, typedAt: YESTERDAY }, after, NOW)

test.each([
  ['Call mmu tomorrow 6pm', 'Call mum tomorrow 6pm'],
  ['Call mum tomorrow 6pm', 'Call mum Tomorrow 7pm'],
  ['Call mum tomorrow', "Call mum tomorrow about Friday's party"],
  ['Pay rnet in 3 days', 'Pay rent in 3 days'],
  ['Lunch with Sma on Thursday', 'Lunch with Sam on Thursday'],
  ['Send the draft next week', 'Send the drafts next week'],
])('"%s", changed to "%s", still counts from when it was first typed', (before, after) => {
  expect(afterEdit(before, after)).toBe(YESTERDAY)
})

test.each([
  ['Call mum', 'Call mum tomorrow'],
  ['Call mum', 'Call mum 6pm'],
  ['Call mum tomorrow about Friday', 'Call mum today about Friday'],
  ['Call mum on Friday', 'Call mum on Friday or tomorrow'],
  ['Pay rent in 3 days', 'Pay rent in 4 days'],
  ['Move the money', 'Move the money at 5'],
])('"%s", changed to "%s", counts from now', (before, after) => {
  expect(afterEdit(before, after)).toBe(NOW)
})
