import { screen } from '@testing-library/react-native'
import { commitmentDeleted } from '../redux/CommitmentsSlice'
import { openDetail } from '../testing/openDetail'
import { doubleTap, field, misses, sees, tap, type } from '../testing/person'

async function addNote(text) {
  await tap('Add a note')
  await type('Note', text)
  await doubleTap('Save')
}

test.each([['active'], ['needs_checkin'], ['done']])(
  'a note on one that is %s changes nothing else',
  async state => {
    const app = await openDetail()
    if (state !== 'active') await app.skipTo('2027-01-07T10:05Z')
    if (state === 'done') await tap('Done')
    const { events, updatedAt, ...fields } = app.latest()
    const pending = app.phone.pending()
    await addNote('Rang accounts, waiting')
    sees('Rang accounts, waiting')
    expect(app.latest()).toMatchObject({ ...fields, state, events: [...events, { kind: 'note' }] })
    expect(app.phone.pending()).toEqual(pending)
  },
)

test.each([
  ['of its own', 'Add a note', /^Note, /],
  ['on an entry', /^Created, /, /^Created, /],
])('removing a note %s has Undo', async (name, opener, row) => {
  const app = await openDetail()
  await tap(opener)
  await type('Note', 'Waiting')
  await tap('Save')
  const before = app.latest()
  await tap(row)
  await tap('Remove note')
  misses('Waiting')
  expect(app.kinds()).toEqual(['created'])
  await tap('Undo')
  expect(app.latest()).toEqual(before)
})

test('a draft survives the app being ended, never saves by itself, and goes when it is saved', async () => {
  const app = await openDetail()
  await tap('Add a note')
  await type('Note', 'Half a thought')
  await app.restart()
  await tap(/^Send the proposal/)
  expect(app.kinds()).toEqual(['created'])
  await tap('Finish your note')
  expect(field('Note')).toHaveDisplayValue('Half a thought')
  await tap('Save')
  expect(app.state().wordDrafts.notes).toEqual({})
})

test('a change to a note waits on its row until it is saved or discarded', async () => {
  await openDetail()
  await addNote('Waiting')
  await tap(/^Note, /)
  await type('Note', 'Waiting still')
  await tap('Close')
  sees('Waiting')
  await tap(/^Note, .*Finish your note/)
  expect(field('Note')).toHaveDisplayValue('Waiting still')
  await tap('Discard changes')
  misses('Finish your note')
})

test('a draft goes with its entry, and with its commitment', async () => {
  const app = await openDetail()
  const stored = () => [...app.keyValue.rows.values()].join()
  const draft = async opener => {
    await tap(opener)
    await type('Note', 'Private')
    await tap('Close')
    expect(stored()).toContain('Private')
  }
  await tap('Not yet')
  await draft(/^Not yet, /)
  await tap('Undo')
  expect(stored()).not.toContain('Private')
  await draft('Add a note')
  await app.dispatch(commitmentDeleted(app.latest().id))
  expect(stored()).not.toContain('Private')
})

test("links open from the title, the user's words and a note", async () => {
  const app = await openDetail(undefined, {
    title: 'Send the proposal to sam@example.com',
    rawText: 'proposal is at https://example.com/p',
  })
  await addNote('Ring 07700 900123 about invoice 1042, not file:///etc/hosts')
  expect(screen.getAllByRole('link')).toHaveLength(3)
  for (const name of ['sam@example.com', 'https://example.com/p', '07700 900123']) await tap(name, 'link')
  expect(app.system.openLink.mock.calls.flat()).toEqual([
    'mailto:sam@example.com',
    'https://example.com/p',
    'tel:07700900123',
  ])
})

test('the sheet calls an entry what the timeline calls it', async () => {
  const app = await openDetail()
  await app.skipTo('2027-01-09T10:00Z')
  await tap('Done')
  await tap(/^Marked done, /)
  sees('Note on “Marked done”')
})
