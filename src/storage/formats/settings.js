import { zoneNamed } from 'commitment-reader/zone'
import { MAX_DEFAULT_LEAD_MIN } from '../../domain/commitment/lead'
import { isZeroOrMore, isFlag, isText, isTimeOfDay, oneOf, orNull, shape } from './checks'
import { areTimeOverrides } from './otherRows'

// The two times stand or fall together. Quiet hours that end when they start would never end.
const isQuietTime = (value, { quietStart, quietEnd }) =>
  [quietStart, quietEnd].every(orNull(isTimeOfDay)) && (!quietStart || quietStart !== quietEnd)

const isZone = value => isText(value) && zoneNamed(value).isValid

const SETTINGS = new Map(
  Object.entries({
    onboarded: isFlag,
    aiConsent: isFlag,
    notificationsOn: isFlag,
    lockPreview: oneOf(['full', 'hidden']),
    quietStart: isQuietTime,
    quietEnd: isQuietTime,
    defaultLeadMin: value => isZeroOrMore(value) && value <= MAX_DEFAULT_LEAD_MIN,
    timezone: isZone,
    isZoneOfferDismissed: isFlag,
    lastQuietHours: shape({ quietStart: isTimeOfDay, quietEnd: isTimeOfDay }),
    upgradeZone: isZone,
    timeOverrides: areTimeOverrides,
  }),
)

/** The settings without those that are damaged, which then take their defaults. */
export const validSettings = settings =>
  Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => SETTINGS.get(name)?.(value, settings) ?? true),
  )
