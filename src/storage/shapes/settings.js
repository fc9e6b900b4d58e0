import { zoneNamed } from 'commitment-reader/zone'
import { MAX_LEAD_MIN } from '../../domain/commitment/lead'
import { isAmount, isFlag, isInstant, isText, isTimeOfDay, listOf, oneOf, orNull, shape } from './checks'

// The two times stand or fall together. Quiet hours that end when they start would never end.
const isQuietTime = (value, { quietStart, quietEnd }) =>
  [quietStart, quietEnd].every(orNull(isTimeOfDay)) && (!quietStart || quietStart !== quietEnd)

const SETTINGS = new Map(
  Object.entries({
    onboarded: isFlag,
    aiConsent: isFlag,
    notificationsOn: isFlag,
    lockPreview: oneOf(['full', 'hidden']),
    quietStart: isQuietTime,
    quietEnd: isQuietTime,
    defaultLeadMin: value => isAmount(value) && value <= MAX_LEAD_MIN,
    timezone: value => isText(value) && zoneNamed(value).isValid,
    lastQuietHours: shape({ quietStart: isTimeOfDay, quietEnd: isTimeOfDay }),
    pinned: listOf(shape({ commitmentId: isText, key: isText, fireAt: isInstant })),
  }),
)

/** The settings without those that are damaged, which then take their defaults. */
export const soundSettings = settings =>
  Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => SETTINGS.get(name)?.(value, settings) ?? true),
  )
