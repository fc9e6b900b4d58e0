import { createKeyValue } from '../testing/fakeKeyValue'
import {
  done,
  launch,
  launchWith,
  lossOf,
  PREFIX,
  relaunch,
  someCommitments,
  withFakeTimers,
} from '../testing/storedApp'
import { catchUpWithClock } from './catchUpWithClock'
import { commitmentDeleted } from './CommitmentsSlice'
import { selectDeletedIds } from './DeletedSlice'
import { importAndSave, importCommitments } from './importThunks'
import { replyTyped } from './WordDraftsSlice'

withFakeTimers()

const all = someCommitments(60)
const [updated, deleted] = all
const inFile = [done(updated), ...all.slice(1)]

async function phoneWithThree() {
  const app = await launchWith(all.slice(0, 3))
  app.dispatch(catchUpWithClock())
  app.dispatch(commitmentDeleted(deleted.id))
  await app.flush()
  return app
}

const importInto = (app, chosenIds = [deleted.id]) =>
  app.dispatch(importAndSave(inFile, new Set(chosenIds), app.flush))
const byId = app => app.getState().commitments.entities

test.each([0, 500, 15_000])(
  'an import with %i bytes of room is taken back, and leaves storage as it was',
  async room => {
    const app = await phoneWithThree()
    const before = new Map(app.keyValue.rows)
    const commitments = app.all()
    app.keyValue.capacity = app.keyValue.usedBytes() + room
    expect(await importInto(app)).toBeNull()
    expect(app.all()).toEqual(commitments)
    expect(app.keyValue.rows).toEqual(before)
    expect(app.getState().storage.writeFailed).toBe(false)
  },
)

test('an answer given while a failing import is being saved stays', async () => {
  const app = await phoneWithThree()
  app.keyValue.capacity = app.keyValue.usedBytes()
  const importing = importInto(app)
  app.put(done(byId(app)[all[5].id]))
  await importing
  expect(app.all().map(({ id }) => id)).toEqual([all[0].id, all[2].id, all[5].id])
})

test('an import that is killed at any write is completed by importing again', async () => {
  const app = await phoneWithThree()
  const moments = []
  app.keyValue.onWrite = () => moments.push({ rows: new Map(app.keyValue.rows) })
  expect(await importInto(app)).toHaveLength(59)
  expect(moments.length).toBeGreaterThan(3)
  for (const moment of moments) {
    const next = await relaunch(moment)
    await importInto(next)
    expect([byId(next), lossOf(next)]).toEqual([byId(app), {}])
  }
})

test('a deletion is remembered after a launch, until the commitment is asked back', async () => {
  const app = await relaunch((await phoneWithThree()).keyValue)
  await importInto(app, [])
  expect([byId(app)[deleted.id], selectDeletedIds(app.getState())]).toEqual([undefined, [deleted.id]])
  await importInto(app)
  expect([byId(app)[deleted.id], selectDeletedIds(app.getState())]).toEqual([deleted, []])
})

test('a commitment that storage lost is not taken for deleted', async () => {
  const first = await launchWith([updated])
  first.dispatch(replyTyped({ id: updated.id, text: 'Nearly' }))
  await first.flush()
  const app = await launch(
    createKeyValue([...first.keyValue.rows].filter(([key]) => key !== `${PREFIX}page:1`)),
  )
  expect(app.dispatch(importCommitments([updated])).plan[0].outcome).toBe('new')
})
