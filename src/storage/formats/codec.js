import { migrate } from './migrations'

/** The value of a JSON text, or undefined if it is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

const isVersion = value => Number.isInteger(value) && value >= 1

// A value that was damaged before the migration is just damaged. If the migration breaks a sound one, the fault is
// ours, so the error stops the launch and the stored value stays whole.
function migrateAndCheck(steps, kind, older, isSound, context) {
  try {
    const migrated = migrate(steps, kind, older, context)
    if (!isSound(migrated)) throw new Error(`The migration of a stored ${kind} failed`)
    return migrated
  } catch (error) {
    const wasSound = steps[0].wasSound?.[kind] ?? isSound
    if (wasSound(older)) throw error
    return undefined
  }
}

/**
 * Turns values into stored JSON and back, given the text of the `version` row. Each stored value names its own
 * format in `v` and is migrated as it is read, so an upgrade has no rewrite that a kill could leave half done.
 */
export function createCodec(versionRow, migrations) {
  const version = migrations.length + 1
  const declaredVersion = parseJson(versionRow)
  const isVersionRowSound = isVersion(declaredVersion)

  function refuseIfNewer(found) {
    if (found <= version) return
    throw Object.assign(new Error(`The data has format ${found}, above ${version}`), { kind: 'newer' })
  }

  if (isVersionRowSound) refuseIfNewer(declaredVersion)

  return {
    version,
    isVersionRowSound,
    stepsFrom: format => migrations.slice(format - 1),
    encode: (value, replacer) => JSON.stringify({ v: version, ...value }, replacer),

    /** The value in the current format, or undefined if it is damaged. Throws if the data must not be opened. */
    decode(kind, text, isSound, context) {
      const { v, ...value } = parseJson(text) ?? {}
      if (!isVersion(v)) return undefined
      // A release writes the `version` row before anything else. So where that row is sound, a higher `v` is damage.
      if (!isVersionRowSound) refuseIfNewer(v)
      if (v >= version) return v === version && isSound(value) ? value : undefined
      return migrateAndCheck(migrations.slice(v - 1), kind, value, isSound, context)
    },
  }
}

/** How every stored value of this format begins. */
export const openingOf = format => `{"v":${format},`
