/** The built-in reader is large, so it is run only when it is first needed. */
export const loadReader = () => import('commitment-reader')
