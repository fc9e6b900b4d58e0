import { createKeyValue } from './fakeKeyValue'

const FORMAT_3_FIELDS = /,"(dueZone|zone|upgradeZone)":"[^"]*"|,"round":null|,"patterns":\[\]/g

/**
 * A copy of a store of one-off commitments, with its rows much as release 1.1.0 wrote them. It is for accounts too
 * large to keep as a fixture.
 */
export function asFormat2({ rows }) {
  const downgrade = text => text.replaceAll('{"v":3,', '{"v":2,').replace(FORMAT_3_FIELDS, '')
  return createKeyValue(
    [...rows].map(([key, text]) => [key, key.endsWith(':version') ? '2' : downgrade(text)]),
  )
}
