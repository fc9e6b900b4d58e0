import { DAY, toIso, toMs } from '../time'
import { hasPro, needsPro } from './limits'

const EXPIRY = toMs('2028-01-06T10:00Z')
const PRO = {
  isPro: true,
  expiresAt: toIso(EXPIRY),
  lastCheckedAt: toIso(EXPIRY - 30 * DAY),
  checkFailed: false,
}

test('Pro ends at the instant that it expires', () => {
  expect(hasPro(PRO, EXPIRY - 1)).toBe(true)
  expect(hasPro(PRO, EXPIRY)).toBe(false)
})

test('while the check fails, Pro holds for 7 days from the last one that succeeded', () => {
  const unchecked = { ...PRO, checkFailed: true }
  expect(hasPro(unchecked, EXPIRY - 23 * DAY)).toBe(true)
  expect(hasPro(unchecked, EXPIRY - 23 * DAY + 1)).toBe(false)
})

test.each([
  ['add', { openCount: 4 }, false],
  ['add', { openCount: 5 }, true],
  ['reopen', { openCount: 5 }, true],
  ['not_yet', { snoozeCount: 2 }, false],
  ['not_yet', { snoozeCount: 3 }, true],
  ['done', { openCount: 9, snoozeCount: 9 }, false],
])('%s with %j needs Pro: %s', (type, counts, expected) => expect(needsPro(type, counts)).toBe(expected))
