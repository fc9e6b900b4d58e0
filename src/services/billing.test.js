import { createKeyValue } from '../testing/fakeKeyValue'
import { createBilling } from './billing'

async function afterBuying() {
  let now = Date.parse('2027-01-06T10:00Z')
  const billing = createBilling({ keyValue: createKeyValue(), keyPrefix: 'ada:', clock: { now: () => now } })
  await billing.buy()
  function checkAt(time) {
    now = Date.parse(time)
    return billing.checkEntitlement()
  }
  return { billing, checkAt }
}

test.each([
  ['2028-01-06T09:59Z', '2028-01-06T10:00:00.000Z'],
  ['2028-01-06T10:00Z', '2029-01-06T10:00:00.000Z'],
  ['2031-06-01T10:00Z', '2032-01-06T10:00:00.000Z'],
])('Pro renews by itself: at %s it runs until %s', async (time, expiresAt) => {
  const { checkAt } = await afterBuying()
  expect(await checkAt(time)).toEqual({ isPro: true, expiresAt })
})

test('a store that refuses lets the paid year run out', async () => {
  const { billing, checkAt } = await afterBuying()
  billing.mode = 'refuse'
  expect((await checkAt('2028-01-06T09:59Z')).isPro).toBe(true)
  expect((await checkAt('2028-01-06T10:00Z')).isPro).toBe(false)
})
