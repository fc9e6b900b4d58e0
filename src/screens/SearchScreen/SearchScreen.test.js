import { screen } from '@testing-library/react-native'
import { commitmentCaptured } from '../../redux/CommitmentsSlice'
import { changeCommitment } from '../../redux/commitmentThunks'
import { aCommitment } from '../../testing/builders'
import { field, misses, openTab, sees, tap, type } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const FIELD = 'Search commitments'

async function withSarah() {
  const app = await openSignedIn()
  await app.has('Book the room')
  await app.dispatch(changeCommitment(app.latest().id, { type: 'cancel', note: 'Sarah booked it instead' }))
  await app.has('Send the invoice', '2027-01-15T10:00Z', { forWhom: 'Sàrah' })
  await app.has('Call mum')
  await app.has('told Sarah I’d send the proposal', undefined, { title: 'Send the proposal' })
  return app
}

test.each(['Active', 'Resolved'])('from %s it lists open ones first, and shows what matched', async tab => {
  await withSarah()
  await openTab(tab)
  await tap('Search')
  sees(/^Find a commitment/)
  await type(FIELD, 'sarah')
  expect(screen.getAllByText(/ · \d|^Send|^Book|^Call|“/).map(text => text.props.children)).toEqual([
    ...['Still open · 2', 'Send the proposal', 'Your words: “told Sarah I’d send the proposal”'],
    ...['Send the invoice', 'Resolved · 1', 'Book the room', 'Note: “Sarah booked it instead”'],
  ])
  await type(FIELD, 'sarah mum')
  sees('Nothing matches')
  await tap('Clear')
  expect(field(FIELD)).toHaveDisplayValue('')
  misses('Nothing matches')
})

test('a row leads to its check-in and back, where the results have followed the answer', async () => {
  const app = await withSarah()
  await app.skipTo('2027-01-07T10:05Z')
  await tap('Search')
  await type(FIELD, 'sarah')
  await tap(/^Send the proposal/)
  await tap('Done')
  sees('Still open · 1', 'Resolved · 2', 'Undo')
})

test("on Detail, the person's name lists that person alone, until other words are typed", async () => {
  await withSarah()
  await tap(/Send the invoice/)
  await tap(/^For Sàrah/)
  expect(field(FIELD)).toHaveDisplayValue('Sàrah')
  sees('Still open · 1')
  misses('Resolved · 1')
  await type(FIELD, 'invoice')
  await tap(/Send the invoice/)
  await tap(/^For Sàrah/)
  expect(field(FIELD)).toHaveDisplayValue('Sàrah')
})

test('more commitments than are prepared at once are all counted', async () => {
  const app = await openSignedIn()
  const done = {
    ...aCommitment(),
    state: 'done',
    resolvedAt: '2027-01-06T10:00:00.000Z',
    nextCheckinAt: null,
  }
  await app.dispatch(dispatch => {
    for (let count = 0; count < 600; count++) dispatch(commitmentCaptured({ ...done, id: `done-${count}` }))
  })
  await tap('Search')
  await type(FIELD, 'proposal')
  sees('Resolved · 600')
})
