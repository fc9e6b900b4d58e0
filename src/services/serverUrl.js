/** A release build takes only an HTTPS address. Development falls back to the machine that serves the app. */
export function serverUrl({ extra: { apiUrl, apiPort }, hostUri }, isDevelopment = __DEV__) {
  if (!isDevelopment) return /^https:\/\//i.test(apiUrl ?? '') ? apiUrl : null
  return apiUrl || `http://${hostUri?.replace(/:\d+.*$/, '') ?? 'localhost'}:${apiPort}`
}
