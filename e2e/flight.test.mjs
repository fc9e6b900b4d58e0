import assert from 'node:assert/strict'
import { arrive } from './support/person.mjs'
import { story } from './support/suite.mjs'

/** The same phone, opened again in another zone. The person who flew can be used no longer. */
async function landIn(timezoneId, time, person, site) {
  const storageState = await person.context.storageState()
  await person.leave()
  const landed = await arrive(site, { time, timezoneId, storageState })
  await landed.page.goto(site.url)
  return landed
}

async function promise(person, words) {
  await person.tap('Add')
  await person.type('What did you promise?', words)
  await person.press(person.page.getByText(/^From your words/))
  await person.tap('Save')
  await person.sees(/^Added/)
}

story(
  'on a flight a day travels, a deadline stays, a repeat can be moved and a verdict holds',
  async (inLondon, site) => {
    await inLondon.signUp()
    await promise(inLondon, 'Send the report by Friday')
    await promise(inLondon, 'Submit the tender by 12 January at 5pm')
    await promise(inLondon, 'Call Priya every Saturday at 3pm')
    await inLondon.sees('3 of 5 free commitments used')

    const inNewYork = await landIn('America/New_York', '2027-01-08T03:00:00-05:00', inLondon, site)
    await inNewYork.sees('Tue 12 Jan, 12:00', /“Call Priya” keeps to the clock where you set it.* 10:00/)
    await inNewYork.tap('Move to local time')
    await inNewYork.sees('For Priya · Saturdays 15:00')
    await inNewYork.skipTo('2027-01-08T08:58:00-05:00')
    assert.deepEqual(await inNewYork.notifications(), [])
    await inNewYork.skipTo('2027-01-08T09:00:30-05:00')
    await inNewYork.sees('Needs you · 1')
    assert.equal((await inNewYork.notifications()).length, 1)
    await inNewYork.skipTo('2027-01-08T20:00:00-05:00')
    await inNewYork.press(inNewYork.answerOn('Send the report', 'Done'))
    await inNewYork.sees('Undo')

    const inSydney = await landIn('Australia/Sydney', '2027-01-10T06:00:00+11:00', inNewYork, site)
    await inSydney.tap('Keep as is')
    await inSydney.sees('For Priya · 07:00 · Saturdays 15:00 New York time')
    await inSydney.tab('Resolved')
    await inSydney.openRow('Send the report')
    await inSydney.sees('Done on time', 'That was Fri 20:00 New York time', 'Due Fri 8 Jan, any time')
    await inSydney.leave()
  },
)
