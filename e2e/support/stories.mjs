/** A commitment captured on 28 December that was moved, put off and ignored. Ends on its Detail on 6 January. */
export const PROPOSAL_BEGINS = '2026-12-28T09:12:00Z'

export async function liveTheProposal(person) {
  await person.signUp({ withAi: true })
  await person.interpret('told the client I’d send the proposal by thursday 5pm')
  await person.type('Who for', 'the client')
  await person.tap('Confirm')
  await person.openRow('Send the proposal')
  await person.skipTo('2026-12-31T17:04:00Z')
  await person.reply('waiting on finance, push to monday 10')
  await person.tap('Apply')
  await person.skipTo('2027-01-04T10:06:00Z')
  await person.tap('Not yet')
  await person.writeNote('Not yet', 'Numbers came in, still need the summary page')
  await person.skipTo('2027-01-06T11:00:00Z')
  await person.sees('2 check-ins, no answer yet')
}
