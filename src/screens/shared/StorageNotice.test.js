import { commitmentsImported } from '../../redux/CommitmentsSlice'
import { misses, sees, tap } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

async function withTwenty() {
  const app = await openSignedIn()
  await app.has('Call mum')
  const [first] = app.commitments()
  const others = Array.from({ length: 19 }, (_, n) => ({ ...first, id: `other-${n}` }))
  await app.dispatch(commitmentsImported(others))
  const keyOf = name => [...app.keyValue.rows.keys()].find(key => key.endsWith(`:${name}`))
  return { app, keyOf, rows: app.keyValue.rows }
}

test('a loss is told of at every launch until it is dismissed', async () => {
  const { app, keyOf, rows } = await withTwenty()
  await app.restart(() => rows.delete(keyOf('page:1')))
  await app.restart()
  sees("16 commitments were lost from this phone's storage. If you have an export, import it in Settings.")
  await tap('Dismiss')
  await app.restart()
  misses(/were lost/)
})

test('what cannot be counted, or may come back, is not called lost', async () => {
  const { app, keyOf, rows } = await withTwenty()
  await app.restart(() => app.keyValue.unreadable.add(keyOf('page:2')))
  sees(/^4 commitments can't be read, so they get no check-ins/)
  await app.restart(() => {
    app.keyValue.unreadable.clear()
    rows.set(keyOf('page:1'), '\0\0\0')
    rows.delete(keyOf('ledger'))
  })
  sees(/^Some of this phone's storage was damaged, so commitments may be missing/)
  misses(/can't be read/)
})
