/** The disk behind `fileSystem`. `texts` maps each file's URI to its text, and a set `failure` fails every write. */
export const disk = {}

beforeEach(() => {
  Object.assign(disk, { texts: new Map([['cache/font.ttf', '']]), free: Infinity, failure: null })
})

const uriOf = parts => parts.map(part => part.uri ?? part).join('/')

function File(...parts) {
  const uri = uriOf(parts)
  return {
    uri,
    get size() {
      return disk.texts.get(uri)?.length
    },
    get exists() {
      return disk.texts.has(uri)
    },
    create: () => disk.texts.set(uri, ''),
    delete: () => disk.texts.delete(uri),
    copy: async target => disk.texts.set(target.uri, disk.texts.get(uri)),
    text: async () => disk.texts.get(uri),
    write(text) {
      if (disk.failure) throw disk.failure
      disk.texts.set(uri, text)
    },
  }
}

function Directory(...parts) {
  const uri = uriOf(parts)
  const inside = [...disk.texts.keys()].filter(other => other.startsWith(`${uri}/`))
  return {
    uri,
    exists: inside.length > 0,
    create: () => {},
    delete: () => inside.forEach(other => disk.texts.delete(other)),
    createFile(name) {
      const file = File(uri, name)
      file.create()
      return file
    },
  }
}

/** Stands in for the parts of expo-file-system that the app uses. */
export const fileSystem = {
  File,
  Directory: Object.assign(Directory, { pickDirectoryAsync: jest.fn() }),
  Paths: {
    cache: 'cache',
    get availableDiskSpace() {
      return disk.free
    },
  },
}
