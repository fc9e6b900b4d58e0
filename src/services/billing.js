import { DateTime } from 'luxon'
import { toIso, toMs } from '../domain/time'

const PRICE = '$19.99'
const NO_GRANT = { isPro: false, expiresAt: null }

/**
 * The local store: a fixed price, and a one-year grant kept with the account's data. It takes no money.
 * Setting `mode` to 'fail' makes every call reject, and 'refuse' makes a purchase grant nothing.
 */
export function createBilling({ keyValue, keyPrefix, clock }) {
  const key = `${keyPrefix}grant`

  async function currentGrant() {
    const expiresAt = await keyValue.getItem(key)
    return expiresAt ? { isPro: toMs(expiresAt) > clock.now(), expiresAt } : NO_GRANT
  }

  async function grantYear() {
    if (billing.mode === 'refuse') return NO_GRANT
    await keyValue.setItem(
      key,
      toIso(DateTime.fromMillis(clock.now(), { zone: 'utc' }).plus({ years: 1 }).toMillis()),
    )
    return currentGrant()
  }

  const reach = call => async () => {
    if (billing.mode === 'fail') throw new Error('The store cannot be reached')
    return call()
  }

  const billing = {
    mode: 'grant',
    getPlan: reach(() => PRICE),
    buy: reach(grantYear),
    restore: reach(currentGrant),
    checkEntitlement: reach(currentGrant),
  }
  return billing
}
