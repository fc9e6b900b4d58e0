import assert from 'node:assert/strict'
import { assertInView, doubleTextSize } from './support/checks.mjs'
import { story } from './support/suite.mjs'

async function wakeUpToSeven(person) {
  await person.signUp()
  await person.buyPro()
  for (let number = 1; number <= 7; number++)
    await person.add(`Promise ${number}`, `2027-01-07T08:0${number}`)
  await person.skipTo('2027-01-09T10:00:00Z')
  await person.sees('Needs you · 7')
}

const headingsAndTitles = ({ page }) =>
  page.getByText(/^(Today|Tomorrow|Next 7 days|Later|Row \d)$/).allTextContents()

async function assertWhole(text) {
  const isCutOff = await text.evaluate(
    element =>
      element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 1,
  )
  assert.equal(isCutOff, false, `${text} is cut off`)
}

story(
  'seven rows that need an answer fit, and Add stays put while the snackbar comes and goes',
  async person => {
    await wakeUpToSeven(person)
    await assertInView(person, person.answerOn('Promise 7', 'Done'))
    const add = person.control('button', 'Add')
    const place = await add.boundingBox()
    await person.press(person.answerOn('Promise 1', 'Done'))
    await assertInView(person, person.control('button', 'Undo'))
    assert.deepEqual(await add.boundingBox(), place)
    await person.skipTo('2027-01-09T10:01:00Z')
    await person.misses('Undo')
    assert.deepEqual(await add.boundingBox(), place)
  },
)

story("no answer button reaches into Add's column, at any width or text size", async person => {
  await wakeUpToSeven(person)
  for (const isLarge of [false, true]) {
    if (isLarge) await doubleTextSize(person)
    for (const width of [320, 390]) {
      await person.page.setViewportSize({ width, height: 844 })
      await person.page.waitForTimeout(500)
      const add = await person.control('button', 'Add').boundingBox()
      for (const name of ['Done', 'Not yet']) {
        const answer = await person.answerOn('Promise 1', name).boundingBox()
        assert.ok(answer.x + answer.width <= add.x, `${name} at ${width} wide, large text: ${isLarge}`)
      }
    }
  }
})

story('the days ahead have headings, and a day with no time is the last of its day', async person => {
  await person.signUp()
  await person.add('Row 5', '2027-01-14T10:00')
  await person.add('Row 4', '2027-01-13T10:00')
  await person.tap('Add')
  await person.type('What did you promise?', 'Row 3')
  await person.tap('Any time that day', 'checkbox')
  await person.type('Due', '2027-01-07')
  await person.tap('Save')
  await person.add('Row 2', '2027-01-07T23:00')
  await person.add('Row 1', '2027-01-06T12:00')
  await person.misses('Save')
  const rows = (await headingsAndTitles(person)).join(', ')
  // The second "Tomorrow" is the line under Row 3.
  assert.equal(rows, 'Today, Row 1, Tomorrow, Row 2, Row 3, Tomorrow, Next 7 days, Row 4, Later, Row 5')
})

story('a row that asks early shows how far off it is, and warns when no Not yet is left', async person => {
  await person.signUp()
  await person.add('Send the tender', '2027-01-29T12:00')
  await person.openRow('Send the tender')
  await person.tap('Not yet')
  await person.tap('Back')
  for (const day of ['07', '08']) {
    await person.skipTo(`2027-01-${day}T${day === '07' ? 11 : 12}:00:00Z`)
    await person.misses('Needs Pro')
    await person.press(person.answerOn('Send the tender', 'Not yet'))
  }
  await person.skipTo('2027-01-09T13:00:00Z')
  await person.sees('Needs you · 1', 'Due in 20 days', 'Needs Pro')
})

story('the link "For Ann" lists Ann alone, and typed words match at the starts of words', async person => {
  await person.signUp()
  for (const [words, name] of [
    ['Return the drill', 'Ann'],
    ['Do the planning', 'Hannah'],
    ['Send the annual report', 'Tom'],
  ]) {
    await person.tap('Add')
    await person.type('What did you promise?', words)
    await person.type('Due', '2027-01-07T10:00')
    await person.tap('Who for')
    await person.type('Who for', name)
    await person.tap('Save')
  }
  await person.openRow('Return the drill')
  await person.openRow(/^For Ann/)
  await person.sees('Still open · 1', 'Return the drill')
  await person.type('Search commitments', 'ann')
  await person.sees('Still open · 2', 'Send the annual report')
  await person.type('Search commitments', 'anning')
  await person.sees('Still open · 1', 'Do the planning')
})

story("Reschedule's Save with the time unchanged says why nothing changed", async person => {
  await person.signUp()
  await person.add('Call mum', '2027-01-07T10:00')
  await person.openRow('Call mum')
  await person.tap('Reschedule')
  await person.tap('Save')
  await person.sees('It is already due then, so nothing changed. Pick another time.')
  await person.type('Due', '2027-01-08T10:00')
  await person.tap('Save')
  await person.sees('Due in 2 days')
})

story(
  "large text on a narrow phone cuts off neither a row's date nor a button's label",
  async person => {
    await person.signUp()
    await person.tap('Add')
    await person.type('What did you promise?', 'Pay for swimming')
    await person.type('Due', '2027-01-07T15:00')
    await person.tap('Who for')
    await person.type('Who for', "Mrs O'Neill at the leisure centre")
    await person.tap('Save')
    await person.skipTo('2027-01-14T10:00:00Z')
    await person.sees('Needs you · 1')
    await doubleTextSize(person)
    await assertWhole(person.page.getByText(/Thu 7 Jan, 15:00$/))
    await person.openRow('Pay for swimming')
    await person.sees('Cancel commitment')
    await doubleTextSize(person)
    await assertWhole(person.page.getByText('Cancel commitment'))
  },
  { viewport: { width: 280, height: 640 } },
)
