import { changeCommitment } from '../redux/commitmentThunks'
import { iso } from '../testing/builders'
import { control, misses, pick, sees, tap, type } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'

const anyTime = () => tap('Any time that day', 'checkbox')
const DAY = { dueDay: '2027-01-08' }

async function openDetail(dueAt, fields) {
  const app = await openSignedIn()
  await app.has('Send the proposal', dueAt, fields)
  await tap(/Send the proposal/)
  return app
}

const TIMED = ['2027-01-08T15:00Z', { leadMin: 60 }]
const WHOLE_DAY = ['2027-01-08T09:00Z', DAY]
const pickAndUndo = async () => {
  await pick('Due', '2027-01-09T12:00Z')
  await pick('Due', '2027-01-08T15:00Z')
}
const tickAndUndo = async () => {
  await anyTime()
  await anyTime()
}

describe.each([
  ['a time left alone', TIMED, () => {}],
  ['a day left alone', WHOLE_DAY, () => {}],
  ['a time changed and changed back', TIMED, pickAndUndo],
  ['a day changed and changed back', WHOLE_DAY, pickAndUndo],
  ['a time made a day and back', TIMED, tickAndUndo],
  ['a day made a time and back', WHOLE_DAY, tickAndUndo],
])('%s', (name, commitment, fiddle) => {
  test('is no move in Edit, and leaving asks nothing', async () => {
    const app = await openDetail(...commitment)
    const before = app.latest()
    for (const leave of ['Save', 'Back']) {
      await tap('Edit')
      await fiddle()
      await tap(leave)
      misses('Discard your changes?')
      misses('Any time that day')
    }
    expect(app.latest()).toBe(before)
  })
})

test('"+1 h", chosen with seconds on the clock, can be changed and changed back', async () => {
  const app = await openDetail('2027-01-06T10:01Z')
  await app.skipTo('2027-01-06T10:20:37Z')
  await tap('Reschedule')
  await tap(/\+1 h/)
  await tap('Edit')
  await pick('Due', '2027-01-06T12:00Z')
  await pick('Due', '2027-01-06T11:20Z')
  await tap('Save')
  expect(app.kinds()).toEqual(['created', 'checkin_sent', 'rescheduled'])
})

test.each([
  [/Next week/, '2027-01-13T09:00Z', '2027-01-13'],
  [/Tomorrow 9:00/, '2027-01-07T09:00Z', null],
])('%s moves a day to %s', async (option, dueAt, dueDay) => {
  const app = await openDetail(...WHOLE_DAY)
  await tap('Reschedule')
  await tap(option)
  expect(app.latest()).toMatchObject({ dueAt: iso(dueAt), dueDay })
})

test('a day can be asked for before it is picked, and today counts until midnight', async () => {
  const app = await openDetail('2027-01-06T10:01Z')
  await app.skipTo('2027-01-06T12:00Z')
  await tap('Reschedule')
  await anyTime()
  sees('Pick a date')
  await pick('Due', '2027-01-06T00:00Z')
  await tap('Save')
  expect(app.latest()).toMatchObject({ dueDay: '2027-01-06', nextCheckinAt: iso('2027-01-06T17:00Z') })
})

test('the lead field tells of a check-in that was put off, until the edit would set a new one', async () => {
  const app = await openDetail('2027-01-06T15:00Z')
  await app.dispatch(changeCommitment(app.latest().id, { type: 'not_yet' }))
  await tap('Edit')
  await type('Title', 'Send it')
  expect(control('Check in, Tomorrow, 10:00')).toBeOnTheScreen()
  sees('Put off by “Not yet”')
  await tap(/^Check in,/)
  await tap('1 hour before', 'radio')
  misses('Put off by “Not yet”')
  await tap('Save')
  expect(app.latest().nextCheckinAt).toBe(iso('2027-01-06T14:00Z'))
})
