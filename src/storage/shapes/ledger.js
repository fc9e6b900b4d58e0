import { isAmount, isFlag, listOf, oneOf, orNull, recordOf, shape } from './checks'

export const isLedger = shape({
  held: recordOf(isAmount),
  loss: shape({ count: isAmount, isUncounted: isFlag, reset: listOf(oneOf(['settings', 'draft'])) }),
  dismissedUnread: orNull(isAmount),
  offersImport: isFlag,
})
