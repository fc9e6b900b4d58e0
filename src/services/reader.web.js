/** The built-in reader is large, so it is a file of its own that the first screen does not wait for. */
export const loadReader = () => import('commitment-reader')

const AFTER_LAUNCH_MS = 1000

// Fetched ahead, or it would be missing just when it is needed most: offline. A failure is tried again by Capture.
setTimeout(() => navigator.onLine && loadReader().catch(() => {}), AFTER_LAUNCH_MS)
