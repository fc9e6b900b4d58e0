import assert from 'node:assert/strict'
import { assertAccessible, assertFits } from './support/checks.mjs'
import { story } from './support/suite.mjs'

const ACTIVE_IS_EMPTY = 'Nothing tracked yet — add your first commitment.'

story(
  'a new user captures a promise, is asked, answers, and finds it under Resolved after a restart',
  async (person, site) => {
    const hosts = new Set()
    person.page.on('request', request => hosts.add(new URL(request.url()).host))
    await person.signUp()
    await person.add('Send proposal to client', '2027-01-07T10:00')
    await person.skipTo('2027-01-07T10:00:30Z')
    await person.sees('Needs you · 1', 'Due now')
    assert.deepEqual(await person.notifications(), ['Commitment check-in'])
    await person.tapNotification()
    await person.sees('Did you send proposal to client?')
    await person.tap('Done')
    await person.sees('Nothing open')
    await person.page.reload()
    await person.tab('Resolved')
    await person.sees('Send proposal to client', 'Today 10:00')
    await person.tap('Cancelled', 'radio')
    await person.misses('Send proposal to client')
    assert.deepEqual([...hosts], [new URL(site.url).host, 'localhost:3000'])
  },
)

story('a sixth commitment needs Pro, which carries on with it and survives a restart', async person => {
  await person.signUp()
  for (const number of [1, 2, 3, 4, 5]) await person.add(`Promise ${number}`, '2027-01-07T10:00')
  await person.tap('Add')
  await person.sees('$19.99 a year, renewing automatically')
  await person.tap('Buy')
  await person.type('What did you promise?', 'Promise 6')
  await person.openRow('+1 h')
  await person.tap('Save')
  await person.sees('Promise 6')
  await person.page.reload()
  await person.tab('Settings')
  await person.sees('Pro')
})

story('two accounts in one browser stay apart, and a deleted one leaves nothing', async person => {
  const confirm = async name => {
    await person.tab('Settings')
    await person.openRow(name)
    await person.tap(name)
  }
  await person.signUp()
  await person.add('Call mum', '2027-01-07T10:00')
  await confirm('Sign out')
  await person.enter('Create account', `other-${person.email}`)
  await person.tap('Continue')
  await person.sees(ACTIVE_IS_EMPTY)
  await confirm('Delete account')
  await person.enter('Sign in', ` ${person.email.toUpperCase()} `)
  await person.sees('Call mum')
  await confirm('Delete account')
  await person.sees('Create account')
  assert.deepEqual(await person.page.evaluate(() => Object.keys(localStorage)), [])
})

story('a second tab takes the data over, so that neither writes over the other', async (person, site) => {
  await person.signUp()
  await person.add('Call mum', '2027-01-07T10:00')
  const second = await person.context.newPage()
  await second.goto(site.url)
  await second.getByText('Call mum').waitFor()
  await person.tap('Use it here')
  await person.sees('Call mum')
  await second.getByText('The app is open in another tab').waitFor()
})

story('a tab with changes that it cannot save keeps the data from a second tab', async (person, site) => {
  await person.signUp()
  await person.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError')
    }
  })
  await person.add('Call mum', '2027-01-07T10:00')
  const second = await person.context.newPage()
  await second.goto(site.url)
  await second.getByText('The app is open in another tab').waitFor()
  await person.sees('Call mum', "Couldn't save your latest changes. They are kept while the app is open.")
})

story('the keyboard cannot reach the buttons under a sheet', async person => {
  await person.signUp()
  await person.tap('Add')
  for (let press = 0; press < 8; press++) {
    await person.page.keyboard.press('Shift+Tab')
    assert.ok(await person.page.evaluate(() => document.activeElement.matches('body, [role=dialog] *')))
  }
})

for (const colorScheme of ['light', 'dark']) {
  story(
    `every screen is accessible and fits a small phone, in the ${colorScheme} theme`,
    async (person, site) => {
      async function check() {
        await assertAccessible(person)
        await assertFits(person)
      }
      await person.page.goto(site.url)
      await person.tap('Sign in')
      await check()
      await person.enter('Create account')
      await person.tap('AI processing', 'switch')
      await check()
      await person.tap('Continue')
      await person.interpret('Call mum tomorrow 6pm')
      await person.sees('Is this right?')
      await check()
      await person.tap('Confirm')
      await person.skipTo('2027-01-07T19:00:00Z')
      await check()
      await person.openRow('Call mum')
      await check()
      await person.tap('Done')
      await person.tab('Resolved')
      await check()
      await person.tab('Settings')
      await person.tap('Quiet hours', 'switch')
      await check()
      await person.openRow('Subscription')
      await check()
    },
    { colorScheme, viewport: { width: 320, height: 568 } },
  )
}
