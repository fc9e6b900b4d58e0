import { annotate } from '../../domain/commitment/notes'
import { aCommitment, contextAt, NOW } from '../../testing/builders'
import { bytesOf } from '../../testing/fakeKeyValue'
import {
  done,
  launch,
  launchWith,
  PREFIX,
  relaunch,
  someCommitments,
  storedText,
  watchWrites,
  withNotes,
  withFakeTimers,
} from '../../testing/storedApp'
import { commitmentDeleted, commitmentsImported } from '../../redux/CommitmentsSlice'
import { MAX_LINE_LENGTH, PAGE_SIZE } from './pageFormat'
import { EVENTS_PER_PART } from './parts'
import { MAX_ROW_LENGTH, splitIntoRows } from './rows'

withFakeTimers()

const WIDEST_NOTE = '約'.repeat(500)

const largestRow = ({ rows }) => Math.max(...[...rows.values()].map(bytesOf))

test('10,000 commitments with 6 events and the longest notes come back, and an answer writes one row', async () => {
  const all = someCommitments(10_000).map(one => withNotes(one, 5, WIDEST_NOTE))
  const first = await launch()
  first.dispatch(commitmentsImported(all))
  await first.flush()
  expect(largestRow(first.keyValue)).toBeLessThan(1e6)

  const app = await relaunch(first.keyValue)
  expect(app.getState().commitments.ids).toEqual(all.map(one => one.id))
  expect(app.all().at(-1)).toEqual(all.at(-1))
  const writes = watchWrites(app.keyValue)
  app.put(done(all[5000]))
  await app.flush()
  expect(writes).toHaveLength(1)
})

test('a full page of the longest lines stays under 1 MB', async () => {
  const note = '約'.repeat(MAX_LINE_LENGTH - 1000)
  const { keyValue } = await launchWith(someCommitments(PAGE_SIZE).map(one => withNotes(one, 1, note)))
  expect(storedText(keyValue, 'part')).toBe('')
  expect(largestRow(keyValue)).toBeLessThan(1e6)
})

test('a commitment with 5,000 events is split, is not rewritten for a neighbour, and leaves nothing behind', async () => {
  const long = withNotes(aCommitment(), 5000, WIDEST_NOTE)
  const short = aCommitment()
  const first = await launchWith([long, short])
  expect(largestRow(first.keyValue)).toBeLessThan(1e6)

  const app = await relaunch(first.keyValue)
  expect(app.all()).toEqual([long, short])
  const writes = watchWrites(app.keyValue)
  app.put(done(short))
  await app.flush()
  expect(writes).toEqual([`${PREFIX}page:1`])

  app.dispatch(commitmentDeleted(long.id))
  await app.flush()
  expect(storedText(app.keyValue)).not.toContain('約')
})

test('a change to a long history rewrites its fields, the runs that changed and the last, also after a launch', async () => {
  const { keyValue } = await launchWith([withNotes(aCommitment(), 10 * EVENTS_PER_PART, 'Taken')])
  const app = await relaunch(keyValue)
  const written = []
  app.keyValue.onWrite = (key, text) => key.includes('part') && text && written.push(text)
  const [long] = app.all()
  const changed = done(annotate(long, long.events[300].id, 'Changed', contextAt(NOW)))
  app.put(changed)
  await app.flush()
  expect(written).toHaveLength(3)
  expect((await relaunch(app.keyValue)).all()).toEqual([changed])
})

test('a split never falls inside an emoji', () => {
  const start = 'a'.repeat(MAX_ROW_LENGTH - 1)
  expect(splitIntoRows(`${start}👍b`)).toEqual([start, '👍b'])
})

test('a page is never short enough for iOS to move it into its manifest', async () => {
  const { keyValue } = await launchWith([aCommitment()])
  expect(storedText(keyValue, 'page').length).toBeGreaterThan(1024)
})
