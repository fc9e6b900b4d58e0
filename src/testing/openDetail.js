import { tap } from './person'
import { openSignedIn } from './renderApp'

/** The app on the Detail of "Send the proposal", its one commitment. */
export async function openDetail(dueAt, fields, settings) {
  const app = await openSignedIn(settings)
  await app.has('Send the proposal', dueAt, fields)
  await tap(/^Send the proposal/)
  return app
}
