export const serverUrl = ({ extra: { apiUrl, apiPort } }) =>
  apiUrl || `${window.location.protocol}//${window.location.hostname}:${apiPort}`
