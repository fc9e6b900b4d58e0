import assert from 'node:assert/strict'
import { story } from './support/suite.mjs'

const PHONE = { hasTouch: true, viewport: { width: 375, height: 667 } }

/** A finger whose taps are 100 ms apart on the page's clock. The clock is paused, so a busy machine cannot widen that. */
async function fingerOf({ context, page }) {
  const browser = await context.newCDPSession(page)
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints })
  await context.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000)
  const finger = {
    async rest() {
      await page.waitForTimeout(500)
      await context.clock.runFor(1000)
    },
    async tap(place) {
      await touch('touchStart', place)
      await touch('touchEnd')
      await page.waitForTimeout(500)
      await context.clock.runFor(100)
    },
    async dragUp({ x, y }, distance) {
      for (let moved = 0; moved <= distance; moved += 20)
        await touch(moved === 0 ? 'touchStart' : 'touchMove', { x, y: y - moved })
      await touch('touchEnd')
    },
  }
  await finger.rest()
  return finger
}

async function placeOf(locator, across = 0.5, down = 0.5) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + across * width, y: y + down * height }
}

/** Five rows of one size that all need an answer. Resolves to a function that finds a button on one. */
async function wakeUpToFive(person) {
  await person.signUp()
  for (const number of [1, 2, 3, 4, 5]) await person.add(`Promise ${number}`, `2027-01-07T08:0${number}`)
  await person.skipTo('2027-01-09T10:00:00Z')
  await person.sees('Needs you · 5')
  return (number, name) => placeOf(person.answerOn(`Promise ${number}`, name))
}

story(
  'a double tap never answers the row that moves up',
  async person => {
    const placeOn = await wakeUpToFive(person)
    const finger = await fingerOf(person)
    for (const [number, answer] of [
      [1, 'Done'],
      [2, 'Not yet'],
    ]) {
      const place = await placeOn(number, answer)
      await finger.tap(place)
      await person.sees(`Needs you · ${5 - number}`)
      assert.deepEqual(await placeOn(number + 1, answer), place)
      await finger.tap(place)
      await finger.rest()
      await person.sees(`Needs you · ${5 - number}`)
    }
  },
  PHONE,
)

story(
  'a tap elsewhere and a scroll work right after a tap',
  async person => {
    const placeOn = await wakeUpToFive(person)
    const finger = await fingerOf(person)
    await finger.tap(await placeOn(1, 'Done'))
    await person.sees('Needs you · 4')
    const place = await placeOn(3, 'Not yet')
    await finger.tap(place)
    await person.sees('Needs you · 3')
    await finger.dragUp(place, 100)
    await finger.rest()
    assert.ok((await placeOn(4, 'Not yet')).y < place.y - 50)
    await person.control('tab', '3 active commitments need you').waitFor()
  },
  PHONE,
)

story(
  "a double tap on Onboarding's Continue does not land on a tab",
  async (person, site) => {
    await person.page.goto(site.url)
    await person.enter('Create account')
    await person.control('button', 'Continue').scrollIntoViewIfNeeded()
    const finger = await fingerOf(person)
    const place = await placeOf(person.control('button', 'Continue'), 0.85, 0.8)
    await finger.tap(place)
    await person.control('button', 'Add').waitFor()
    await finger.tap(place)
    await finger.rest()
    assert.equal(await person.control('tab', 'Active').getAttribute('aria-selected'), 'true')
    // A separate tap at the same place proves that a tab lies there.
    await finger.tap(place)
    await person.control('heading', 'Settings').waitFor()
  },
  PHONE,
)

story(
  'the second half of a double tap answers nothing',
  async person => {
    await person.signUp()
    await person.add('Call mum', '2027-01-07T10:00')
    await person.openRow('Call mum')
    await person.sees('Cancel it')
    const finger = await fingerOf(person)
    async function tap(name, times) {
      const place = await placeOf(person.control('button', name))
      for (let count = 0; count < times; count++) await finger.tap(place)
      await finger.rest()
    }
    await tap('Cancel it', 2)
    await tap('Undo', 2)
    await tap('Reschedule', 1)
    await person.type('Due', '2027-01-09T10:00')
    await tap('Save', 2)
    await person.sees('Due in 3 days', 'Due Sat 9 Jan, 10:00 · moved once')
    await person.misses('1 of 3 “not yet” used')
  },
  { hasTouch: true },
)
