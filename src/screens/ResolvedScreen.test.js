import { misses, openTab, sees, tap } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'

test('it shows what was answered while another tab was in front, and loses what is reopened', async () => {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  await app.skipTo('2027-01-09T10:05Z')
  await openTab('Resolved')
  sees('Resolved commitments will appear here.')
  await openTab('Active')
  await tap('Done')
  await app.skipTo('2027-01-12T10:05Z')
  await openTab('Resolved')
  sees('Send the proposal', 'Sat 9 Jan')
  await tap(/Send the proposal/)
  await tap('Reopen')
  await tap('Back')
  misses('Sat 9 Jan')
  sees('Resolved commitments will appear here.')
})
