import assert from 'node:assert/strict'
import { signUpAndGoOffline } from './support/offline.mjs'
import { story } from './support/suite.mjs'

const WORDS = 'What did you promise?'
const OPTION = 'From your words'

const isOptionChosen = person =>
  person.page.getByRole('button', { name: OPTION }).getAttribute('aria-pressed')
const valueOf = (person, label) => person.field(label).inputValue()

async function write(person, words) {
  await person.tap('Add')
  await person.type(WORDS, words)
}

async function assertAskedAboutMum(person) {
  await person.openRow(OPTION)
  await person.tap('Save')
  await person.sees('Call mum', '1 of 5 free commitments used')
  await person.skipTo('2027-01-07T18:01:00Z')
  await person.openRow('Call mum')
  await person.sees('Did you call mum?')
}

story('Add, the option and Save give a title and a person, and later a plain question', async person => {
  await person.signUp()
  await write(person, 'Call mum tomorrow 6pm')
  await person.sees('Call mum', 'For mum · tomorrow, Thu 7 Jan, 18:00')
  await assertAskedAboutMum(person)
})

story('the same holds after an AI failure', async person => {
  await person.signUp({ withAi: true })
  await person.page.route('**/ai/parse', route =>
    route.fulfill({ json: { confidence: 0 }, headers: { 'access-control-allow-origin': '*' } }),
  )
  await person.interpret('Call mum tomorrow 6pm')
  await person.sees("Couldn't read that — set details yourself")
  await assertAskedAboutMum(person)
})

story('the same holds offline', async person => {
  await signUpAndGoOffline(person)
  await write(person, 'Call mum tomorrow 6pm')
  await assertAskedAboutMum(person)
})

story('Promise again leaves the date words of a title behind', async person => {
  await person.signUp()
  await person.add('Call mum tomorrow 6pm', '2027-01-07T18:00')
  await person.openRow('Call mum')
  await person.tap('Done')
  await person.tap('Promise again')
  await person.sees('“Call mum”', 'Thu 14 Jan, 18:00')
  assert.equal(await valueOf(person, 'Title'), 'Call mum')
})

story('the option looks chosen only while Save would take all of it', async person => {
  await person.signUp()
  await write(person, 'Call mum tomorrow 6pm')
  const option = person.page.getByRole('button', { name: OPTION })
  const ground = () => option.evaluate(element => getComputedStyle(element).backgroundColor)
  assert.deepEqual([await isOptionChosen(person), await ground()], ['false', 'rgba(0, 0, 0, 0)'])
  await person.tap('Save')
  await person.sees('Pick when it is due')
  await person.openRow(OPTION)
  await person.misses('Pick when it is due')
  assert.equal(await isOptionChosen(person), 'true')
  await person.openRow('Next week')
  await person.sees('From your words, but you set it for Wed 13 Jan, 09:00')
  await person.openRow(OPTION)
  assert.equal(await valueOf(person, 'Due'), '2027-01-07T18:00')
})

story('a chosen option follows the words as they are corrected', async person => {
  await person.signUp()
  await write(person, 'Call Sam Thursday 3pm')
  await person.openRow(OPTION)
  await person.type(WORDS, 'Call Sam Friday 3pm')
  await person.tap('Save')
  await person.openRow('Call Sam')
  await person.sees('Due Fri 8 Jan, 15:00')
})

story('a time set by hand outlasts Interpret, and the time in the words is one tap away', async person => {
  await person.signUp({ withAi: true })
  await write(person, 'Call mum Sunday 6pm')
  await person.tap('Pick a time by hand')
  await person.type('Due', '2027-01-09T11:00')
  await person.tap('Interpret')
  await person.sees('Is this right?', 'Sat 9 Jan, 11:00')
  await person.openRow(OPTION)
  await person.sees('Sun 10 Jan, 18:00')
})

story('a corrected title and due outlast Edit text, and going back to manual entry', async person => {
  await person.signUp({ withAi: true })
  await person.interpret('Call mum Sunday 6pm')
  await person.type('Title', 'Ring mum back')
  await person.tap('Change')
  await person.type('Due', '2027-01-09T11:00')
  await person.tap('Edit text')
  await person.type(WORDS, 'Call my mum on Sunday at 7pm')
  await person.tap('Interpret')
  await person.sees('Sat 9 Jan, 11:00')
  await person.tap('Edit text')
  await person.tap('Pick a time by hand')
  assert.equal(await valueOf(person, 'Title'), 'Ring mum back')
  await person.tap('Save')
  await person.openRow('Ring mum back')
  await person.sees('Due Sat 9 Jan, 11:00')
})

story('mending a typo in yesterday\'s draft leaves its "tomorrow" where it was', async person => {
  await person.signUp()
  await write(person, 'Post the lettre tomorrow 6pm')
  await person.tap('Close')
  await person.skipTo('2027-01-07T09:00:00Z')
  await write(person, 'Post the letter tomorrow 6pm')
  await person.sees('Post the letter', 'Today, Thu 7 Jan, 18:00')
})

story('words with no date show the picker on Confirm, and an error only after a tap', async person => {
  await person.signUp({ withAi: true })
  await person.interpret('Send Sarah the figures')
  await person.sees('No date yet', 'Next week')
  await person.misses('Pick when it is due')
  await person.tap('Confirm')
  await person.sees('Pick when it is due')
})

for (const withAi of [false, true])
  story(`the words give a pattern and a lead (AI: ${withAi})`, async person => {
    await person.signUp({ withAi })
    await write(person, 'Send the report every Friday at 4pm, remind me 2 days before')
    await (withAi ? person.tap('Interpret') : person.openRow(OPTION))
    await person.sees('Every Friday, 16:00', 'Next: Fri 8 Jan, Fri 15 Jan, Fri 22 Jan')
    await person.tap(withAi ? 'Confirm' : 'Save')
    await person.sees('1 of 5 free commitments used')
    await person.openRow('Send the report')
    await person.tap('Edit')
    await person.control('button', 'Check in, 2 days before').waitFor()
    await person.control('button', 'Repeats, Every Friday, 16:00').waitFor()
  })

story('words that fit no pattern are said to be tracked once', async person => {
  await person.signUp()
  await write(person, 'Take the tablets twice a day')
  await person.sees('Your words repeat, but no pattern fits them, so this is tracked once')
})
