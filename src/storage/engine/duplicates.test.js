import { addNote } from '../../domain/commitment/notes'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { contextAt, NOW } from '../../testing/builders'
import { createKeyValue } from '../../testing/fakeKeyValue'
import {
  done,
  launch,
  launchWith,
  lossOf,
  PREFIX,
  relaunch,
  someCommitments,
  storedText,
  withFakeTimers,
  withNotes,
} from '../../testing/storedApp'
import { PAGE_SIZE } from './pageFormat'
import { MIN_PAGES_FOR_LAZY_EVENTS } from './readPages'

withFakeTimers()

const noted = text => one => addNote(one, text, contextAt(NOW))
const same = one => one
const notesOf = one => one.events.flatMap(event => event.note ?? []).join()

describe.each([
  ['a short one', 20, same],
  ['one in parts', 20, one => withNotes(one, 50, ' '.repeat(500))],
  ['one read lazily', MIN_PAGES_FOR_LAZY_EVENTS * PAGE_SIZE, done],
])('%s that was imported while its page was unreadable', (_, count, prepare) => {
  const [first, ...others] = someCommitments(count)
  const start = prepare(first)

  test.each([
    ['neither', same, same, ['']],
    ['the page', noted('page'), same, ['page']],
    ['the import', same, noted('import'), ['import']],
    ['each', noted('page'), noted('import'), ['importpage']],
  ])('is no loss, and keeps the entries that %s has of its own', async (_, onPage, onImport, notes) => {
    const keyValue = createKeyValue((await launchWith([onPage(start), ...others])).keyValue.rows)
    keyValue.unreadable.add(`${PREFIX}page:1`)
    const blind = await launch(keyValue)
    blind.put(onImport(start))
    await blind.flush()

    let app = blind
    const versions = () => app.all().filter(one => one.title.startsWith(first.title))
    for (let launches = 0; launches < 2; launches++) {
      app = await relaunch(app.keyValue)
      await app.flush()
      expect([versions().map(one => notesOf(one).replace(/[ ,]/g, '')), lossOf(app)]).toEqual([notes, {}])
    }
    versions().forEach(one => app.dispatch(commitmentDeleted(one.id)))
    await app.flush()
    expect([
      storedText(app.keyValue).includes(`"${first.title}"`),
      lossOf(await relaunch(app.keyValue)),
    ]).toEqual([false, {}])
  })
})

test.each([0, 1, 2, 3, 4])('both versions’ notes outlast a kill after %i writes', async writesLeft => {
  const [first, ...others] = someCommitments(20)
  const keyValue = createKeyValue((await launchWith([noted('page')(first), ...others])).keyValue.rows)
  keyValue.unreadable.add(`${PREFIX}page:1`)
  const blind = await launch(keyValue)
  blind.put(noted('import')(first))
  await blind.flush()

  const app = await relaunch(keyValue)
  app.keyValue.writesLeft = writesLeft
  await app.flush()
  const next = await relaunch(app.keyValue)
  expect([next.all().length, notesOf(next.all()[0]), lossOf(next)]).toEqual([20, 'import,page', {}])
})
