import { commitmentRestored } from '../redux/CommitmentsSlice'
import { misses, sees, tap } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'

async function withOne() {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  return app
}

test('data that cannot be read is said so, left as it is, and opens on a later try', async () => {
  const app = await withOne()
  const before = [new Map(app.keyValue.rows), app.pendingTimes()]
  await app.restart(() => (app.keyValue.failReads = true))
  await tap('Try again')
  sees("Couldn't read your data")
  expect([app.keyValue.rows, app.pendingTimes()]).toEqual(before)
  app.keyValue.failReads = false
  await tap('Try again')
  sees('Send the proposal')
})

test('a damaged record is told of, and costs no other', async () => {
  const app = await withOne()
  await app.has('Call mum')
  const { rows } = app.keyValue
  await app.restart(() =>
    rows.forEach((text, key) => rows.set(key, text.replaceAll('"Call mum"', '"Call mum'))),
  )
  sees(/^1 commitment was lost/, 'Send the proposal')
})

test('a failed save is shown until it succeeds', async () => {
  const app = await withOne()
  app.keyValue.failWrites = true
  await app.has('Call mum')
  sees(/Couldn't save your latest changes/)
  app.keyValue.failWrites = false
  await tap('Try again')
  misses(/Couldn't save/)
  await app.restart()
  sees('Call mum')
})

test('a screen that fails to draw shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const app = await withOne()
  await app.dispatch(
    commitmentRestored({ commitment: { ...app.latest(), title: 'Send the proposal', rawText: null } }),
  )
  await tap(/Send the proposal/)
  sees('Something went wrong')
  await tap('Back to Active')
  sees('1 of 5 free commitments used')
})
