import { all, parse, table } from '../testing.js'

const reading = text => {
  const { title, due, leadMin } = parse(text)
  return [title, due, leadMin]
}
const withLead = leadMin => ['Send the bid', '2027-03-26 12:00', leadMin]

table(
  'a lead is taken from the words, and leaves the title',
  words => reading(`send the bid 26 March noon${words}`),
  {
    ', remind me 2 days before': withLead(2880),
    ' (nudge me half an hour before)': withLead(30),
    '. Give me a heads-up a week in advance please': withLead(10_080),
    ' and remind me the day before it is due': withLead(1440),
    ', remind me the evening before': withLead(17 * 60),
    ' with a 15-minute reminder': withLead(15),
    '': withLead(null),
  },
)

table('where a lead stands, and what is none', reading, {
  ...all(withLead(60), ['remind me an hour before to send the bid by noon on 26 March']),
  'send the bid 26 March noon, remind me 2 weeks before': [
    'Send the bid, remind me 2 weeks before',
    '2027-03-26 12:00',
    null,
  ],
  'remind me 20 minutes before my 3pm viewing': ['My viewing', '2027-03-10 14:40', null],
})
