import { addNote } from '../../domain/commitment/notes'
import { commitmentDeleted, commitmentsImported } from '../../redux/CommitmentsSlice'
import { settingsChosen } from '../../redux/SettingsSlice'
import { contextAt, NOW } from '../../testing/builders'
import { createFiles } from '../../testing/fakeFiles'
import { createClock } from '../../testing/standIns'
import { asFormat2 } from '../../testing/asFormat2'
import {
  done,
  launch,
  launchDamaged,
  lossOf,
  PREFIX,
  relaunch,
  secondLine,
  someCommitments,
  storedText,
  withFakeTimers,
} from '../../testing/storedApp'
import { exportStored } from '../export/exportFile'
import { PAGE_SIZE } from './pageFormat'
import { MIN_PAGES_FOR_LAZY_EVENTS } from './readPages'

withFakeTimers()

const all = someCommitments(MIN_PAGES_FOR_LAZY_EVENTS * PAGE_SIZE).map((one, index) =>
  index % 10 === 0 ? one : done(addNote(one, 'A note with ,"events":[ in it }]}', contextAt(NOW))),
)
const others = all.filter(one => one !== all[1])

async function saved() {
  const app = await launch()
  app.dispatch(settingsChosen({ timezone: 'Europe/London' }))
  app.dispatch(commitmentsImported(all))
  await app.flush()
  return app.keyValue
}

const withDamagedEvent = secondLine(line => line.replace('"kind":"note"', '"kind":"n\0te"'))
const settle = () => jest.advanceTimersByTimeAsync(2000)

test.each([
  [3, keyValue => keyValue],
  [2, asFormat2],
])(
  'a large account of format %i opens without parsing resolved events, and nothing else can tell',
  async (_, convert) => {
    const keyValue = convert(await saved())
    const parse = jest.spyOn(JSON, 'parse')
    const app = await relaunch(keyValue)
    expect(parse.mock.calls.filter(([text]) => text?.includes('A note'))).toEqual([])
    parse.mockRestore()
    const [, spread, frozen, written] = app.all()
    expect([{ ...spread }, Object.freeze(frozen), JSON.parse(JSON.stringify(written))]).toEqual(
      all.slice(1, 4),
    )
    expect(frozen.events).toBe(frozen.events)
    expect(app.all()).toEqual(all)
  },
)

test('a page is rewritten whole, whether its events were read or not', async () => {
  const app = await relaunch(await saved())
  expect(app.all()[2].events).toHaveLength(3)
  app.dispatch(commitmentDeleted(all[1].id))
  await app.flush()
  expect((await relaunch(app.keyValue)).all()).toEqual(others)
})

describe('damage among events that were left for later', () => {
  test.each([
    ['by itself, soon after the launch', settle],
    ['when they are first used', app => app.all()[1].events],
    ['when the commitment is changed', app => app.put({ ...app.all()[1], title: 'Changed' })],
    ['by an export', app => app.readDamaged()],
  ])('is found %s, counted and set aside', async (_, find) => {
    const app = await launchDamaged(await saved(), 'page:1', withDamagedEvent)
    const line = storedText(app.keyValue, 'page:1').split('\n')[1]
    app.put(done(all[0]))
    await app.flush()
    await find(app)
    await app.flush()
    expect([app.all().length, lossOf(app)]).toEqual([others.length, { lost: 1 }])
    expect(storedText(app.keyValue, 'damaged')).toBe(line)
    expect(storedText(app.keyValue, 'page')).not.toContain(`"${all[1].id}"`)
  })

  test.each([0, 1, 2, 3, 4])('is counted once and kept if writes stop after %i', async writesLeft => {
    const app = await launchDamaged(await saved(), 'page:1', withDamagedEvent)
    await app.flush()
    app.keyValue.writesLeft = writesLeft
    await settle()
    const next = await relaunch(app.keyValue)
    await settle()
    expect([next.all(), lossOf(next).lost]).toEqual([others, 1])
    expect(storedText(next.keyValue, 'damaged')).toContain('n\0te')
  })

  test('is exported as damaged text from data that is not open', async () => {
    const { keyValue } = await launchDamaged(await saved(), 'page:1', withDamagedEvent)
    const files = createFiles()
    await exportStored({ keyPrefix: PREFIX }, { keyValue, files, clock: createClock() })
    const { commitments, damaged } = JSON.parse(files.copy.text)
    expect([commitments.length, damaged.length]).toEqual([others.length, 1])
  })
})

test('closing ends the reading', async () => {
  const keyValue = await saved()
  await (await relaunch(keyValue)).close()
  await jest.advanceTimersByTimeAsync(10)
  expect(jest.getTimerCount()).toBe(0)
})
