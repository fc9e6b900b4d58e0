import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { assertAccessible, assertFits } from './support/checks.mjs'
import { arrive } from './support/person.mjs'
import { story } from './support/suite.mjs'

async function exportFrom(person) {
  await person.tab('Settings')
  const [download] = await Promise.all([person.page.waitForEvent('download'), person.openRow(/^Export/)])
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/json',
    buffer: await readFile(await download.path()),
  }
}

async function choose(person, file) {
  const [chooser] = await Promise.all([person.page.waitForEvent('filechooser'), person.tap('Choose a file')])
  await chooser.setFiles(file)
}

const commitmentsIn = ({ buffer }) => JSON.parse(buffer).commitments

story('an account’s commitments move to a second browser by file', async (first, site) => {
  await first.signUp()
  await first.add('Send Zoë the proposal 👍', '2027-01-08T10:00')
  await first.add('Book the dentist', '2027-01-09T10:00')
  await first.openRow('Book the dentist')
  await first.tap('Done')
  await first.tap('Back')
  await first.context.setOffline(true)
  const file = await exportFrom(first)
  assert.equal(file.name, 'commitments-2027-01-06.json')

  const second = await arrive(site, { time: '2027-01-06T12:00:00Z' })
  await second.page.goto(site.url)
  await second.enter('Sign in', first.email)
  await second.tap('Continue')
  await second.sees(/^Commitments live only on the phone where they were added/)
  await second.tap('Import')
  await choose(second, file)
  await second.sees('Found 2 commitments', '2 are new to this phone.')
  await assertAccessible(second)
  await assertFits(second)
  await second.tap('Import 2 commitments')
  await second.tap('Go to Active')
  await second.page.reload()
  await second.sees('Send Zoë the proposal 👍')
  assert.deepEqual(commitmentsIn(await exportFrom(second)), commitmentsIn(file))

  await second.openRow(/^Import/)
  await choose(second, file)
  await second.sees('All 2 commitments are already here')
  await second.leave()
})
