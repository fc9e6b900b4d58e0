/** A commitment captured on 28 December that was moved, put off and ignored. Ends on its Detail on 6 January. */
export const PROPOSAL_BEGINS = '2026-12-28T09:12:00Z'

export async function liveTheProposal(person) {
  await person.signUp({ withAi: true })
  await person.interpret('told the client I’d send the proposal by thursday 5pm')
  await person.type('Who for', 'the client')
  await person.tap('Confirm')
  await person.openRow(/^Send the proposal/)
  await person.skipTo('2026-12-31T17:04:00Z')
  await person.reply('waiting on finance, push to monday 10')
  await person.tap('Apply')
  await person.skipTo('2027-01-04T10:06:00Z')
  await person.tap('Not yet')
  await person.writeNote('Not yet', 'Numbers came in, still need the summary page')
  await person.skipTo('2027-01-06T11:00:00Z')
  await person.sees('2 check-ins, no answer yet')
}

const LONG_TITLE = `<b>Send</b> the 👨‍👩‍👧 photos ${'W'.repeat(40)} and שלום עולם to everyone who asked for them at last`
export const LONG_NOTE = `مرحبا بالعالم! ${'A long note with <i>markup</i> 🎉. '.repeat(14)}`.trim()

/** Long, mixed text, and a date moved two years earlier. Starts on 6 January and ends on its Detail. */
export async function liveTheAwkwardOne(person) {
  await person.signUp()
  await person.add(`${LONG_TITLE} ${'and then some more words '.repeat(14)}`, '2029-01-06T10:00')
  await person.openRow('<b>Send</b>')
  await person.tap('Reschedule')
  await person.type('Due', '2027-01-06T10:10')
  await person.tap('Save')
  await person.writeNote('Rescheduled', LONG_NOTE)
  await person.skipTo('2027-01-06T10:20:00Z')
  await person.sees('Needs you')
}
