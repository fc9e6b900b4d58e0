import { getDocumentAsync } from 'expo-document-picker'
import { Directory } from 'expo-file-system'
import { disk } from '../testing/fakeFileSystem'
import { files } from './files'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-file-system', () => require('../testing/fakeFileSystem').fileSystem)

beforeEach(() => Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://Documents')))

test("an export is saved in the user's folder, where removing the app's copies leaves it", async () => {
  expect(await files.share('a.json', 'text')).toBe('saved')
  await files.removeCopies()
  expect(disk.texts.get('content://Documents/a.json')).toBe('text')
})

test('backing out of the folder picker is no failure, but any other error is', async () => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' })
  expect(await files.share('a.json', 'text')).toBe('cancelled')
  Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('No activity'))
  await expect(files.share('a.json', 'text')).rejects.toThrow('No activity')
})

test('a failed write leaves no part of a file', async () => {
  Object.assign(disk, { free: 3, failure: new Error('Kein Speicherplatz') })
  await expect(files.share('a.json', 'some text')).rejects.toMatchObject({ kind: 'diskFull' })
  expect([...disk.texts.keys()]).toEqual(['cache/font.ttf'])
})

function pickFile(asset) {
  disk.texts.set('content://chosen', '{}')
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'content://chosen', ...asset }] })
  return files.pick()
}

test("a chosen file's size is known with nothing copied", async () => {
  const { size, text } = await pickFile({ size: 4e9 })
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false })
  expect([size, await text(), disk.texts.size]).toEqual([4e9, '{}', 2])
})

test('a file whose provider gives no size is measured by a copy, which is removed later', async () => {
  const { size, text } = await pickFile({ size: null })
  expect([size, await text()]).toEqual([2, '{}'])
  await files.removeCopies()
  expect([...disk.texts.keys()]).toEqual(['cache/font.ttf', 'content://chosen'])
})
