import { screen } from '@testing-library/react-native'
import { iso } from '../../../testing/builders'
import { openDetail } from '../../../testing/openDetail'
import { control, misses, pick, sees, tap } from '../../../testing/person'

test('a late answer is only marked done, and can be dated and corrected', async () => {
  const app = await openDetail()
  await app.skipTo('2027-01-09T08:10Z')
  sees('Overdue by 2 days')
  await tap('Done')
  sees(
    'Marked done today, 08:10',
    'Open for 3 days · 2 check-ins',
    'When did you do it?',
    '2 days after the due date',
    'Marked',
  )
  misses(/late|after it was due/)

  await tap('On time')
  sees('Done on time', 'Marked done today, 08:10')
  misses('When did you do it?')

  await tap('Change when you did it')
  await tap('Pick a time')
  await pick('Done at', '2027-01-09T09:00Z')
  sees('Pick a time no later than today, 08:10, when you marked it done')
  expect(control('Save')).toBeDisabled()
  await pick('Done at', '2027-01-08T12:00Z')
  await tap('Save')
  sees('Done 1 day after it was due')
  expect(app.kinds()).toEqual(['created', 'checkin_sent', 'checkin_sent', 'done', 'edited', 'edited'])
})

test('a day with no time is not overdue until it has ended', async () => {
  const app = await openDetail('2027-01-13T09:00Z', { dueDay: '2027-01-13' })
  await app.skipTo('2027-01-13T10:20Z')
  sees('Due today', 'Due today, any time', '10:20', 'It is due by the end of today', 'Due Wed 13 Jan')
  misses(/Overdue/)
  await tap('Done')
  sees('Done on time')
  misses('When did you do it?')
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
      source: 'manual',
      state: 'active',
      dueAt: iso('2027-01-14T10:00Z'),
    }),
  ])
})

test('Promise again opens the Paywall at the free limit', async () => {
  const app = await openDetail()
  await tap('Cancel it')
  await app.hasFive()
  await tap('Promise again')
  expect(screen.getByRole('button', { name: /^Buy/ })).toBeOnTheScreen()
  expect(app.commitments()).toHaveLength(6)
})

test('Promise again carries on after a purchase, and not after the Paywall is left', async () => {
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

test('a correction that was opened by mistake closes without a change', async () => {
  const app = await openDetail()
  await app.skipTo('2027-01-09T10:00Z')
  await tap('Done')
  misses('Close')
  await tap('On time')
  const before = app.latest()
  await tap('Change when you did it')
  await tap('Close')
  misses('When did you do it?')
  expect(app.latest()).toBe(before)
})
