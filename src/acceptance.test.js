import { screen } from '@testing-library/react-native'
import { DAY, toMs } from './domain/time'
import { iso } from './testing/builders'
import {
  add,
  field,
  happens,
  misses,
  openTab,
  pick,
  reply,
  sees,
  setSwitch,
  tap,
  write,
} from './testing/person'
import { openSignedIn } from './testing/renderApp'

// The twelve checks that the product is accepted by, through the real screens, store and navigation.

test('1. Empty list', async () => {
  await openSignedIn()
  sees('Nothing tracked yet — add your first commitment.', '0 of 5 free commitments used')
})

test('2. Manual capture', async () => {
  const app = await openSignedIn()
  await add('Send proposal to client', '2027-01-07T10:00Z')
  sees('Send proposal to client', 'Tomorrow 10:00', '1 of 5 free commitments used')
  expect(app.kinds()).toEqual(['created'])
  expect(app.pendingTimes()[0]).toBe(iso('2027-01-07T10:00Z'))
})

test('3. AI capture', async () => {
  const app = await openSignedIn({ aiConsent: true })
  app.ai.parsed = { title: 'Call mum', forWhom: 'mum', dueAt: '2027-01-10T18:00:00Z', confidence: 0.9 }
  await write('Call mum Sunday 6pm')
  await tap('Interpret')
  expect(field('Title')).toHaveDisplayValue('Call mum')
  expect(field('Who for')).toHaveDisplayValue('mum')
  sees('Sun 10 Jan, 18:00')
  expect(app.commitments()).toEqual([])
  await tap('Confirm')
  expect(app.latest()).toMatchObject({
    source: 'ai',
    rawText: 'Call mum Sunday 6pm',
    dueAt: iso('2027-01-10T18:00Z'),
  })
  sees('Call mum', '1 of 5 free commitments used')
})

test('4. AI failure fallback', async () => {
  const app = await openSignedIn({ aiConsent: true })
  app.ai.error = 'unknown'
  await write('Call mum Sunday 6pm')
  await tap('Interpret')
  sees("Couldn't read that — set details yourself", 'Pick a date and time')
  expect(field('What did you promise?')).toHaveDisplayValue('Call mum Sunday 6pm')
})

test('5. Quiet hours', async () => {
  const app = await openSignedIn()
  await openTab('Settings')
  await setSwitch('Quiet hours', true)
  sees('22:00', '07:00')
  await openTab('Active')
  await write('Take the bins out')
  await pick('Due', '2027-01-06T23:30Z')
  sees('Quiet hours hold the check-in until tomorrow, 07:00, after the due time')
  await tap('Save')
  expect(app.state().notifications.scheduled[0].fireAt).toBe(iso('2027-01-07T07:00Z'))
  expect(app.pendingTimes()[0]).toBe(iso('2027-01-07T07:00Z'))
})

test('6. Done', async () => {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  await app.skipTo('2027-01-07T10:05Z')
  await tap(/Send the proposal/)
  sees('Did you send the proposal?')
  await tap('Done')
  sees('Nothing open')
  await openTab('Resolved')
  sees('Send the proposal', 'Today 10:05')
  expect(app.latest()).toMatchObject({
    state: 'done',
    resolvedAt: expect.stringMatching(/^2027-01-07T10:05/),
  })
  expect([...app.phone.pending(), ...app.phone.tray()]).toEqual([])
})

test('7. Not yet', async () => {
  const app = await openSignedIn()
  await app.has('Send the proposal', '2027-01-06T15:00Z')
  await tap(/Send the proposal/)
  const tappedAt = Date.now()
  await tap('Not yet')
  expect(app.latest().snoozeCount).toBe(1)
  expect(toMs(app.latest().nextCheckinAt)).toBe(tappedAt + DAY)
  // The reminder at the due time comes first.
  const [reminder, checkin] = app.phone.pending()
  expect([reminder.fireAt, checkin.fireAt]).toEqual([toMs('2027-01-06T15:00Z'), tappedAt + DAY])
})

test('8. AI reply', async () => {
  const app = await openSignedIn({ aiConsent: true })
  app.ai.replied = { action: 'reschedule', dueAt: '2027-01-08T10:00:00Z' }
  await app.has('Send the proposal')
  await app.skipTo('2027-01-07T10:05Z')
  await tap(/Send the proposal/)
  await reply('push to Friday 10am')
  sees('Understood: reschedule to Fri 10:00 — Apply?')
  expect(app.kinds()).toEqual(['created', 'checkin_sent'])
  await tap('Apply')
  expect(app.latest().dueAt).toBe(iso('2027-01-08T10:00Z'))
  expect(app.latest().events.at(-1)).toMatchObject({
    kind: 'rescheduled',
    via: 'ai_reply',
    note: 'push to Friday 10am',
  })
})

test('9. Free limit', async () => {
  const app = await openSignedIn()
  await app.hasFive()
  await tap('Add')
  sees('The free plan holds 5 open commitments, and yours is full.', /\$19\.99 a year/)
  expect(screen.queryByLabelText('What did you promise?')).toBeNull()
  expect(app.commitments()).toHaveLength(5)
})

test('10. Pro purchase', async () => {
  const app = await openSignedIn()
  await app.hasFive()
  await tap('Add')
  await tap('Buy')
  expect(app.state().entitlement.isPro).toBe(true)
  await tap('Close')
  await add('A sixth promise', '2027-01-07T10:00Z')
  expect(app.commitments()).toHaveLength(6)
  misses(/free commitments used/)
})

test('11. Hidden preview', async () => {
  const app = await openSignedIn()
  await app.has('Send the proposal', '2027-01-07T10:00Z', { forWhom: 'Priya' })
  await app.skipTo('2027-01-07T10:00Z')
  expect(app.phone.tray()).toMatchObject([{ body: 'Commitment check-in' }])
  expect(JSON.stringify(app.phone.tray())).not.toMatch(/proposal|Priya/)
})

test('12. Offline', async () => {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  app.server.isReachable = false
  await happens(() => app.network.emit(false))
  await tap(/Send the proposal/)
  await tap('Cancel it')
  await tap('Back')
  await openTab('Resolved')
  sees('Send the proposal')
  expect(app.latest().state).toBe('cancelled')
  await openTab('Settings')
  sees('AI needs a connection')
})
