// A row is one key of AsyncStorage with its text.

// A UTF-16 unit takes at most 3 bytes of UTF-8, so a row of this length stays under 1 MB.
export const MAX_ROW_LENGTH = 330_000

// iOS keeps a value of up to 1,024 characters in a shared manifest. When a longer one shrinks to that,
// it deletes the value's file before it saves the manifest, and the row is lost if the app is killed in between.
// So rows that can shrink are padded with spaces to this length.
export const PADDED_ROW_LENGTH = 1025

const endsInsideEmoji = text => /[\ud800-\udbff]/.test(text.at(-1))

/** The text in pieces that each fit a row. Half an emoji would not survive being stored as UTF-8. */
export function splitIntoRows(text) {
  if (text.length <= MAX_ROW_LENGTH) return [text]
  const cut = MAX_ROW_LENGTH - (endsInsideEmoji(text.slice(0, MAX_ROW_LENGTH)) ? 1 : 0)
  return [text.slice(0, cut), ...splitIntoRows(text.slice(cut))]
}

/** Finds the rows "<kind>:1", "<kind>:2"… among `allNames`, in order. `nextName` gives a name that is still unused. */
export function numberedRows(kind, allNames) {
  const pattern = new RegExp(`^${kind}:\\d+$`)
  const includes = name => pattern.test(name)
  const numberOf = name => Number(name.slice(kind.length + 1))
  const names = allNames.filter(includes).sort((a, b) => numberOf(a) - numberOf(b))
  let lastNumber = names.length > 0 ? numberOf(names.at(-1)) : 0
  return { names, includes, nextName: () => `${kind}:${++lastNumber}` }
}

/** One account's rows, each named by its key without the account's prefix. */
export function openRows(keyValue, keyPrefix) {
  const keyOf = name => keyPrefix + name
  const nameOf = key => key.slice(keyPrefix.length)

  // A multiGet fails as a whole if one of its rows cannot be read, so this finds out which.
  async function readOneByOne(keys) {
    const pairs = []
    for (const key of keys) pairs.push([key, await keyValue.getItem(key).catch(() => undefined)])
    return pairs
  }

  return {
    list: async () => (await keyValue.getAllKeys()).filter(key => key.startsWith(keyPrefix)).map(nameOf),

    /** A Map from name to text, which is null if there is no such row and undefined if it cannot be read. */
    async read(names) {
      const keys = names.map(keyOf)
      const pairs = await keyValue.multiGet(keys).catch(() => readOneByOne(keys))
      return new Map(pairs.map(([key, text]) => [nameOf(key), text]))
    },

    set: (name, text) => keyValue.setItem(keyOf(name), text),
    remove: names => keyValue.multiRemove(names.map(keyOf)),
  }
}

/** Whether the row with this name exists, but `read` could not give its text. */
export const isUnreadable = (texts, name) => texts.has(name) && texts.get(name) == null

/** Runs a write whose failure must not hold up later writes, and resolves to whether it worked. */
export const tryWrite = write =>
  write().then(
    () => true,
    () => false,
  )
