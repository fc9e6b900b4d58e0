import assert from 'node:assert/strict'
import { doubleTextSize } from './support/checks.mjs'
import { story } from './support/suite.mjs'

/** The words that a line break cuts in two. An e-mail address may be cut anywhere. */
const brokenWords = ({ page }) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir]')]
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeName === '#text' && !node.data.includes('@'))
      .flatMap(node =>
        [...node.data.matchAll(/[a-z]+/gi)].flatMap(({ 0: word, index }) => {
          const range = document.createRange()
          range.setStart(node, index)
          range.setEnd(node, index + word.length)
          return range.getClientRects().length > 1 ? [word] : []
        }),
      ),
  )

story(
  'Settings breaks no word in two on a small phone with 200% text',
  async person => {
    await person.signUp()
    await person.tab('Settings')
    await person.sees('Subscription')
    await doubleTextSize(person)
    assert.deepEqual(await brokenWords(person), [])
  },
  { viewport: { width: 320, height: 568 } },
)
