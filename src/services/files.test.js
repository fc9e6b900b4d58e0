import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { files } from './files'

const mockDisk = { texts: new Map(), free: Infinity, failure: null }

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: {
    cache: 'cache',
    get availableDiskSpace() {
      return mockDisk.free
    },
  },
  Directory: function (...names) {
    const inside = [...mockDisk.texts.keys()].filter(uri => uri.startsWith(`${names.join('/')}/`))
    return { exists: inside.length > 0, delete: () => inside.forEach(uri => mockDisk.texts.delete(uri)) }
  },
  File: function (...names) {
    const uri = names.join('/')
    return {
      uri,
      size: mockDisk.texts.get(uri)?.length,
      create: () => mockDisk.texts.set(uri, ''),
      text: async () => mockDisk.texts.get(uri),
      write(text) {
        if (mockDisk.failure) throw mockDisk.failure
        mockDisk.texts.set(uri, text)
      },
    }
  },
}))

beforeEach(() => {
  Object.assign(mockDisk, { texts: new Map([['cache/font.ttf', '']]), free: Infinity, failure: null })
  jest.clearAllMocks()
})

test('the latest export and a picked file stay until they are forgotten', async () => {
  await files.share('a.json', 'first')
  await files.share('b.json', 'second')
  expect(shareAsync).toHaveBeenLastCalledWith('cache/export/b.json', expect.anything())
  getDocumentAsync.mockImplementation(async () => {
    mockDisk.texts.set('cache/DocumentPicker/1.json', '{}')
    return { canceled: false, assets: [{ name: 'mine.json', uri: 'cache/DocumentPicker/1.json' }] }
  })
  const { name, size, text } = await files.pick()
  expect([name, size, await text()]).toEqual(['mine.json', 2, '{}'])
  expect([...mockDisk.texts.values()]).toEqual(['', 'second', '{}'])
  await files.forget()
  expect([...mockDisk.texts.keys()]).toEqual(['cache/font.ttf'])
})

test.each([
  [3, 'diskFull'],
  [1e9, 'unknown'],
])('a failed write with %i bytes free is %s, and shares and leaves nothing', async (free, kind) => {
  Object.assign(mockDisk, { free, failure: new Error('Kein Speicherplatz') })
  await expect(files.share('a.json', 'some text')).rejects.toMatchObject({ kind })
  expect([shareAsync.mock.calls, mockDisk.texts.size]).toEqual([[], 1])
})
