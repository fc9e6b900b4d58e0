import axe from 'axe-core'
import assert from 'node:assert/strict'

export async function assertAccessible({ page }) {
  // Wait for fades to end, or axe would measure the contrast of half-faded colours.
  await page.waitForTimeout(500)
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() => window.axe.run())
  assert.deepEqual(
    violations.map(({ id, nodes }) => [id, nodes.map(node => node.html.slice(0, 200))]),
    [],
  )
}

/** A browser has no system text size, so this doubles every text's own, as a phone would. Icons keep theirs. */
export const doubleTextSize = ({ page }) =>
  page.evaluate(() => {
    const texts = [...document.querySelectorAll('div[dir], h1, h2, h3, span, input, textarea')]
      .filter(element => !element.dataset.doubled && !element.closest('h1, [role=tablist]'))
      .map(element => [element, getComputedStyle(element)])
      .filter(([, { fontFamily }]) => fontFamily.startsWith('Roboto'))
      .map(([element, { fontSize, lineHeight }]) => [element, parseFloat(fontSize), parseFloat(lineHeight)])
    for (const [element, size, height] of texts) {
      Object.assign(element.style, { fontSize: `${2 * size}px`, lineHeight: `${2 * height}px` })
      element.dataset.doubled = 'yes'
    }
  })

/** No text leaves the page sideways, the track's labels stay apart, and every button suits a thumb. */
export async function assertFits({ page }) {
  await page.waitForTimeout(300)
  const faults = await page.evaluate(() => {
    const boxes = selector =>
      [...document.querySelectorAll(selector)]
        .filter(element => element.checkVisibility() && !element.closest('[inert]'))
        .map(element => ({
          text: element.textContent.slice(0, 30),
          ...element.getBoundingClientRect().toJSON(),
        }))
    const overlap = (a, b) =>
      a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom - 1 && b.top < a.bottom - 1
    const labels = boxes('[data-testid=track-label]')
    return [
      ...boxes('[dir]').filter(box => box.left < 0 || box.right > window.innerWidth + 1),
      ...labels.filter(label => labels.some(other => overlap(label, other))),
      ...boxes('button').filter(box => Math.min(box.width, box.height) < 47.5),
    ]
  })
  assert.deepEqual(faults, [])
}

/** Whether both its top and its bottom edge can be touched, without any scrolling by the test. */
export async function assertInView({ page }, locator) {
  await locator.waitFor()
  await page.waitForTimeout(700)
  const isInView = await locator.evaluate(element => {
    const { left, top, bottom, width } = element.getBoundingClientRect()
    return [top + 2, bottom - 2].every(y => element.contains(document.elementFromPoint(left + width / 2, y)))
  })
  assert.ok(isInView, `${locator} is not in view`)
}
