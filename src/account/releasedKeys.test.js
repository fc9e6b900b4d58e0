import { launchPhone } from '../testing/accountPhone'
import { NOW } from '../testing/builders'
import format2 from './fixtures/accountKeys2.json'
import format3 from './fixtures/accountKeys3.json'

// Release 1.1.0 wrote the phones of format 2, and 1.2.0 those of format 3. They are never edited.
// release1Keys.test.js has those of 1.0.0.

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

const casesOf = phones =>
  Object.entries(phones).flatMap(([name, { opens, ...phone }]) =>
    opens.map(opening => ({ name, ...phone, ...opening })),
  )

describe.each([
  [2, format2],
  [3, format3],
])('format %i', (_, phones) => {
  test.each(casesOf(phones))(
    '$name shows $titles after $signIn',
    async ({ rows, token, accounts, ...opening }) => {
      const phone = await launchPhone(device => {
        Object.entries(rows).forEach(([key, text]) => device.keyValue.rows.set(key, text))
        accounts.forEach(([key, account]) => device.server.accounts.set(key, account))
        device.savedToken = token
      })
      if (opening.signIn !== 'launch') await phone[opening.signIn](opening.credentials)
      if (opening.earlierPassword) await phone.actions().openHiddenData(opening.earlierPassword)
      expect(phone.titles()).toEqual(opening.titles)
      expect(phone.details()).toMatchObject(opening.details ?? {})
    },
  )
})
