// Retakes the README's picture from the web build: Active, and one commitment's Detail in both themes.
import { arrive } from '../e2e/support/person.mjs'
import { startSite } from '../e2e/support/site.mjs'
import { liveTheProposal, PROPOSAL_BEGINS } from '../e2e/support/stories.mjs'

const site = await startSite()
try {
  const person = await arrive(site, { time: PROPOSAL_BEGINS, deviceScaleFactor: 2 })
  const { page } = person
  const shots = []

  async function shoot(scroll) {
    await page.mouse.move(195, 400)
    await page.mouse.wheel(0, scroll)
    await page.mouse.move(0, 0)
    await page.waitForTimeout(700)
    shots.push((await page.screenshot()).toString('base64'))
  }

  await liveTheProposal(person)
  await shoot(-1000)
  await page.emulateMedia({ colorScheme: 'dark' })
  await shoot(545)
  await page.emulateMedia({ colorScheme: 'light' })
  await person.tap('Back')
  for (const words of [
    'Call mum Sunday 6pm',
    'Take the bins out tonight at 9',
    'Return the drill to Tom on Friday',
  ]) {
    await person.interpret(words)
    await person.tap('Confirm')
  }
  await person.skipTo('2027-01-06T11:05:00Z')
  await shoot(0)

  const phones = [shots[2], shots[0], shots[1]].map(
    shot => `<img width="390" style="border-radius:20px" src="data:image/png;base64,${shot}">`,
  )
  const sheet = await site.browser.newPage({ viewport: { width: 1266, height: 892 } })
  await sheet.setContent(
    `<body style="margin:24px;display:flex;gap:24px;background:#c8cdd8">${phones.join('')}`,
  )
  await sheet.screenshot({ path: 'docs/screens.png' })
} finally {
  await site.close()
}
