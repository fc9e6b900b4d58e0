const WITHIN_MS = 400
const WITHIN_DP = 32

/** Whether a touch, `{ x, y, time }`, comes so soon after a tap and so near it that it is the same gesture. */
export const isSecondTap = (touch, tap) =>
  Boolean(tap) && isSamePlace(touch, tap) && Math.abs(touch.time - tap.time) < WITHIN_MS

export const isSamePlace = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) < WITHIN_DP
