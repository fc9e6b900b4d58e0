// Retakes the README's picture from the web build: Active, a repeating commitment's Detail, and a one-off's in the dark.
import { arrive } from '../e2e/support/person.mjs'
import { liveTheWeeklyReport } from '../e2e/support/roundStories.mjs'
import { startSite } from '../e2e/support/site.mjs'
import { liveTheProposal, PROPOSAL_BEGINS } from '../e2e/support/stories.mjs'

async function takeScreenshot({ page }) {
  await page.mouse.move(195, 400)
  await page.mouse.wheel(0, -2000)
  await page.mouse.move(0, 0)
  await page.waitForTimeout(700)
  return (await page.screenshot()).toString('base64')
}

const site = await startSite()
try {
  const reporter = await arrive(site, { deviceScaleFactor: 2 })
  await liveTheWeeklyReport(reporter)
  const repeating = await takeScreenshot(reporter)
  await reporter.tap('Back')
  await reporter.add('Take the bins out', '2027-02-26T21:00')
  await reporter.add('Call mum', '2027-02-27T18:00')
  await reporter.add('Return the drill to Tom', '2027-03-02T17:30')
  await reporter.skipTo('2027-02-26T16:07:00Z')
  const active = await takeScreenshot(reporter)

  const proposer = await arrive(site, { time: PROPOSAL_BEGINS, deviceScaleFactor: 2, colorScheme: 'dark' })
  await liveTheProposal(proposer)
  const oneOff = await takeScreenshot(proposer)

  const phones = [active, repeating, oneOff].map(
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
