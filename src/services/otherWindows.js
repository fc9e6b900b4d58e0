/** A phone runs one copy of the app, so only the web twin of this file has anything to do. */
export const otherWindows = { claim: () => {}, onClaimed: () => {} }
