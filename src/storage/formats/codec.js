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

// A value that was damaged before the migration is just damaged. If the migration breaks a valid one, the fault is
// ours, so the error stops the launch and the stored value stays whole.
function migrateAndCheck(steps, kind, older, isValid, context) {
  try {
    const migrated = migrate(steps, kind, older, context)
    if (!isValid(migrated)) throw new Error(`The migration of a stored ${kind} failed`)
    return migrated
  } catch (error) {
    const oldChecks = steps[0].oldChecks?.[kind] ?? isValid
    if (oldChecks(older)) throw error
    return undefined
  }
}

/**
 * Turns values into stored JSON and back, given the text of the `version` row. Each stored value names its own
 * format in `v` and is migrated as it is read, so an upgrade has no rewrite that could be cut off half way.
 */
export function createCodec(versionRow, migrations) {
  const version = migrations.length + 1
  const declaredVersion = parseJson(versionRow)
  const isVersionRowValid = isVersion(declaredVersion)

  function refuseIfNewer(found) {
    if (found <= version) return
    throw Object.assign(new Error(`The data has format ${found}, above ${version}`), { kind: 'newer' })
  }

  if (isVersionRowValid) refuseIfNewer(declaredVersion)

  return {
    version,
    isVersionRowValid,
    stepsFrom: format => migrations.slice(format - 1),
    encode: (value, replacer) => JSON.stringify({ v: version, ...value }, replacer),

    /** The value in the current format, or undefined if it is damaged. Throws if the data must not be opened. */
    decode(kind, text, isValid, context) {
      const { v, ...value } = parseJson(text) ?? {}
      if (!isVersion(v)) return undefined
      // A release writes the `version` row before anything else. So where that row is valid, a higher `v` is damage.
      if (!isVersionRowValid) refuseIfNewer(v)
      if (v >= version) return v === version && isValid(value) ? value : undefined
      return migrateAndCheck(migrations.slice(v - 1), kind, value, isValid, context)
    },
  }
}

/** The text with which every stored value of this format begins. */
export const versionPrefixOf = format => `{"v":${format},`
