import assert from 'node:assert/strict'
import { assertAccessible, assertFits, doubleTextSize } from './support/checks.mjs'
import { liveTheAwkwardOne, liveTheProposal, LONG_NOTE, PROPOSAL_BEGINS } from './support/stories.mjs'
import { story } from './support/suite.mjs'

const TALL = { width: 390, height: 1800 }

for (const colorScheme of ['light', 'dark']) {
  story(
    `three weeks of one commitment, in the ${colorScheme} theme`,
    async person => {
      async function says(...texts) {
        await person.sees(...texts)
        await assertAccessible(person)
      }
      await person.signUp()
      await person.add('Send the proposal', '2027-01-07T17:00')
      await person.openRow('Send the proposal')
      await says('Due in 1 day', 'Next: check-in', 'Tomorrow 17:00')

      await person.skipTo('2027-01-07T17:05:00Z')
      await says('Needs you', 'Overdue by 5 minutes', 'Check-in')

      await person.tap('Not yet')
      await person.writeNote('Not yet', 'Waiting on finance')
      await says(
        'Next: asking again',
        'Tomorrow 17:05',
        'Due date unchanged',
        '1 of 3 “not yet” used',
        'Waiting on finance',
      )

      await person.skipTo('2027-01-10T18:00:00Z')
      await person.openRow('3 check-ins, no answer yet')
      await says(
        'Overdue by 3 days',
        'Since Fri 8 Jan · Hide',
        'Yesterday',
        'The last check-in has no answer',
      )
      await person.openRow('3 check-ins, no answer yet')

      await person.tap('Reschedule')
      await person.openRow('Next week')
      await says('Due Sun 17 Jan, 17:00 · moved once', 'First due', '7 Jan', '10 days later · picked by hand')

      await person.tap('Edit')
      await person.type('Who for', 'Priya')
      await person.openRow(/^Check in/)
      await person.tap('1 hour before', 'radio')
      await person.tap('Save')
      await says(
        'For Priya',
        'Check in 1 hour before',
        'Edited',
        '1 hour before it is due',
        'Sun 17 Jan, 16:00',
      )

      await person.skipTo('2027-01-17T14:00:00Z')
      await person.tap('Done')
      await says('Done 3 hours before it was due', 'Open for 11 days · 4 check-ins', '3 hours early')

      await person.skipTo('2027-01-26T09:00:00Z')
      await person.tap('Reopen')
      await says('Due today, 10:00 · moved twice', '9 days later · moved by reopening, as it had passed')

      await person.skipTo('2027-01-27T10:00:00Z')
      await person.tap('Cancel it')
      await person.sees('Undo')
      await person.page.reload()
      await says('Cancelled 1 day after it was due', 'Reopen', 'Created')
    },
    { colorScheme, viewport: TALL },
  )
}

story(
  'Share gives the status and history as plain text',
  async person => {
    await liveTheProposal(person)
    await person.tap('More options')
    await person.tap('Share', 'menuitem')
    await person.sees('Copied as text')
    const text = await person.page.evaluate(() => navigator.clipboard.readText())
    assert.match(
      text,
      /^Send the proposal\nNeeds you · Overdue by 2 days\nDue Mon 4 Jan 2027, 10:00 · moved once\n/,
    )
    assert.match(
      text,
      /Thu 31 Dec 2026\n- Rescheduled, 17:04, Thu 31 Dec 2026, 17:00 → Mon 4 Jan 2027, 10:00/,
    )
  },
  { time: PROPOSAL_BEGINS },
)

story(
  'it holds at 320 wide and 200% text, with long, right-to-left and marked-up words',
  async person => {
    await liveTheAwkwardOne(person)
    await person.sees(LONG_NOTE)
    assert.equal(await person.page.locator('b, i').count(), 0)
    assert.equal(
      await person.page.getByText(LONG_NOTE).evaluate(note => getComputedStyle(note).direction),
      'rtl',
    )
    await person.tap('Edit')
    await person.type('Who for', 'W'.repeat(80))
    await person.tap('Save')
    await person.sees('Edited')
    await assertFits(person)
    await assertAccessible(person)
    await doubleTextSize(person)
    await assertFits(person)
  },
  { viewport: { ...TALL, width: 320 } },
)

story(
  "a link to an unknown commitment says so, and the browser's Back asks before dropping an edit",
  async (person, site) => {
    await person.signUp()
    await person.add('Call mum', '2027-01-07T10:00')
    await person.page.goto(`${site.url}/commitment/unknown`)
    await person.tap('Back to Active')
    await person.openRow('Call mum')
    await person.tap('Edit')
    await person.type('Title', 'Call dad')
    await person.page.goBack()
    await person.tap('Discard')
    await person.sees('Timeline', 'Call mum')
  },
)

story(
  'with motion reduced, a new entry is simply there',
  async person => {
    await person.signUp()
    await person.add('Call mum', '2027-01-07T10:00')
    await person.openRow('Call mum')
    await person.tap('Not yet')
    assert.equal(
      await person.page.getByTestId('eased-in').evaluate(entry => getComputedStyle(entry).opacity),
      '1',
    )
  },
  { reducedMotion: 'reduce' },
)
