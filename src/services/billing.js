import { DateTime } from 'luxon'
import { toIso, toMs } from '../domain/time'

const PRICE = '$19.99'
const NO_GRANT = { isPro: false, expiresAt: null }

const aYearAfter = ms => DateTime.fromMillis(ms, { zone: 'utc' }).plus({ years: 1 }).toMillis()

/**
 * A stand-in for the app store that takes no money. Buying grants a year of Pro, which renews automatically, as the
 * Paywall says. The end of the first year is stored with the account's data.
 * Setting `mode` to 'fail' makes every call reject, and 'refuse' declines both purchases and renewals.
 */
export function createBilling({ keyValue, keyPrefix, clock }) {
  const key = `${keyPrefix}grant`

  async function currentGrant() {
    const firstExpiry = await keyValue.getItem(key)
    if (!firstExpiry) return NO_GRANT
    let expiry = toMs(firstExpiry)
    while (billing.mode !== 'refuse' && expiry <= clock.now()) expiry = aYearAfter(expiry)
    return { isPro: expiry > clock.now(), expiresAt: toIso(expiry) }
  }

  async function buy() {
    if (billing.mode === 'refuse') return NO_GRANT
    await keyValue.setItem(key, toIso(aYearAfter(clock.now())))
    return currentGrant()
  }

  const unlessFailing = call => async () => {
    if (billing.mode === 'fail') throw new Error('The store cannot be reached')
    return call()
  }

  const billing = {
    mode: 'grant',
    getPlan: unlessFailing(() => PRICE),
    buy: unlessFailing(buy),
    restore: unlessFailing(currentGrant),
    checkEntitlement: unlessFailing(currentGrant),
  }
  return billing
}
