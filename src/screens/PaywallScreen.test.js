import { changeCommitment } from '../redux/commitmentThunks'
import { unlockPro } from '../redux/EntitlementSlice'
import { openDetail } from '../testing/openDetail'
import { misses, openTab, reply, sees, tap } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'

const BANNER = /free commitments used|The free plan has room/

test('a fourth Not yet, also as a reply, changes nothing until Pro is bought, and then carries on', async () => {
  const app = await openSignedIn({ aiConsent: true })
  await app.has('Send the proposal')
  for (let count = 0; count < 3; count++)
    await app.dispatch(changeCommitment(app.latest().id, { type: 'not_yet' }))
  await app.skipTo('2027-01-08T10:00Z')
  await tap(/Send the proposal/)
  await tap('Not yet')
  sees(/You have used all 3 “not yet”/)
  await tap('Back')
  app.ai.replied = { action: 'not_yet', dueAt: null }
  await reply('not yet, sorry')
  await tap('Apply')
  expect(app.latest().snoozeCount).toBe(3)
  await tap('Buy')
  expect(app.latest().events.at(-1)).toMatchObject({ kind: 'not_yet', note: 'not yet, sorry' })
  sees('Add')
})

test('Reopen at the limit waits for Pro; a failed or refused purchase changes nothing', async () => {
  const app = await openSignedIn()
  await app.has('Old promise')
  await app.dispatch(changeCommitment(app.latest().id, { type: 'done' }))
  await app.hasFive()
  await openTab('Resolved')
  await tap(/Old promise/)
  await tap('Reopen')
  sees(/Reopening would take you past/)
  await tap('Restore')
  sees('No purchase to restore.')
  for (const [mode, message] of [
    ['fail', /Couldn't reach the store/],
    ['refuse', /didn't go through/],
  ]) {
    app.billingMode = mode
    await tap('Buy')
    sees(message)
  }
  expect([app.state().entitlement.isPro, app.commitments()[0].state]).toEqual([false, 'done'])
  app.billingMode = 'grant'
  await tap('Buy')
  sees('Reopened')
})

test('Pro survives a restart, is trusted for 7 days without a check, and lapses with nothing lost if a renewal is refused', async () => {
  const app = await openSignedIn()
  await app.dispatch(unlockPro('buy'))
  await app.hasFive()
  await app.has('A sixth')
  app.billingMode = 'fail'
  await app.restart()
  await app.skipTo('2027-01-13T09:00Z')
  misses(BANNER)
  await app.skipTo('2027-01-13T11:00Z')
  sees(BANNER)
  app.billingMode = 'grant'
  await app.restart()
  misses(BANNER)
  app.billingMode = 'refuse'
  await app.skipTo('2028-01-07T10:00Z')
  sees('Pro has ended. All 6 commitments are still watched. The free plan has room for 5.')
  expect(new Set(app.phone.pending().map(one => one.data.commitmentId)).size).toBe(6)
})

test('a time for asking again that passes before Pro is bought is asked for anew', async () => {
  const app = await openDetail()
  for (let count = 0; count < 3; count++)
    await app.dispatch(changeCommitment(app.latest().id, { type: 'not_yet' }))
  await tap(/Ask me later/)
  await tap(/^In 1 hour/)
  await app.skipTo('2027-01-06T11:30Z')
  await tap('Buy')
  await tap(/^In 1 hour/)
  expect(app.latest().nextCheckinAt).toBe('2027-01-06T12:30:00.000Z')
})
