import { act, renderHook } from '@testing-library/react-native'
import '../../i18n'
import { commitmentsImported } from '../../redux/CommitmentsSlice'
import { withDrill } from '../../testing/accountPhone'
import { NOW } from '../../testing/builders'
import { done, someCommitments } from '../../testing/storedApp'
import { useExportAttempt } from './useExportAttempt'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

async function wordsAfter(exportFile) {
  const { result } = renderHook(() => useExportAttempt(exportFile))
  await act(result.current.start)
  return result.current.outcome?.body ?? ''
}

test.each([
  ['saved', false, /^The file is in the folder that you chose/],
  ['handedOver', false, /^$/],
  ['handedOver', true, /^Import takes files of up to \d+ MB/],
  ['saved', true, /^Import takes files of up to \d+ MB/],
  ['cancelled', true, /^$/],
])('an export that was %s (too large: %s) says %s', async (delivery, isTooLarge, words) => {
  const unreadable = { count: 0, isUncounted: false }
  expect(await wordsAfter(async () => ({ delivery, unreadable, isTooLarge }))).toMatch(words)
})

test('an export says how many commitments it could not read, from an open account and from Welcome', async () => {
  const phone = await withDrill('signUp')
  phone.account().store.dispatch(commitmentsImported(someCommitments(16).map(done)))
  await phone.restart(() => phone.keyValue.unreadable.add(phone.keys().find(key => key.endsWith(':page:2'))))
  const lacksOne = /^1 commitment can't be read just now, and is not in the file/
  expect(await wordsAfter(phone.account().storage.exportFile)).toMatch(lacksOne)
  await phone.get401()
  expect(await wordsAfter(phone.state().expired.exportFile)).toMatch(lacksOne)
})
