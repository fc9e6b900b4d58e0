import { screen } from '@testing-library/react-native'
import { FRIDAYS } from '../../../testing/builders'
import { openDetail } from '../../../testing/openDetail'
import { control, sees, tap } from '../../../testing/person'

test('a past round is answered from the strip, which leaves the present one alone', async () => {
  const app = await openDetail('2027-01-08T16:00Z', { repeat: FRIDAYS })
  expect(screen.queryByRole('button', { name: 'Cancel it' })).toBeNull()
  await app.skipTo('2027-01-15T16:05Z')
  sees('Every Friday, 16:00', 'Done 0 of 1')
  await tap(/^Fri 8 Jan, No answer$/)
  await tap('Mark as done')
  sees('Done 1 of 1')
  expect(app.latest()).toMatchObject({ round: '2027-01-15', state: 'needs_checkin' })

  await tap(/^Fri 8 Jan, Marked done today, 16:05$/)
  await tap('On time')
  expect(control('Fri 8 Jan, Done on time, Show')).toBeOnTheScreen()
})

test('the strip calls a round "Today" only while it is due today', async () => {
  await openDetail('2027-01-06T16:00Z', { repeat: { ...FRIDAYS, weekdays: [3] } })
  expect(control(/^Today, Wed 6 Jan/)).toBeOnTheScreen()
  await tap('Reschedule')
  await tap(/^Tomorrow 9:00/)
  expect(control(/^Wed 6 Jan/)).toBeOnTheScreen()
})
