const channel = new BroadcastChannel('commitment-tracker')

/** Browser tabs share one storage and would write over each other, so only the tab that claimed it last uses it. */
export const otherWindows = {
  /** Tells the other tabs to close their account. One with unsaved changes obeys only if the claim is forced. */
  claim: ({ isForced = false } = {}) => channel.postMessage(isForced),
  onClaimed: listener => channel.addEventListener('message', ({ data: isForced }) => listener({ isForced })),
}
