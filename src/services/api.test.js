import { createApi } from './api'
import { serverUrl } from './serverUrl'

const answering = (status, json) => async () => ({
  status,
  ok: status < 300,
  json: async () => JSON.parse(json),
})
const failureOf = (fetch, baseUrl = 'https://server.test') =>
  createApi({ baseUrl, fetch })
    .deleteAccount('token')
    .then(
      () => 'none',
      error => error.kind,
    )

test.each([
  ['no network', () => Promise.reject(new TypeError()), 'offline'],
  ['an ended token', answering(401, '{"error":{"code":"unauthorized"}}'), 'unauthorized'],
  ["a proxy's own 401", answering(401, '<html>'), 'unknown'],
  ["a Wi-Fi login page's 200", answering(200, '<html>'), 'unknown'],
  ['a server fault', answering(500, '{"error":{"code":"internal"}}'), 'unknown'],
])('%s is a failure of its own kind, tried once', async (name, answer, kind) => {
  const fetch = jest.fn(answer)
  expect(await failureOf(fetch)).toBe(kind)
  expect(fetch).toHaveBeenCalledTimes(1)
})

test('the server counts as reachable if anything answers, even with an error', async () => {
  const isReachable = fetch => createApi({ baseUrl: 'https://server.test', fetch }).isReachable()
  expect(await isReachable(answering(404, '<html>'))).toBe(true)
  expect(await isReachable(() => Promise.reject(new TypeError()))).toBe(false)
})

test('a release build calls only an HTTPS address', async () => {
  const inRelease = apiUrl => serverUrl({ extra: { apiUrl, apiPort: '3000' } }, false)
  expect([undefined, 'http://server.test', 'https://server.test'].map(inRelease)).toEqual([
    null,
    null,
    'https://server.test',
  ])
  expect(await failureOf(answering(204), null)).toBe('insecure')
})

test('in development a phone calls the machine that serves the app', () => {
  expect(serverUrl({ extra: { apiPort: '3000' }, hostUri: 'laptop.test:8081' }, true)).toBe(
    'http://laptop.test:3000',
  )
})
