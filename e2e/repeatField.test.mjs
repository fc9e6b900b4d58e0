import assert from 'node:assert/strict'
import { assertAccessible, assertFits, doubleTextSize } from './support/checks.mjs'
import { story } from './support/suite.mjs'

story(
  'a pattern is set by hand, and an impossible one is refused with nothing lost',
  async person => {
    await person.signUp()
    await person.tap('Add')
    await person.type('What did you promise?', 'Water the ferns')
    await person.type('Due', '2027-01-08T16:00')
    await person.tap('Repeats, Once')
    await person.tap('Weekly', 'radio')
    await person.tap('Friday', 'checkbox')
    await person.tap('Save')
    await person.sees('Pick at least one day of the week')
    await person.tap('Monday', 'checkbox')
    await person.type('Every how many weeks', '1.5')
    await person.tap('Save')
    await person.sees('After “Every”, type a whole number from 1 to 999')
    assert.equal(await person.field('Every how many weeks').inputValue(), '1.5')
    await person.type('Every how many weeks', '2')
    await person.tap('On a date', 'radio')
    await person.type('Last day', '2027-01-09')
    await person.sees('It would end before its first round. Pick a later end.')
    await person.type('Last day', '2027-01-31')
    await person.sees('Every 2 weeks on Monday, 16:00, until 31 Jan', 'Next: Mon 11 Jan, Mon 25 Jan')
    await assertAccessible(person)
    await doubleTextSize(person)
    await assertFits(person)
    await person.tap('Save')
    await person.sees('1 of 5 free commitments used')
  },
  { viewport: { width: 320, height: 568 } },
)

story('Edit adds a pattern, changes it and removes it', async person => {
  async function editRepeat(shown, change) {
    await person.tap('Edit')
    await person.tap(`Repeats, ${shown}`)
    await change()
    await person.tap('Save')
  }
  await person.signUp()
  await person.add('Pay the cleaner', '2027-01-29T12:00')
  await person.openRow('Pay the cleaner')
  await editRepeat('Once', () => person.tap('Monthly', 'radio'))
  await editRepeat('Every month on the 29th, 12:00', async () => {
    await person.sees(
      'A change here holds for this one and all later ones. To move only this one, use Reschedule.',
    )
    await person.tap('A weekday', 'radio')
    await person.sees('Next: Fri 29 Jan, Fri 26 Feb, Fri 26 Mar')
  })
  await editRepeat('Every month on the last Friday, 12:00', () => person.tap('Once', 'radio'))
  await person.tap('Edit')
  await person.control('button', 'Repeats, Once').waitFor()
})

story('Promise again offers the pattern in the words of a commitment that was tracked once', async person => {
  await person.signUp()
  await person.add('Pay rent on the 1st of every month', '2027-02-01T09:00')
  await person.openRow('Pay rent')
  await person.tap('Done')
  await person.tap('Promise again')
  await person.sees('Mon 1 Mar, 09:00', 'Every month on the 1st, 09:00')
})
