/** A report that was promised on 6 January for every Friday. It ends on Detail on 26 February, with that day's check-in open. */
export async function liveTheWeeklyReport(person) {
  await person.signUp()
  await person.tap('Add')
  await person.type('What did you promise?', 'told Priya I’d send the weekly report every Friday at 4pm')
  await person.press(person.page.getByText(/^From your words/))
  await person.tap('Save')
  await person.openRow(/^Send the weekly report/)

  async function isDoneAt(time) {
    await person.skipTo(`2027-${time}:00Z`)
    await person.sees('Needs you')
    await person.tap('Done')
    await person.sees('Undo')
  }

  await isDoneAt('01-08T16:05')
  await isDoneAt('01-15T16:02')
  await person.skipTo('2027-01-21T09:00:00Z')
  await person.tap('Skip')
  await person.openRow('This time')
  await isDoneAt('01-29T16:10')
  await isDoneAt('02-12T16:01')
  await isDoneAt('02-19T16:03')
  await person.tap('Fri 19 Feb, Done on time, Show')
  await person.writeNote('Done', 'Added the churn chart')
  await person.tap('Fri 19 Feb, Done on time, Hide')
  await person.skipTo('2027-02-26T16:05:00Z')
  await person.sees('Needs you')
}
