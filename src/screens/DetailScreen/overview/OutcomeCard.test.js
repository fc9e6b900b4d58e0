import { iso } from '../../../testing/builders'
import { openDetail } from '../../../testing/openDetail'
import { control, misses, pick, sees, tap } from '../../../testing/person'

test('a late answer is only marked done, and its time can be given and corrected', async () => {
  const app = await openDetail()
  await app.skipTo('2027-01-09T08:10Z')
  await tap('Done')
  sees('Marked done today, 08:10', 'When did you do it?', 'Marked')

  await tap('On time')
  sees('Done on time')
  misses('When did you do it?')

  await tap('Change when you did it')
  await tap('Keep it as it is')
  misses('When did you do it?')

  await tap('Change when you did it')
  await tap('Pick a time')
  await pick('Done at', '2026-01-08T12:00Z')
  sees('Pick a time no earlier than Wed 6 Jan, when you made the commitment')
  expect(control('Save')).toBeDisabled()
  await pick('Done at', '2027-01-08T12:00Z')
  await tap('Save')
  sees('Done 1 day after it was due')
  expect(app.kinds().slice(-3)).toEqual(['done', 'edited', 'edited'])
})

test('Promise again saves a new one a week on, and leaves the old one as it was', async () => {
  const fields = { rawText: 'proposal to Sarah', title: 'Send the proposal', forWhom: 'Sarah', leadMin: 60 }
  const app = await openDetail(undefined, { ...fields, source: 'ai' })
  misses('Promise again')
  await tap('Done')
  const old = app.latest()
  await tap('Promise again')
  await tap('Confirm')
  expect(app.commitments()).toEqual([
    old,
    expect.objectContaining({
      ...fields,
      rawText: 'Send the proposal',
      source: 'manual',
      state: 'active',
      dueAt: iso('2027-01-14T10:00Z'),
    }),
  ])
})

test('at the free limit, Promise again carries on after a purchase, and not after the Paywall is left', async () => {
  const app = await openDetail()
  await tap('Cancel it')
  await app.hasFive()
  await tap('Promise again')
  await tap('Back')
  misses('Is this right?')
  await tap('Promise again')
  await tap(/^Buy/)
  sees('Is this right?')
  await tap('Back')
  misses('Is this right?')
  sees('Timeline')
})
