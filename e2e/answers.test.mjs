import { assertAccessible, assertFits, assertInView } from './support/checks.mjs'
import { story } from './support/suite.mjs'

const TABLET = 'Take the tablet'
const REPORT = 'Send the report'

/** With AI on, so that the built-in reader finds the pattern in the words. */
async function promise(person, words) {
  await person.signUp({ withAi: true })
  await person.interpret(words)
  await person.tap('Confirm')
  await person.control('button', 'Add').waitFor()
}

async function check(person) {
  await assertAccessible(person)
  await assertFits(person)
}

story(
  'Ask me later asks again at the chosen time, by button or by reply, and keeps the deadline',
  async person => {
    await promise(person, 'Send the tender by 29 January at noon')
    await person.openRow('Send the tender')
    await person.reply('remind me tomorrow at 9am')
    await person.sees(
      'Understood: not yet, ask again Thu 09:00 — Apply?',
      'The deadline stays Fri 29 Jan, 12:00.',
    )
    await person.tap('Apply')
    await person.tap('Back')
    await person.skipTo('2027-01-07T09:00:30Z')
    await person.openRow('Send the tender')
    await person.openRow(/^This evening/)
    await person.sees('Asks today, 19:00', 'Due in 22 days')
    await person.skipTo('2027-01-07T19:00:30Z')
    await person.openRow('Send the tender')
    await person.openRow(/^Pick/)
    await person.type('Ask me', '2027-01-07T08:00')
    await person.tap('Save')
    await person.sees('That time has passed. Pick a later one.')
    await check(person)
    await person.type('Ask me', '2027-01-20T08:00')
    await person.tap('Save')
    await person.sees('Asks Wed 20 Jan, 08:00', 'Due in 22 days')
  },
)

story('a weekly commitment is done on its row, undone, paused, and stopped with its record', async person => {
  await promise(person, 'Send the report every Friday at 4pm')
  await person.sees('Fridays 16:00')
  await person.skipTo('2027-01-08T16:00:30Z')
  await person.press(person.answerOn(REPORT, 'Done'))
  await person.sees(`Done for today. Next: Fri 15 Jan, 16:00 · ${REPORT}`)
  await person.tap('Undo')
  await person.press(person.answerOn(REPORT, 'Done'))

  await person.skipTo('2027-01-15T16:00:30Z')
  await person.tapNotification()
  await person.tap('Skip')
  await person.openRow(/^Until…/)
  await person.type('Ask again from', '2027-02-01')
  await person.sees('Next: Fri 5 Feb, 16:00')
  await check(person)
  await person.tap('Save')
  await person.sees(`Skipped 15 Jan to 29 Jan. Next: Fri 5 Feb, 16:00 · ${REPORT}`)

  await person.skipTo('2027-02-05T16:00:30Z')
  await person.openRow(REPORT)
  await person.reply('cancel it')
  await person.tap('Apply')
  await person.sees('Skip this time')
  await person.openRow(/^Stop repeating/)
  await person.sees('Nothing open')
  await person.tab('Resolved')
  await person.sees('Stopped', /^Today 16:0\d · Done 1 of/)
})

story('Done asks which round is meant, and Search finds the note of an earlier round', async person => {
  await promise(person, 'Take the tablet every day at 8am')
  await person.openRow(TABLET)
  await person.tap('Done')
  await person.sees('Done early?', 'Done for tomorrow, 08:00')
  await person.tap('Close')
  await person.tap('Back')

  await person.skipTo('2027-01-08T07:00:00Z')
  await person.openRow(TABLET)
  await person.type('Reply in your own words', 'with breakfast')
  await person.tap('Done')
  await person.sees('Which one is done?', 'Done for yesterday, 08:00')
  await check(person)
  await person.openRow(/^Done for today, 08:00/)
  await person.sees(`Done for today. Next: tomorrow, 08:00 · ${TABLET}`)

  await person.skipTo('2027-01-11T08:00:30Z')
  await person.sees('Needs you · 1', 'Yesterday: no answer')
  await person.tap('Search')
  await person.type('Search commitments', 'breakfast')
  await person.sees('Note: “with breakfast”')
})

story(
  "Reschedule stays before the next round's check-in, and points to Skip and Edit",
  async person => {
    await promise(person, 'Take the tablet every day at 8am')
    await person.skipTo('2027-01-07T08:00:30Z')
    await person.openRow(TABLET)
    await check(person)
    await person.tap('Reschedule')
    await person.sees('+1 h')
    await person.misses('Tomorrow 9:00')
    await person.type('Due', '2027-01-09T10:00')
    await person.tap('Save')
    await assertInView(person, person.control('button', 'Edit'))
    await check(person)
    await person.tap('Skip')
    await person.openRow(/^This time/)
    await person.sees(`Skipped for today. Next: tomorrow, 08:00 · ${TABLET}`)
  },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
)
