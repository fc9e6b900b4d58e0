import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { disk } from '../testing/fakeFileSystem'
import { files } from './files'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-file-system', () => require('../testing/fakeFileSystem').fileSystem)

beforeEach(() => jest.clearAllMocks())

test('the latest export and a picked file stay until the copies are removed', async () => {
  await files.share('a.json', 'first')
  await files.share('b.json', 'second')
  expect(shareAsync).toHaveBeenLastCalledWith('cache/export/b.json', expect.anything())
  getDocumentAsync.mockImplementation(async () => {
    disk.texts.set('cache/DocumentPicker/1.json', '{}')
    return { canceled: false, assets: [{ name: 'mine.json', uri: 'cache/DocumentPicker/1.json' }] }
  })
  const { name, size, text } = await files.pick()
  expect([name, size, await text()]).toEqual(['mine.json', 2, '{}'])
  expect([...disk.texts.values()]).toEqual(['', 'second', '{}'])
  await files.removeCopies()
  expect([...disk.texts.keys()]).toEqual(['cache/font.ttf'])
})

test.each([
  [3, 'diskFull'],
  [1e9, 'unknown'],
])('a failed write with %i bytes free is %s, and shares and leaves nothing', async (free, kind) => {
  Object.assign(disk, { free, failure: new Error('Kein Speicherplatz') })
  await expect(files.share('a.json', 'some text')).rejects.toMatchObject({ kind })
  expect([shareAsync.mock.calls, disk.texts.size]).toEqual([[], 1])
})
