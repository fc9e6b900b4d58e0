import { launchPhone } from '../testing/accountPhone'
import { NOW } from '../testing/builders'
import phones from './fixtures/accountKeys2.json'

// Each phone's rows were written by release 1.1.0. They are never edited.

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

const cases = Object.entries(phones).flatMap(([name, { opens, ...phone }]) =>
  opens.map(opening => ({ name, ...phone, ...opening })),
)

test.each(cases)('$name shows $titles after $signIn', async ({ rows, token, accounts, ...opening }) => {
  const phone = await launchPhone(device => {
    Object.entries(rows).forEach(([key, text]) => device.keyValue.rows.set(key, text))
    accounts.forEach(([key, account]) => device.server.accounts.set(key, account))
    device.savedToken = token
  })
  if (opening.signIn !== 'launch') await phone[opening.signIn](opening.credentials)
  expect(phone.titles()).toEqual(opening.titles)
})
