import assert from 'node:assert/strict'
import { assertAccessible, assertFits, assertInView, doubleTextSize } from './support/checks.mjs'
import { story } from './support/suite.mjs'

const FIELD = 'Search commitments'
const LONG = `Send the ${'W'.repeat(40)} photos and שלום עולם to everyone who asked Zoë for them`

/** Five commitments of one size that all need an answer, on Active. */
async function wakeUpToFive(person) {
  await person.signUp()
  for (const number of [1, 2, 3, 4, 5]) await person.add(`Promise ${number}`, `2027-01-07T08:0${number}`)
  await person.skipTo('2027-01-09T10:00:00Z')
  await person.sees('Needs you · 5')
}

async function centreOf(locator) {
  await locator.hover()
  const { x, y, width, height } = await locator.boundingBox()
  return [x + width / 2, y + height / 2]
}

async function doubleTap({ page }, locator) {
  const place = await centreOf(locator)
  await page.waitForTimeout(450)
  await page.mouse.dblclick(...place, { delay: 80 })
  await page.waitForTimeout(450)
}

const answerOn = ({ control }, title, answer) => control('group', title).getByRole('button', { name: answer })

story('a double tap never answers the row that moves up', async person => {
  await wakeUpToFive(person)
  const place = await centreOf(answerOn(person, 'Promise 1', 'Done'))
  await doubleTap(person, answerOn(person, 'Promise 1', 'Done'))
  assert.deepEqual(await centreOf(answerOn(person, 'Promise 2', 'Done')), place)
  await person.sees('Needs you · 4')
  await doubleTap(person, answerOn(person, 'Promise 2', 'Not yet'))
  await person.sees('Needs you · 3')
  await person.control('tab', 'Active, 3 need you').waitFor()
})

story(
  'a tap elsewhere and a scroll work right after a tap',
  async person => {
    const { page, context } = person
    await wakeUpToFive(person)
    const [x, y] = await centreOf(answerOn(person, 'Promise 2', 'Done'))
    const above = await centreOf(answerOn(person, 'Promise 1', 'Done'))
    const browser = await context.newCDPSession(page)
    // Each touch brings its own time, so that a slow machine cannot part them.
    let time = Date.now() / 1000
    const touch = (type, ...touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (time += 0.02) })
    async function tapAt(atX, atY) {
      await touch('touchStart', { x: atX, y: atY })
      await touch('touchEnd')
    }

    await tapAt(x, y)
    await person.sees('Needs you · 4')
    await tapAt(...above)
    await person.sees('Needs you · 3')
    const row = person.control('group', 'Promise 5')
    const before = (await row.boundingBox()).y
    await touch('touchStart', { x, y: above[1] })
    for (let moved = 20; moved <= 100; moved += 20) await touch('touchMove', { x, y: above[1] - moved })
    await touch('touchEnd')
    await page.waitForTimeout(300)
    assert.ok((await row.boundingBox()).y < before - 50)
    await person.control('tab', 'Active, 3 need you').waitFor()
  },
  { hasTouch: true, viewport: { width: 375, height: 567 } },
)

story("a double tap on Onboarding's Continue does not land on a tab", async (person, site) => {
  await person.page.goto(site.url)
  await person.enter('Create account')
  const { width, height } = await person.control('button', 'Continue').boundingBox()
  // Its lower right corner lies where the Settings tab comes.
  const position = { x: width * 0.85, y: height - 8 }
  await person.control('button', 'Continue').dblclick({ position, delay: 150 })
  await person.page.waitForTimeout(450)
  assert.equal(await person.control('tab', 'Active').getAttribute('aria-selected'), 'true')
})

for (const [width, height, colorScheme, isLarge] of [
  [375, 667, 'light', false],
  [320, 568, 'dark', false],
  [375, 667, 'dark', true],
  [320, 568, 'light', true],
]) {
  story(
    `the daily round fits ${width}x${height}, ${colorScheme}${isLarge ? ', at 200% text' : ''}`,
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

      await person.press(answerOn(person, 'Book the room', 'Done'))
      await check(control('button', 'Undo'))
      await person.press(answerOn(person, 'Return the drill to Zoë', 'Not yet'))
      await check(control('button', 'Undo'))

      const last = page.getByRole('button', { name: 'Call mum' })
      await last.hover({ position: { x: 10, y: 10 } })
      await page.mouse.wheel(0, 5000)
      await page.waitForTimeout(500)
      const [row, add] = await Promise.all([last.boundingBox(), control('button', 'Add').boundingBox()])
      assert.ok(row.y + row.height <= add.y, 'the last row clears Add')

      await person.openRow('Send the W')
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
