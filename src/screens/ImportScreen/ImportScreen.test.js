import { fireEvent, screen } from '@testing-library/react-native'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { changeCommitment, undo } from '../../redux/commitmentThunks'
import { chooseSettings } from '../../redux/settingsThunks'
import { exportStored } from '../../storage/export/exportFile'
import { enter, happens, misses, openTab, sees, tap } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'
import { watchWrites } from '../../testing/storedApp'

const EXPORT = /^Export/
const fileOf = app => JSON.parse(app.files.shared.at(-1).text)
const pageKeys = app => [...app.keyValue.rows.keys()].filter(key => key.includes(':page:'))

async function exported(app) {
  await happens(app.account().storage.exportFile)
  return app.files.shared.at(-1)
}

async function choose(app, file) {
  app.files.chosen = file
  await openTab('Settings')
  await tap(/^Import/)
  await tap('Choose a file')
}

describe('Export', () => {
  test('holds unsaved changes and damaged text, and nothing of the account', async () => {
    const app = await openSignedIn()
    await app.has('Call mum')
    await app.has('Send the proposal')
    const [page] = pageKeys(app)
    await app.restart(() => {
      app.keyValue.rows.set(page, app.keyValue.rows.get(page).slice(1))
      app.keyValue.failWrites = true
    })
    await app.has('Unsaved')
    await happens(() => app.network.emit(false))
    await openTab('Settings')
    await tap(EXPORT)
    const { commitments, damaged, ...rest } = fileOf(app)
    expect(commitments.map(one => one.title)).toEqual(['Send the proposal', 'Unsaved'])
    expect(damaged).toEqual([expect.stringContaining('Call mum')])
    expect(Object.keys(rest)).toEqual(['app', 'format', 'exportedAt'])
    expect(app.files.copy.name).toBe('commitments-2027-01-06.json')
    expect(app.files.copy.text).not.toContain(app.account().user.id)
  })

  test('tells of a full disk', async () => {
    const app = await openSignedIn()
    app.files.isDiskFull = true
    await openTab('Settings')
    await tap(EXPORT)
    sees("Couldn't export", /no room for the file/)
  })

  test('of data that is not open writes nothing, and needs no settings', async () => {
    const app = await openSignedIn()
    await app.has('Call mum')
    const keyPrefix = pageKeys(app)[0].replace(/page:\d+$/, '')
    app.keyValue.unreadable.add(`${keyPrefix}settings`)
    const writes = watchWrites(app.keyValue)
    await exportStored({ keyPrefix, userId: 'any' }, app.services())
    expect([fileOf(app).commitments.length, writes]).toEqual([1, []])
    app.keyValue.failReads = true
    await expect(exportStored({ keyPrefix }, app.services())).rejects.toMatchObject({ kind: 'unknown' })
  })
})

test('on another phone, Active offers Import, which watches all at once, also beyond the free limit', async () => {
  const app = await openSignedIn()
  misses(/not kept on the server/)
  await app.hasFive()
  const five = app.commitments()
  const file = await exported(app)

  await app.restart(() => app.keyValue.rows.clear())
  await enter('Sign in')
  await app.dispatch(chooseSettings({ onboarded: true }))
  await app.restart()
  sees(/not kept on the server/)
  app.files.chosen = file
  await tap('Import')
  await tap('Choose a file')
  sees('Found 5 commitments', '5 are new to this phone.')
  expect(app.commitments()).toEqual([])
  await app.has('Added meanwhile')
  await tap('Import 5 commitments')
  sees('Imported 5 commitments')
  const watched = app.state().notifications.scheduled.map(one => one.commitmentId)
  expect(watched).toEqual(expect.arrayContaining(app.commitments().map(one => one.id)))

  await tap('Go to Active')
  sees('Promise 5')
  await app.restart()
  expect(app.commitments().slice(1)).toEqual(five)
  await choose(app, file)
  sees('All 5 commitments are already here')
  misses(/^Import \d/)
})

test('the preview names what an import could undo, and changes it only if asked', async () => {
  const app = await openSignedIn()
  await app.has('Call mum')
  await app.has('Book the dentist')
  const [mum, dentist] = app.commitments()
  await app.dispatch(changeCommitment(mum.id, { type: 'not_yet' }))
  const file = await exported(app)
  await app.dispatch(undo())
  await app.dispatch(changeCommitment(mum.id, { type: 'done' }))
  await app.dispatch(commitmentDeleted(dentist.id))
  await app.restart()

  await choose(app, file)
  sees('Changed both here and in the file', 'Call mum', 'Deleted on this phone', 'Book the dentist')
  misses(/^Import \d/)
  await happens(() => fireEvent.press(screen.getByRole('radio', { name: /The file's/ })))
  sees('Import 1 commitment')
  await happens(() =>
    fireEvent(screen.getByRole('switch', { name: 'Book the dentist' }), 'valueChange', true),
  )
  await tap('Import 2 commitments')
  sees('Imported 2 commitments', /Settings and Pro are not in the file/)
  expect(app.commitments().map(one => one.state)).toEqual(['active', 'active'])
})

test('an import that cannot be saved is refused', async () => {
  const app = await openSignedIn()
  await app.has('Call mum')
  await choose(app, { text: (await exported(app)).text.replaceAll(/"id":"/g, '"id":"other-') })
  app.keyValue.failWrites = true
  await tap('Import 1 commitment')
  sees(/There isn't room/)
  expect(app.commitments()).toHaveLength(1)
})

test('Undo cannot take back an import', async () => {
  const app = await openSignedIn()
  await app.has('Call mum')
  await choose(app, { text: (await exported(app)).text.replaceAll(/"id":"/g, '"id":"other-') })
  await app.dispatch(changeCommitment(app.latest().id, { type: 'done' }))
  await tap('Import 1 commitment')
  await app.dispatch(undo())
  expect(app.commitments().map(one => one.state)).toEqual(['done', 'active'])
})

test('a refused file names its cause, and backing out of the picker changes nothing', async () => {
  const app = await openSignedIn()
  await choose(app, { name: 'goals.json', text: '{"goals":[]}' })
  app.files.chosen = null
  await tap('Choose another file')
  sees('goals.json', /isn't a Commitment Tracker export/)
})
