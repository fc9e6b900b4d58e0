import { confirm, enter, sees, tap } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'

const versionKey = ({ rows }) => [...rows.keys()].find(key => key.endsWith(':version'))

test.each([
  ['cannot be read', keyValue => (keyValue.failReads = true)],
  ['is from a newer version', keyValue => keyValue.rows.set(versionKey(keyValue), '99')],
])('where the data %s, Sign out frees the phone and erases nothing', async (name, spoil) => {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  const { keyValue } = app
  const version = keyValue.rows.get(versionKey(keyValue))
  await app.restart(() => spoil(keyValue))
  await tap('Sign out')
  sees(/Check-ins will stop/)
  await confirm('Sign out')
  expect([app.phone.pending(), app.savedToken]).toEqual([[], null])
  keyValue.failReads = false
  keyValue.rows.set(versionKey(keyValue), version)
  await enter('Sign in')
  sees('Send the proposal')
})
