export function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

const isVersion = value => Number.isInteger(value) && value >= 1

// A record that was damaged before is only that. A sound one that a step breaks stops the load, to keep it whole.
function migrate(steps, kind, old, isSound, context) {
  try {
    const migrated = steps.reduce((value, step) => (step[kind] ? step[kind](value, context) : value), old)
    if (!isSound(migrated)) throw new Error(`The migration of a ${kind} record failed`)
    return migrated
  } catch (error) {
    const wasSound = steps[0].wasSound?.[kind] ?? isSound
    if (wasSound(old)) throw error
    return undefined
  }
}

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
    encode: (value, replacer) => JSON.stringify({ v: version, ...value }, replacer),

    /** The value in the current format, or undefined if it is damaged. Throws if it must not be opened. */
    decode(kind, text, isSound, context) {
      const { v, ...value } = parseJson(text) ?? {}
      if (!isVersion(v)) return undefined
      // The version row is written before any record of that version, so against a sound one `v` is wrong.
      if (!isVersionKnown) refuseNewer(v)
      if (v >= version) return v === version && isSound(value) ? value : undefined
      return migrate(migrations.slice(v - 1), kind, value, isSound, context)
    },
  }
}
