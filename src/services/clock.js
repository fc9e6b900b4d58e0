import { getCalendars, getLocales } from 'expo-localization'
import { Info } from 'luxon'

// Hermes keeps a stale zone in Date after the phone's changes, so the zone goes to Luxon by name where it can.
function usableZone(name) {
  const zone = name && Info.normalizeZone(name.replace(/^GMT(?=[+-])/, 'UTC'))
  return zone?.isValid ? zone.name : 'system'
}

const localeUses24h = () => !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12

export const clock = {
  now: () => Date.now(),
  preferences() {
    const [{ timeZone, uses24hourClock }] = getCalendars()
    return {
      timezone: usableZone(timeZone),
      uses24h: uses24hourClock ?? localeUses24h(),
      locale: getLocales()[0].languageTag,
    }
  },
}
