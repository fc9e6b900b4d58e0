import { commitmentCaptured } from '../../redux/CommitmentsSlice'
import { changeCommitment, writeNote } from '../../redux/commitmentThunks'
import { unlockPro } from '../../redux/EntitlementSlice'
import { aCommitment, iso } from '../../testing/builders'
import { misses, sees, tap } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

// Due on Thursday at 17:00, and asked three hours before.
async function openCheckIn({ settings, snoozeCount = 0, at = '2027-01-07T14:01Z', before } = {}) {
  const app = await openSignedIn(settings)
  const commitment = aCommitment({ dueAt: '2027-01-07T17:00Z', leadMin: 180 })
  await app.dispatch(commitmentCaptured({ ...commitment, snoozeCount }))
  await before?.(app, commitment.id)
  await app.skipTo(at)
  await tap(/Send the proposal/)
  return app
}

const quiet = (quietStart, quietEnd) => ({ quietStart, quietEnd })

test.each([
  ['Reminds you at 17:00 · 2 free left', { snoozeCount: 1 }, '2027-01-07T17:00Z'],
  ['Reminds you tomorrow, 07:00 · 3 free left', { settings: quiet('16:00', '07:00') }, '2027-01-08T07:00Z'],
  [
    'Asks again Sat 9 Jan, 07:00 · 3 free left',
    { settings: quiet('22:00', '07:00'), at: '2027-01-07T23:00Z' },
    '2027-01-09T07:00Z',
  ],
  ['Asks in the app tomorrow, 14:01 · 3 free left', { settings: { notificationsOn: false } }, null],
  [
    'Reminds you at 17:00',
    { snoozeCount: 7, before: app => app.dispatch(unlockPro('buy')) },
    '2027-01-07T17:00Z',
  ],
])('Not yet says "%s", and does it', async (promise, situation, notified) => {
  const app = await openCheckIn(situation)
  sees(promise)
  await tap('Not yet')
  expect(app.pendingTimes()[0]).toBe(notified ? iso(notified) : undefined)
})

test('with none left, Not yet promises no check-in and opens the Paywall', async () => {
  await openCheckIn({ snoozeCount: 3 })
  sees('Needs Pro · 0 free left')
  sees('These need Pro too. Reschedule is free.')
  await tap('Not yet')
  sees('Buy')
})

test('it shows the latest note, tells a reply from one, and names what Cancel ends', async () => {
  const app = await openCheckIn({
    async before({ dispatch }, id) {
      await dispatch(writeNote(id, null, 'Asked Tom'))
      await dispatch(writeNote(id, null, 'Still need the numbers'))
    },
  })
  sees('Your note, yesterday', 'Still need the numbers', 'Due in 3 hours')
  misses('Asked Tom')
  await app.dispatch(
    changeCommitment(app.latest().id, { type: 'not_yet', via: 'ai_reply', note: 'not quite' }),
  )
  await app.skipTo('2027-01-09T10:00Z')
  await tap(/Send the proposal/)
  sees('Your reply, Thu 7 Jan', 'not quite')
  await tap('Cancel commitment')
  expect(app.latest().state).toBe('cancelled')
})
