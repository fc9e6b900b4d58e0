/** The built-in reader is large, so it is a file of its own that the first screen does not wait for. */
export const loadReader = () => import('commitment-reader')

const AFTER_LAUNCH_MS = 1000

// The reader is fetched soon after launch, so that it is there offline. If that fails, Capture tries again.
setTimeout(() => navigator.onLine && loadReader().catch(() => {}), AFTER_LAUNCH_MS)
