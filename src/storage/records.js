export function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

const isVersion = value => Number.isInteger(value) && value >= 1

/**
 * Turns values into stored records and back, given the text of the version row.
 * Each record carries its own version as `v`, so a migration needs no write that a kill could leave half done.
 */
export function createRecords(versionRow, migrations) {
  const version = migrations.length + 1
  const declared = parseJson(versionRow)
  const isVersionKnown = isVersion(declared)

  function refuseNewer(found) {
    if (found <= version) return
    throw Object.assign(new Error(`The data has format ${found}, above ${version}`), { kind: 'newer' })
  }

  if (isVersionKnown) refuseNewer(declared)

  return {
    version,
    isVersionKnown,
    encode: value => JSON.stringify({ v: version, ...value }),

    /** The value in the current format, or undefined if it is damaged. Throws if it must not be opened. */
    decode(kind, text, isSound) {
      const { v, ...value } = parseJson(text) ?? {}
      if (!isVersion(v)) return undefined
      // The version row is written before any record of that version, so against a sound one `v` is wrong.
      if (!isVersionKnown) refuseNewer(v)
      if (v >= version) return v === version && isSound(value) ? value : undefined

      const migrated = migrations
        .slice(v - 1)
        .reduce((old, step) => (step[kind] ? step[kind](old) : old), value)
      if (!isSound(migrated)) throw new Error(`The migration of a ${kind} record from format ${v} failed`)
      return migrated
    },
  }
}
