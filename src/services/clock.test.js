import { getCalendars } from 'expo-localization'
import { clock } from './clock'

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-GB' }],
}))

test.each([
  ['Europe/London', 'Europe/London'],
  ['GMT+1', 'UTC+1'],
  ['GMT-03:30', 'UTC-3:30'],
  ['Nowhere/Known', 'system'],
  [null, 'system'],
])('a phone in %s keeps time in %s', (timeZone, timezone) => {
  getCalendars.mockReturnValue([{ timeZone, uses24hourClock: false }])
  expect(clock.preferences()).toEqual({ timezone, uses24h: false, locale: 'en-GB' })
})
