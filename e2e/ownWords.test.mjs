import assert from 'node:assert/strict'
import { story } from './support/suite.mjs'

story('acceptance 3 and 8: a sentence becomes a commitment, and a reply moves it', async person => {
  await person.signUp({ withAi: true })
  await person.interpret('Call mum Sunday 6pm')
  const shown = await Promise.all(['Title', 'Who for', 'Due'].map(label => person.field(label).inputValue()))
  assert.deepEqual(shown, ['Call mum', 'mum', '2027-01-10T18:00'])
  await person.tap('Confirm')
  await person.skipTo('2027-01-10T18:05:00Z')
  await person.openRow('Call mum')
  await person.reply('push to Friday 10am')
  await person.sees('Understood: reschedule to Fri 10:00 — Apply?')
  await person.tap('Apply')
  await person.openRow('Call mum')
  await person.sees(
    'Due Fri 15 Jan, 10:00 · moved once',
    'Call mum Sunday 6pm',
    '5 days later · from your reply',
    '“push to Friday 10am”',
  )
})

story('without consent the only request is the sign-up', async person => {
  const sent = []
  person.page.on(
    'request',
    request => request.resourceType() === 'fetch' && sent.push(new URL(request.url()).pathname),
  )
  await person.signUp()
  await person.add('Secret surprise', '2027-01-07T10:00')
  await person.skipTo('2027-01-07T10:05:00Z')
  await person.openRow('Secret surprise')
  await person.tap('Not yet')
  await person.sees('Undo')
  assert.deepEqual(sent, ['/auth/signup'])
})

story('a server that stays silent for 10 s gives manual entry with the text kept', async person => {
  await person.signUp({ withAi: true })
  await person.page.route('**/ai/parse', () => {})
  await person.interpret('Call mum Sunday 6pm')
  await person.context.clock.fastForward(5000)
  await person.sees('Reading…')
  await person.context.clock.fastForward(5000)
  await person.sees("Couldn't read that — set details yourself")
  assert.equal(await person.field('What did you promise?').inputValue(), 'Call mum Sunday 6pm')
})

story('offline, capture works by hand and says that AI needs a connection', async person => {
  await person.signUp({ withAi: true })
  await person.context.setOffline(true)
  await person.add('Call mum', '2027-01-07T10:00')
  await person.tap('Add')
  await person.sees('AI needs a connection')
  await person.context.setOffline(false)
  await person.sees('Interpret')
})
