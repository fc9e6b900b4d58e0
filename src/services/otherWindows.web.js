const channel = new BroadcastChannel('commitment-tracker')

/** Tabs share one storage and would write over each other, so the newest one takes it over. */
export const otherWindows = {
  claim: () => channel.postMessage('claimed'),
  onClaimed: listener => channel.addEventListener('message', listener),
}
