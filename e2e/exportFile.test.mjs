import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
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
  await second.sees(/^Commitments are not kept on the server/)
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

story('a file that does not fit the browser’s storage is refused, and leaves it as it was', async person => {
  await person.signUp()
  await person.add('Book the dentist', '2027-01-09T10:00')
  const file = await exportFrom(person)
  const [one] = commitmentsIn(file)
  const commitments = Array.from({ length: 2500 }, (_, index) => ({
    ...one,
    id: `other-${index}`,
    events: [{ ...one.events[0], id: `event-${index}`, note: 'A long note. '.repeat(130) }],
  }))
  const buffer = Buffer.from(JSON.stringify({ ...JSON.parse(file.buffer), commitments }))
  const storedPages = () =>
    person.page.evaluate(() => Object.entries(localStorage).filter(([key]) => key.includes(':page:')))
  const before = await storedPages()

  await person.openRow(/^Import/)
  await choose(person, { ...file, buffer })
  await person.tap('Import 2500 commitments')
  await person.sees(/^There isn't room to save all of this file/)
  assert.deepEqual(await storedPages(), before)
})
