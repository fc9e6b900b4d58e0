import { MAX_LENGTH } from '../../domain/commitment/text'
import { captureDrafted } from '../../redux/CaptureDraftSlice'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { settingsChosen } from '../../redux/SettingsSlice'
import { lossDismissed } from '../../redux/StorageSlice'
import { replyTyped } from '../../redux/WordDraftsSlice'
import { asFormat2 } from '../../testing/asFormat2'
import { aCommitment } from '../../testing/builders'
import { bytesOf, createKeyValue } from '../../testing/fakeKeyValue'
import {
  done,
  launch,
  launchDamaged,
  launchWith,
  lossOf,
  PREFIX,
  relaunch,
  secondLine,
  someCommitments,
  storedText,
  watchWrites,
  withFakeTimers,
  withNotes,
} from '../../testing/storedApp'
import format1 from '../formats/fixtures/format1.json'
import { MAX_DRAFT_LENGTH } from './smallRows'

withFakeTimers()

const all = someCommitments(120).map((one, index) =>
  index === 2 ? withNotes(one, 45, 'n'.repeat(500)) : one,
)

function filled(app) {
  app.keyValue.capacity = app.keyValue.usedBytes()
  return app
}

describe('with storage full', () => {
  const same = text => text
  const cut = secondLine(line => line.slice(0, -9))

  test.each([
    ['a new commitment', 'page:1', same, app => app.put(aCommitment())],
    ['a long history', 'page:1', same, app => app.put(done(all[2]))],
    [
      'a history that outgrows its line',
      'page:1',
      same,
      app => app.put(withNotes(all[0], 45, 'n'.repeat(500))),
    ],
    ['a damaged commitment', 'page:1', cut, app => app.put(done(all[0]))],
    ['a damaged long commitment', 'part:1', text => text.slice(9), app => app.put(done(all[0]))],
    ['damaged settings', 'settings', text => text.slice(9), () => {}],
    ['no page counts', 'ledger', () => null, app => app.put(aCommitment())],
    ['no version', 'version', () => null, () => {}],
    ['a long draft', 'page:1', same, app => app.dispatch(captureDrafted({ text: 'd'.repeat(9000) }))],
  ])('and %s waiting, each deletion is saved, and then all is', async (_, name, damage, change) => {
    const app = filled(await launchDamaged((await launchWith(all)).keyValue, name, damage))
    const { lost } = lossOf(app)
    change(app)
    let isSaved = await app.flush()
    expect(isSaved).toBe(false)
    for (let index = 3; !isSaved; index++) {
      app.dispatch(commitmentDeleted(all[index].id))
      isSaved = await app.flush()
      expect(storedText(app.keyValue, 'pa')).not.toContain(`"${all[index].id}"`)
      expect(lossOf(await relaunch(app.keyValue)).lost).toBe(lost)
    }
    expect((await relaunch(app.keyValue)).all()).toEqual(app.all())
  })

  test('a long history holds up neither its neighbours nor the settings', async () => {
    const app = filled(await launchWith(all))
    app.keyValue.capacity += 2000
    const neighbours = [done(all[1]), done(all[50])]
    ;[done(all[2]), ...neighbours].forEach(app.put)
    app.dispatch(settingsChosen({ defaultLeadMin: 15 }))
    expect(await app.flush()).toBe(false)
    const next = await relaunch(app.keyValue)
    expect(next.all()).toEqual(expect.arrayContaining([all[2], ...neighbours]))
    expect(next.getState().settings.defaultLeadMin).toBe(15)
  })

  test('a damaged commitment stays in its page, and is no unsaved change', async () => {
    const app = filled(await launchDamaged((await launchWith(all)).keyValue, 'page:1', cut))
    app.dispatch(lossDismissed())
    expect(await app.flush()).toBe(true)
    expect(storedText(app.keyValue, 'page')).toContain(all[1].title)
    expect(lossOf(await relaunch(app.keyValue)).lost).toBeUndefined()
  })

  test('data of format 1 can be deleted', async () => {
    const app = filled(await launch(createKeyValue(Object.entries(format1.rows))))
    for (const { id } of app.all()) {
      app.dispatch(commitmentDeleted(id))
      await app.flush()
      expect(storedText(app.keyValue, 'pa')).not.toContain(id)
    }
    expect(await app.flush()).toBe(true)
  })

  const asFormat1 = ({ rows }) =>
    createKeyValue(
      [...asFormat2({ rows }).rows]
        .filter(([key]) => /:(page|part):/.test(key))
        .map(([key, text]) => [
          key,
          text.replaceAll('{"v":2,', '{"v":1,').replace(/,"(dueDay|doneAt)":null/g, ''),
        ]),
    )

  test.each([
    [1, asFormat1],
    [2, asFormat2],
  ])('a commitment in parts can be deleted just after an upgrade from format %i', async (_, convert) => {
    const app = filled(await launch(convert((await launchWith(all)).keyValue)))
    app.dispatch(commitmentDeleted(all[2].id))
    expect(await app.flush()).toBe(true)
    expect((await relaunch(app.keyValue)).getState().commitments.ids).not.toContain(all[2].id)
  })

  test('a draft stays stored until its commitment is', async () => {
    const app = await launchWith(all)
    app.dispatch(captureDrafted({ text: 'Call mum' }))
    await app.flush()
    filled(app).put(aCommitment())
    app.dispatch(captureDrafted({ text: '' }))
    await app.flush()
    expect((await relaunch(app.keyValue)).getState().captureDraft.text).toBe('Call mum')
  })
})

describe('drafts', () => {
  test('typing writes only the row of its draft', async () => {
    const app = await launchWith(all)
    const writes = watchWrites(app.keyValue)
    app.dispatch(captureDrafted({ text: 'C' }))
    app.dispatch(replyTyped({ id: all[0].id, text: 'D' }))
    await app.flush()
    expect(writes).toEqual([`${PREFIX}captureDraft`, `${PREFIX}wordDrafts`])
  })

  test.each([1, 120])(
    'huge pastes into %i boxes keep their beginnings, in rows that can be read',
    async count => {
      const text = '約\u0001👍'.repeat(500_000)
      const app = await launchWith(all)
      app.dispatch(captureDrafted({ text }))
      all.slice(0, count).forEach(({ id }) => app.dispatch(replyTyped({ id, text })))
      expect(await app.flush()).toBe(true)
      expect(Math.max(...[...app.keyValue.rows.values()].map(bytesOf))).toBeLessThan(1e6)
      const next = await relaunch(app.keyValue)
      const { captureDraft, wordDrafts } = next.getState()
      expect([captureDraft.text, lossOf(next)]).toEqual([text.slice(0, MAX_DRAFT_LENGTH), {}])
      expect(Object.values(wordDrafts.replies).map(one => one.slice(0, MAX_LENGTH.note))).toEqual(
        Array(count).fill(text.slice(0, MAX_LENGTH.note)),
      )
    },
  )
})
