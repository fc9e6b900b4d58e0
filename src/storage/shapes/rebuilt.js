import { isAnyInstant, isFlag, isInstant, isText, listOf, orNull, shape } from './checks'

export const isEntitlement = shape({
  isPro: isFlag,
  expiresAt: orNull(isInstant),
  lastCheckedAt: orNull(isInstant),
  checkFailed: isFlag,
})

export const isNotifications = shape({
  scheduled: listOf(shape({ commitmentId: isText, localId: isText, fireAt: isAnyInstant, kind: isText })),
  usedButtons: listOf(shape({ commitmentId: isText, fireAt: isInstant })),
  installId: orNull(isText),
})
