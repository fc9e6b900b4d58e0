import assert from 'node:assert/strict'
import { assertAccessible, assertFits, doubleTextSize } from './support/checks.mjs'
import { liveTheWeeklyReport } from './support/roundStories.mjs'
import { story } from './support/suite.mjs'

const TALL = { width: 390, height: 1800 }

async function holds(person, ...texts) {
  await person.sees(...texts)
  await assertAccessible(person)
  await assertFits(person)
}

for (const colorScheme of ['light', 'dark']) {
  story(
    `two months of a weekly report are read, corrected and reopened, in the ${colorScheme} theme`,
    async person => {
      await liveTheWeeklyReport(person)
      await holds(person, 'Every Friday, 16:00', 'Done 5 of the last 6', '1 skipped', 'Added the churn chart')

      await person.tap('Answer Fri 5 Feb')
      await holds(person, 'No answer')
      await person.tap('Mark as done')
      await person.sees('Done 6 of the last 6', 'Needs you')
      await person.tap('Fri 5 Feb, Marked done today, 16:05')
      await person.tap('On time')

      await person.tap('Fri 5 Feb, Done on time, Show')
      await holds(person, 'On time · as you said later')
      await person.tap('Change Fri 5 Feb')
      await person.tap('Mark as skipped')
      await person.sees('2 skipped')

      await person.tap('Done')
      await person.sees('Due Fri 5 Mar, 16:00')
      await person.tap('Today, Fri 26 Feb, Done on time')
      await person.tap('Reopen this round')
      await holds(person, 'Due today, 16:00', 'Reopened')
    },
    { colorScheme, viewport: TALL },
  )
}

story(
  'a pause is one line and can be ended, and a stopped series keeps its record, also in Share',
  async person => {
    await liveTheWeeklyReport(person)
    await person.tap('Skip')
    await person.openRow('Until…')
    await person.type('Ask again from', '2027-04-02')
    await person.tap('Save')
    await holds(person, 'Paused through Fri 26 Mar', 'Due Fri 2 Apr, 16:00', '26 Feb to 26 Mar')

    await person.skipTo('2027-03-10T10:00:00Z')
    await person.tap('26 Feb to 26 Mar, Paused, 5 skipped')
    await person.tap('Resume with Fri 12 Mar')
    await holds(person, 'Due Fri 12 Mar, 16:00', 'Pause ended', '26 Feb to 5 Mar')

    await person.tap('More options')
    await person.tap('Stop repeating', 'menuitem')
    await person.openRow(/^Stop repeating/)
    await holds(person, 'Stopped today', 'Done 5 of the last 6', 'Stopped repeating', 'Reopen')

    await person.tap('More options')
    await person.tap('Share', 'menuitem')
    await person.page.getByText('Copied as text').waitFor()
    const text = await person.page.evaluate(() => navigator.clipboard.readText())
    assert.match(text, /\nStopped Wed 10 Mar 2027\nDone 5 of the last 6\nEvery Friday, 16:00\n/)
    assert.match(text, /\n- Fri 19 Feb 2027, Done on time\n {2}Note:\n {2}> Added the churn chart\n/)
  },
  { viewport: TALL },
)

story(
  'an ignored half-year is one line that opens, at 320 wide and with 200% text',
  async person => {
    await liveTheWeeklyReport(person)
    for (const month of ['03', '04', '05', '06', '07', '08'])
      await person.skipTo(`2027-${month}-20T10:00:00Z`)
    await holds(person, 'Done 0 of the last 6')
    await person.openRow('24 rounds with no answer')
    await person.control('button', 'Answer Fri 6 Aug').waitFor()
    // The oldest entry lies beyond the rows that are worked out at first.
    await person.control('button', 'Answer Fri 14 May').scrollIntoViewIfNeeded()
    await person.page.mouse.wheel(0, 3000)
    await person.sees('Created')
    await doubleTextSize(person)
    await assertFits(person)
  },
  { viewport: { ...TALL, width: 320 } },
)

story('Ask me later on the "Next" row keeps the deadline, and the timeline says so', async person => {
  await person.signUp()
  await person.add('Send the tender', '2027-01-29T12:00')
  await person.openRow('Send the tender')
  await person.openRow(/^Next: check-in.*Ask me later$/)
  await person.openRow('This evening')
  await holds(
    person,
    'Due Fri 29 Jan, 12:00',
    'Today 19:00',
    'Put off until today, 19:00 · due date unchanged',
  )
})
