import assert from 'node:assert/strict'
import { signUpAndGoOffline } from './support/offline.mjs'
import { story } from './support/suite.mjs'

story('acceptance 3 and 8: a sentence becomes a commitment, and a reply moves it', async person => {
  await person.signUp({ withAi: true })
  await person.interpret('Call mum Sunday 6pm')
  const shown = await Promise.all(['Title', 'Who for'].map(label => person.field(label).inputValue()))
  assert.deepEqual(shown, ['Call mum', 'mum'])
  await person.sees('Sun 10 Jan, 18:00', 'In 4 days')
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
  await person.openRow('Not yet')
  await person.sees('Undo')
  assert.deepEqual(sent, ['/auth/signup'])
})

story('with AI off the words are read on the phone, and no request carries any of them', async person => {
  await person.signUp()
  const sent = []
  person.context.on('request', request => sent.push(request))
  person.page.on('websocket', socket => assert.fail(socket.url()))
  await person.tap('Add')
  await person.field('What did you promise?').pressSequentially('orthodontist thursday 3pm')
  await person.openRow('Tomorrow, Thu 7 Jan, 15:00')
  await person.tap('Save')
  await person.sees('1 of 5 free commitments used')
  const isOwnFile = request =>
    request.method() === 'GET' &&
    /^\/(_expo\/static|assets|favicon)[^?]*$/.test(
      request.url().replace(new URL(person.page.url()).origin, ''),
    )
  assert.deepEqual(
    sent.filter(request => !isOwnFile(request)).map(request => request.url()),
    [],
  )
  assert.doesNotMatch(JSON.stringify(sent.map(request => [request.url(), request.headers()])), /ortho/)
})

story('a server that stays silent for 10 s gives manual entry with the text kept', async person => {
  await person.signUp({ withAi: true })
  await person.page.route('**/ai/parse', () => {})
  await person.tap('Add')
  await person.type('What did you promise?', 'Call mum Sunday 6pm')
  // With the page's clock stopped, only the steps below count towards the 10 s.
  await person.context.clock.pauseAt('2027-01-06T12:00:00Z')
  await Promise.all([person.page.waitForRequest('**/ai/parse'), person.tap('Interpret')])
  await person.context.clock.runFor(9999)
  await person.sees('Reading…')
  await person.context.clock.runFor(1)
  await person.sees("Couldn't read that — set details yourself")
  assert.equal(await person.field('What did you promise?').inputValue(), 'Call mum Sunday 6pm')
})

story('offline, capture works by hand and says that AI needs a connection', async person => {
  await signUpAndGoOffline(person)
  await person.add('Call mum', '2027-01-07T10:00')
  await person.tap('Add')
  await person.sees('AI needs a connection')
  await person.context.setOffline(false)
  await person.sees('Interpret')
})
