import { screen } from '@testing-library/react-native'
import { commitmentCaptured } from '../../redux/CommitmentsSlice'
import { changeCommitment } from '../../redux/commitmentThunks'
import { unlockPro } from '../../redux/EntitlementSlice'
import { aCommitment } from '../../testing/builders'
import { confirm, control, doubleTap, misses, sees, tap } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const shown = pattern => screen.getAllByText(pattern).map(text => text.props.children)
const states = app => app.commitments().map(({ state, snoozeCount }) => [state, snoozeCount])

async function withTwoAsking() {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  await app.has('Call mum', '2027-01-07T12:00Z', { leadMin: 120 })
  await app.skipTo('2027-01-07T10:05Z')
  return app
}

test('rows stand under their headings by due time, "Needs you" first, each with one chip', async () => {
  const app = await openSignedIn()
  await app.has('Row 5', '2027-01-09T10:00Z')
  await app.has('Row 4', '2027-01-06T21:00Z')
  await app.has('Row 2', '2027-01-07T12:00Z', { leadMin: 1440 })
  await app.has('Row 1', '2027-01-06T12:00Z')
  await app.has('Row 3', '2027-01-06T11:00Z')
  await app.skipTo('2027-01-06T13:00Z')
  await app.dispatch(changeCommitment(app.latest().id, { type: 'not_yet' }))
  expect(shown(/^(Row \d|Needs you.*|Overdue.*|Due .*|Today|Next 7 days)$/)).toEqual([
    ...['Needs you · 2', 'Row 1', 'Overdue by 1 hour', 'Row 2', 'Due in 23 hours'],
    ...['Overdue', 'Row 3', 'Overdue by 2 hours'],
    ...['Today', 'Row 4', 'Due in 8 hours'],
    ...['Next 7 days', 'Row 5', 'Due in 3 days'],
  ])
  sees('Asks tomorrow, 13:00', '21:00')
  expect(screen.getAllByRole('button', { name: 'Done' })).toHaveLength(2)
  expect(screen.queryByRole('button', { name: 'Needs you' })).toBeNull()
})

test.each([
  ['Done', ['done', 0]],
  ['Not yet', ['active', 1]],
])('%s on a row takes one tap, lowers the count on the tab, and has Undo', async (answer, result) => {
  const app = await withTwoAsking()
  const before = app.commitments()
  screen.getByLabelText('2 active commitments need you')
  await confirm(answer)
  expect(states(app)).toEqual([['needs_checkin', 0], result])
  screen.getByLabelText('1 active commitment needs you')
  await tap('Undo')
  expect(app.commitments()).toEqual(before)
  await confirm(answer)
  await confirm(answer)
  expect(screen.queryByLabelText(/active commitment/)).toBeNull()
  misses(/^Needs you/)
})

test.each(['Done', 'Not yet'])(
  'a double tap on %s never answers the row that takes its place',
  async answer => {
    const app = await openSignedIn()
    await app.has('Send the proposal', '2027-01-06T10:01Z')
    await app.has('Call mum', '2027-01-06T10:02Z')
    await app.skipTo('2027-01-06T10:05Z')
    await doubleTap(answer, { then: () => control(answer) })
    expect(states(app)[1]).toEqual(['needs_checkin', 0])
    sees('Needs you · 1')
  },
)

test('a fourth Not yet on a row says that it needs Pro and opens the Paywall, and the row itself opens Check-in', async () => {
  const app = await openSignedIn()
  await app.dispatch(commitmentCaptured({ ...aCommitment(), snoozeCount: 3 }))
  await app.skipTo('2027-01-07T10:05Z')
  sees('Needs Pro')
  await tap(/^Not yet/)
  sees('Buy')
  expect(states(app)).toEqual([['needs_checkin', 3]])
  await tap('Back')
  await tap(/Send the proposal/)
  sees('Did you send the proposal?')
})

test('over the free limit, the banner says why', async () => {
  const OVER = 'All 6 commitments are still watched. The free plan has room for 5.'
  const app = await openSignedIn()
  await app.hasFive()
  await app.dispatch(commitmentCaptured(aCommitment()))
  sees(OVER)
  await app.dispatch(unlockPro('buy'))
  misses(/free/)
  app.billingMode = 'fail'
  await app.skipTo('2027-01-14T10:00Z')
  sees(`Pro couldn't be confirmed. ${OVER}`)
  await app.skipTo('2028-01-07T10:00Z')
  sees(`Pro has ended. ${OVER}`)
  app.billingMode = 'refuse'
  await app.restart()
  sees(`Pro has ended. ${OVER}`)
})
