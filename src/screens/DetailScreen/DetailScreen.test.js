import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { MINUTE } from '../../domain/time'
import {
  confirm,
  control,
  doubleTap,
  field,
  happens,
  misses,
  pick,
  sees,
  tap,
  type,
  wait,
} from '../../testing/person'
import { openDetail } from '../../testing/openDetail'
import { openSignedIn } from '../../testing/renderApp'

// These tests are about wiring. What Detail says is tested beside the functions that word it.

test('each answer logs one event however fast it is tapped, and Undo restores everything', async () => {
  const app = await openDetail()
  const before = [app.latest(), app.phone.pending()]
  for (const [button, kind] of [
    ['Done', 'done'],
    ['Cancel it', 'cancelled'],
    ['Not yet', 'not_yet'],
    [/\+1 h/, 'rescheduled'],
  ]) {
    if (kind === 'rescheduled') await tap('Reschedule')
    await doubleTap(button)
    expect(app.kinds()).toEqual(['created', kind])
    await tap('Undo')
    expect([app.latest(), app.phone.pending()]).toEqual(before)
  }
})

test('Undo covers Reopen, and goes after 8 seconds or the next change', async () => {
  const app = await openDetail()
  await tap('Done')
  await tap('Reopen')
  await tap('Undo')
  expect(app.kinds()).toEqual(['created', 'done'])
  await tap('Reopen')
  await wait(7000)
  sees('Undo')
  await wait(400)
  misses('Undo')
  await tap('Not yet')
  await app.has('Another')
  misses('Undo')
})

test('a resolved commitment is read-only, but takes notes', async () => {
  const app = await openDetail()
  await tap('Done')
  sees('Done 1 day before it was due')
  expect(screen.queryByRole('button', { name: /^(Edit|Not yet|Reschedule)$/ })).toBeNull()
  await tap(/^Done, .*today$/)
  await type('Note', 'Sent <b>twice</b> {{count}} $t(appName)')
  await tap('Save')
  sees('Sent <b>twice</b> {{count}} $t(appName)')
  await tap(/^Done, .*early, today$/)
  expect(field('Note')).toHaveDisplayValue('Sent <b>twice</b> {{count}} $t(appName)')
  await type('Note', 'x'.repeat(501))
  await tap('Save')
  sees('Too long: 501 of 500 characters')
  await tap('Remove note')
  expect(app.latest().events.at(-1).note).toBeNull()
})

test('it stays true while open: at midnight, when the check-in comes due, and in a new zone', async () => {
  const app = await openDetail('2027-01-07T00:01Z')
  await app.skipTo('2027-01-06T23:59Z')
  sees('Due tomorrow, 00:01', 'Today')
  await wait(MINUTE)
  sees('Due today, 00:01', 'Yesterday')
  await wait(MINUTE)
  sees('Needs you', 'Next: asking again')
  expect(screen.getAllByTestId('eased-in')).toHaveLength(1)
  app.clock.timezone = 'Asia/Tokyo'
  await happens(() => app.appState.emit(true))
  sees('Due today, 09:01 · 00:01 London time')
})

test('Edit refuses an empty title, asks before changes are dropped, and logs what it saves', async () => {
  const app = await openDetail()
  await tap('Edit')
  await type('Title', ' ')
  await tap('Save')
  sees('The title cannot be empty')
  await tap('Back')
  await tap('Keep editing')
  await type('Title', 'Send it')
  await pick('Due', '2027-01-08T10:00Z')
  await tap('Save')
  expect(control(/^Edited, .*Title: Send the proposal → Send it, Due: .*1 day later/)).toBeOnTheScreen()
  await tap('Edit')
  await type('Who for', 'Priya')
  await tap('Back')
  await tap('Discard')
  await tap('Edit')
  expect(field('Who for')).toHaveDisplayValue('')
  await tap('Save')
  expect(app.kinds()).toEqual(['created', 'edited'])
})

test('long words fold, the track is one sentence, and the name opens the search', async () => {
  const rawText = `Send the proposal ${'and more '.repeat(30)}at last`
  await openDetail(undefined, { rawText, title: 'Send the proposal', forWhom: 'Sarah' })
  misses(rawText)
  await tap(/Show more/)
  sees(rawText)
  expect(control('Created today, 10:00; Now today, 10:00; Due tomorrow, 10:00', 'img')).toBeOnTheScreen()
  await tap('For Sarah')
  expect(screen.getByDisplayValue('Sarah')).toBeOnTheScreen()
})

test('the menu shares the history, and deletes after asking', async () => {
  const app = await openDetail()
  await tap('More options')
  await tap('Share', 'menuitem')
  expect(app.system.share).toHaveBeenCalledWith(
    expect.stringMatching(/^Send the proposal\nActive · Due in 1 day\n/),
  )
  await tap('More options')
  await tap('Delete', 'menuitem')
  expect(app.commitments()).toHaveLength(1)
  await confirm('Delete')
  sees('Nothing tracked yet — add your first commitment.')
  expect(app.phone.pending()).toEqual([])
  expect([...app.keyValue.rows.values()].join()).not.toContain('proposal')
})

test('a link opens it directly, and an unknown id gets a message and a way back', async () => {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  const follow = id =>
    app.restart(() =>
      jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`commitments://commitment/${id}`),
    )
  await follow(app.latest().id)
  sees('Timeline')
  await follow('constructor')
  sees("This commitment isn't here")
  await tap('Back to Active')
  sees('1 of 5 free commitments used')
})

test.each([['edit'], ['note'], ['reschedule']])('after a link to %s, leaving leads to Detail', async page => {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  const link = `commitments://commitment/${app.latest().id}/${page}`
  await app.restart(() => jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(link))
  await tap(page === 'edit' ? 'Back' : 'Close')
  sees('Timeline')
})

test('Share leaves Undo in place, also when it has news of its own, and does not prolong it', async () => {
  const app = await openDetail()
  app.system.share.mockResolvedValue('copied')
  const share = async () => {
    await tap('More options')
    await tap('Share', 'menuitem')
  }
  await tap('Done')
  await share()
  sees('Marked as done · Copied as text')
  await tap('Undo')
  expect(app.kinds()).toEqual(['created'])
  await tap('Done')
  await share()
  await wait(6000)
  misses('Undo')
  sees('Copied as text')
})
