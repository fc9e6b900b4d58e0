import {
  isZeroOrMore,
  isAnyInstant,
  isFlag,
  isInstant,
  isText,
  listOf,
  oneOf,
  orNull,
  recordOf,
  shape,
} from './checks'

// The checks for every row but the commitments, the settings and the capture draft.

export const isWordDrafts = shape({ replies: recordOf(isText), notes: recordOf(recordOf(isText)) })

export const isDeletedIds = shape({ ids: listOf(isText) })

export const isEntitlement = shape({
  isPro: isFlag,
  expiresAt: orNull(isInstant),
  lastCheckedAt: orNull(isInstant),
  checkFailed: isFlag,
})

export const areTimeOverrides = listOf(shape({ commitmentId: isText, key: isText, fireAt: isInstant }))

export const isNotifications = shape({
  scheduled: listOf(shape({ commitmentId: isText, localId: isText, fireAt: isAnyInstant, kind: isText })),
  usedButtons: listOf(shape({ commitmentId: isText, fireAt: isInstant })),
  installId: orNull(isText),
  timeOverrides: orNull(areTimeOverrides),
})

export const isPageCounts = shape({
  held: recordOf(isZeroOrMore),
  loss: shape({ count: isZeroOrMore, isUncounted: isFlag, reset: listOf(oneOf(['settings', 'draft'])) }),
  dismissedUnread: orNull(isZeroOrMore),
  offersImport: isFlag,
})
