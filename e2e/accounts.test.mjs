import assert from 'node:assert/strict'
import { assertAccessible, assertFits } from './support/checks.mjs'
import { story } from './support/suite.mjs'

const SMALL_PHONE = { viewport: { width: 320, height: 568 } }

const inDialog = (person, name) => person.page.getByRole('dialog').getByRole('button', { name, exact: true })

/** A browser logs each failed request, and these stories cause one. */
const expectFailedRequest = ({ errors }, cause) => assert.match(errors.splice(0).join(), cause)

story('someone who forgot their password gets their commitments into a new account', async person => {
  const { page } = person
  await person.signUp()
  await person.add('Return the drill', '2027-01-08T10:00')
  await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('Return the drill'))
  // A restored backup has everything but the token.
  await page.evaluate(() => localStorage.removeItem('token'))
  await page.reload()
  await person.sees('Check-ins are paused')
  await person.type('Password', 'not the password')
  await person.tap('Sign in')
  await person.sees('Wrong password')
  expectFailedRequest(person, /^[^,]*401[^,]*$/)
  await assertAccessible(person)
  await assertFits(person)

  await person.tap('Forgot password?')
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    person.press(inDialog(person, 'Export')),
  ])
  await person.tap('Close')
  await person.enter('Create account', `new.${person.email}`)
  await person.tap('Continue')
  await person.tab('Settings')
  await person.openRow(/^Import/)
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), person.tap('Choose a file')])
  await chooser.setFiles(await download.path())
  await person.tap('Import 1 commitment')
  await person.tap('Go to Active')
  await person.sees('Return the drill')
})

story('once the server has lost an account, only its password opens the data', async person => {
  async function loseAccountAndSignOut() {
    await person.page.evaluate(() =>
      fetch('http://localhost:3000/account', {
        method: 'DELETE',
        headers: { authorization: `Bearer ${localStorage.token}` },
      }),
    )
    await person.tab('Settings')
    await person.openRow('Sign out')
    await Promise.all([person.page.waitForEvent('console'), person.press(inDialog(person, 'Sign out'))])
    expectFailedRequest(person, /^[^,]*401[^,]*$/)
  }

  await person.signUp()
  await person.add('Return the drill', '2027-01-08T10:00')
  await loseAccountAndSignOut()
  await person.type('E-mail', person.email)
  await person.type('Password', "a stranger's password")
  await person.tap('Create account')
  await person.tap('Continue')
  await person.sees(/^Nothing tracked yet/)
  await loseAccountAndSignOut()
  await person.enter('Create account')
  await person.sees('Return the drill')
})

story(
  'a failed Delete account is in view on a small phone, and the next try erases everything',
  async person => {
    await person.signUp()
    await person.tab('Settings')
    await person.openRow('Delete account')
    await person.context.setOffline(true)
    await person.press(inDialog(person, 'Delete account'))
    await person.sees('No connection')
    const { y, height } = await person.control('heading', 'No connection').boundingBox()
    assert.ok(y >= 0 && y + height <= SMALL_PHONE.viewport.height)
    expectFailedRequest(person, /^[^,]*DISCONNECTED$/)
    await person.context.setOffline(false)
    await person.tap('Try again')
    await person.sees('Create account')
    assert.deepEqual(await person.page.evaluate(() => Object.keys(localStorage)), [])
  },
  SMALL_PHONE,
)
