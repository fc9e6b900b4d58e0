import assert from 'node:assert/strict'
import { assertAccessible, assertFits, assertInView, doubleTextSize } from './support/checks.mjs'
import { liveTheProposal, PROPOSAL_BEGINS } from './support/stories.mjs'
import { story } from './support/suite.mjs'

const scrollTo = (locator, block) =>
  locator.evaluate((element, at) => element.scrollIntoView({ block: at }), block)

story(
  'the timeline starts in the upper 55% of an overdue commitment that was moved and put off',
  async person => {
    await liveTheProposal(person)
    await person.page.reload()
    await person.sees('For the client', '1 of 3 “not yet” used')
    const { y, height } = await person.control('heading', 'Timeline').boundingBox()
    assert.ok(y + height < 0.55 * 844, `its heading ends at ${y + height}`)
  },
  { time: PROPOSAL_BEGINS },
)

for (const viewport of [
  { width: 375, height: 667 },
  { width: 320, height: 568 },
]) {
  story(
    `what a reply or Done brings is in view at ${viewport.width}x${viewport.height}, on Detail and Check-in`,
    async person => {
      async function replies() {
        await person.reply('hmm')
        await assertInView(person, person.page.getByRole('alert').filter({ hasText: "Couldn't tell" }))
        await assertInView(person, person.control('button', 'Keep as a note'))
        await person.reply('push to Friday 10am')
        await assertInView(person, person.page.getByRole('status').filter({ hasText: 'Understood' }))
        await assertInView(person, person.control('button', 'Apply'))
        await assertAccessible(person)
      }
      await liveTheProposal(person)
      await replies()
      await person.tap('Back')
      await person.openRow(/^Send the proposal/)
      await replies()
      await person.tap('Details')
      await scrollTo(person.control('heading', 'Timeline'), 'start')
      await person.tap('Done')
      await assertInView(person, person.control('button', 'On time'))
    },
    { time: PROPOSAL_BEGINS, viewport },
  )
}

for (const colorScheme of ['light', 'dark']) {
  story(
    `a late answer is dated and a note keeps its links, at 320 wide in the ${colorScheme} theme`,
    async person => {
      async function holds(...texts) {
        await person.sees(...texts)
        await assertAccessible(person)
        await assertFits(person)
      }
      await liveTheProposal(person)
      await person.tap('Add a note')
      await person.type('Note', 'Draft at https://example.com/p')
      await person.tap('Save')
      await person.tap('Done')
      await holds('Marked done today, 11:00', 'When did you do it?')

      await person.page.evaluate(() => (window.open = url => (window.opened = url)) && undefined)
      await person.tap('https://example.com/p', 'link')
      assert.equal(await person.page.evaluate(() => window.opened), 'https://example.com/p')
      assert.equal(await person.page.getByRole('dialog').count(), 0)

      await person.tap('Pick a time')
      await person.type('Done at', '2027-01-07T12:00')
      await holds('Pick a time no later than today, 11:00, when you marked it done')
      await person.type('Done at', '2027-01-05T12:00')
      await person.tap('Save')
      await holds('Done 1 day after it was due')
      await doubleTextSize(person)
      // The track places its labels once it has measured them again.
      await person.page.waitForFunction(() =>
        [...document.querySelectorAll('[data-testid=track-label]')].every(
          label => label.getBoundingClientRect().right <= window.innerWidth,
        ),
      )
      await assertFits(person)
    },
    { time: PROPOSAL_BEGINS, colorScheme, viewport: { width: 320, height: 1800 } },
  )
}

story(
  'a reload on Edit, Note or Reschedule leads back to Detail, and keeps a note being typed',
  async person => {
    await person.signUp()
    await person.add('Call mum', '2027-01-07T10:00')
    await person.openRow(/^Call mum/)
    for (const [opener, closer] of [
      ['Edit', 'Back'],
      ['Reschedule', 'Close'],
      ['Add a note', 'Save'],
    ]) {
      await person.tap(opener)
      if (opener === 'Add a note') await person.type('Note', 'Half a thought')
      await person.page.waitForTimeout(500)
      await person.page.reload()
      await person.tap(closer)
      await person.sees('Timeline')
    }
    await person.sees('Half a thought')
  },
)
