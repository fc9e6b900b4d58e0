import assert from 'node:assert/strict'
import { assertAccessible, assertFits, assertInView, doubleTextSize } from './support/checks.mjs'
import { story } from './support/suite.mjs'

const FIELD = 'Search commitments'
const LONG = `Send ${'W'.repeat(40)} the photos from the party, and שלום עולם to all who asked Zoë`

for (const [width, height, colorScheme, isLarge] of [
  [375, 667, 'light', false],
  [320, 568, 'dark', false],
  [375, 667, 'dark', true],
  [320, 568, 'light', true],
]) {
  story(
    `a day's answers and searches fit ${width}x${height}, ${colorScheme}${isLarge ? ', at 200% text' : ''}`,
    async person => {
      const { page, control } = person
      async function check(inView) {
        await inView.waitFor()
        if (isLarge) await doubleTextSize(person)
        await assertInView(person, inView)
        await assertAccessible(person)
        await assertFits(person)
        assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), width)
      }
      await person.signUp()
      await person.add(LONG, '2027-01-07T08:00')
      await person.add('Return the drill to Zoë', '2027-01-07T09:00')
      await person.add('Book the room', '2027-01-07T09:30')
      await person.add('Call mum', '2027-01-17T18:00')
      await person.skipTo('2027-01-07T10:59:00Z')
      await check(control('heading', 'Needs you · 3'))

      await person.press(person.answerOn('Book the room', 'Done'))
      await check(control('button', 'Undo'))
      await person.press(person.answerOn('Return the drill to Zoë', 'Not yet'))
      await check(control('button', 'Undo'))

      const last = page.getByRole('button', { name: 'Call mum' })
      await last.hover({ position: { x: 10, y: 10 } })
      await page.mouse.wheel(0, 5000)
      await page.waitForTimeout(500)
      const [row, add] = await Promise.all([last.boundingBox(), control('button', 'Add').boundingBox()])
      assert.ok(row.y + row.height <= add.y, 'the last row clears Add')

      await person.openRow('Send WWW')
      await check(control('heading', 'Check-in'))
      await person.tap('Cancel commitment')
      await check(control('button', 'Undo'))
      await person.tab('Resolved')
      await check(control('radio', 'All'))

      await person.tap('Search')
      await check(person.field(FIELD))
      await page.keyboard.type('zoe')
      await check(control('heading', 'Still open · 1'))
      assert.equal(new URL(page.url()).search, '')
      await page.keyboard.type('x')
      await check(page.getByText('Nothing matches'))
    },
    { colorScheme, viewport: { width, height } },
  )
}

story(
  'search scrolls to its last result, and a keystroke goes back to the first',
  async person => {
    const { page, control } = person
    await person.signUp()
    await person.buyPro()
    for (let day = 10; day < 26; day++) await person.add(`Promise ${day}`, `2027-01-${day}T10:00`)
    await person.tap('Search')
    await page.keyboard.type('prom')
    await control('heading', 'Still open · 16').hover()
    for (let turn = 0; turn < 4; turn++) {
      await page.mouse.wheel(0, 600)
      await page.waitForTimeout(400)
    }
    await assertInView(person, page.getByRole('button', { name: 'Promise 25' }))
    await page.keyboard.type('i')
    await assertInView(person, control('heading', 'Still open · 16'))
  },
  { viewport: { width: 375, height: 667 } },
)

story(
  'the answers of a long check-in are all in view, and stay put when the last snackbar goes',
  async person => {
    await person.signUp()
    await person.add('Book the room', '2027-01-07T08:00')
    await person.add(LONG, '2027-01-07T09:00')
    await person.skipTo('2027-01-07T10:00:00Z')
    await person.press(person.answerOn('Book the room', 'Done'))
    await person.openRow('Send WWW')
    const answers = ['Done', 'Cancel commitment'].map(name => person.control('button', name))
    const places = () => Promise.all(answers.map(answer => answer.boundingBox()))
    await person.sees('Check-in', 'Undo')
    for (const answer of answers) await assertInView(person, answer)
    const before = await places()
    await person.skipTo('2027-01-07T10:01:00Z')
    await person.misses('Undo')
    assert.deepEqual(await places(), before)
  },
  { viewport: { width: 320, height: 568 } },
)
