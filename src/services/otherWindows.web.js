const channel = new BroadcastChannel('commitment-tracker')

/** Tabs share one storage and would write over each other, so one at a time has it. */
export const otherWindows = {
  /** A claim that insists is obeyed even by a tab with unsaved changes. */
  claim: (insists = false) => channel.postMessage(insists),
  onClaimed: listener => channel.addEventListener('message', ({ data: insists }) => listener(insists)),
}
