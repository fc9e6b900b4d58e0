import assert from 'node:assert/strict'
import { after, describe, it } from 'node:test'
import { all, parse, table } from '../testing.js'

const due = setting => text => parse(text, setting).due

table('several dates in one sentence', due(), {
  'buy tulips for Friday, she lands at 6': '2027-03-12 09:00',
  'move the lesson to Monday, need to do it by 4': '2027-03-10 16:00',
  'book the hall for Saturday, do it by noon': '2027-03-10 12:00',
  'Hope to see you Sunday. I will post it Friday': '2027-03-12 09:00',
  "I meant to ring today but I'll ring tomorrow": '2027-03-11 09:00',
  'order the cake for Saturday by Thursday': '2027-03-11 09:00',
  'remind me tomorrow about the recital on Sunday': '2027-03-11 09:00',
  "ring Noor at 3 about Friday's viewing": '2027-03-10 15:00',
  'move the viewing from Friday to Monday': '2027-03-15 09:00',
  "I told Noor on Monday I'd reply Friday": '2027-03-12 09:00',
  'ring Noor Friday at 3, no wait, Monday': '2027-03-15 15:00',
  'hire a van by Sunday for the 9 May move': '2027-03-14 09:00',
  'skip the gym on Monday, go Tuesday 6pm instead': '2027-03-16 18:00',
  'ring Noor Friday or Saturday': '2027-03-12 09:00',
  'on Friday take the cat in at 4': '2027-03-12 16:00',
  'ring Noor Thursday or Friday next week': '2027-03-18 09:00',
  'ring Noor at 3 about moving the viewing on Friday': '2027-03-10 15:00',
  'ring the surgery tomorrow to move my jab to 4pm': '2027-03-11 09:00',
  'ring the surgery on Monday and move it to Friday': '2027-03-12 09:00',
  'next week ring Noor on Tuesday': '2027-03-16 09:00',
  'get a card for the party on 4 April by Sunday': '2027-03-14 09:00',
  'send the bid by Friday 5pm, remind me 2 days before': '2027-03-12 17:00',
  "bring buns to Friday's bake sale": '2027-03-12 09:00',
  'staff the stall from 2pm': '2027-03-10 14:00',
  'cover the desk from Monday onwards': '2027-03-15 09:00',
  'ring Noor about 4pm': '2027-03-10 16:00',
  'stretch by 9.05': '2027-03-10 21:05',
  'bring buns to the Friday meeting': '2027-03-12 09:00',
  'enrol no later than 6 April': '2027-04-06 09:00',
  'rent 1st': '2027-04-01 09:00',
  'take 2 tonight': '2027-03-10 20:00',
  'send 1500 tomorrow': '2027-03-11 09:00',
  'sign up for the race on 9 May before Monday': '2027-03-14 09:00',
  'stretch in 1 hour flat': '2027-03-10 12:20',
  'stretch 5:30 may 9': '2027-05-09 17:30',
  'alert me 20 minutes before my 3pm viewing': '2027-03-10 14:40',
})

table('a loose number before a day', due(), {
  ...all(null, ['gym 7 tomorrow', 'ring Noor 6 fri', 'Friday 1645 eye exam']),
  ...all('2027-03-12 09:00', ['read chapter 7 Friday', 'book a room for 6 Friday', 'order 12 chairs Friday']),
  'book a table for 4 at 7 on Friday': '2027-03-12 19:00',
})

table('a time that has passed today', due({ now: '2027-03-10 19:30' }), {
  'stretch at 8': '2027-03-10 20:00',
  'stretch at 7pm': '2027-03-11 19:00',
  'stretch Wednesday 9pm': '2027-03-10 21:00',
  'stretch Wednesday 6pm': '2027-03-17 18:00',
  'stretch Wednesday': '2027-03-17 09:00',
  'stretch by Wednesday': '2027-03-10 20:30',
})

const reading = text => {
  const { dueAt, title, confidence } = parse(text)
  return { dueAt, keepsItsWords: title === text, isOffered: confidence >= 0.5 }
}

table(
  'numbers and names that are no date',
  reading,
  all({ dueAt: null, keepsItsWords: true, isOffered: true }, [
    'Pay Imran 12.30',
    'Look at 3 flats',
    'Leave the keys at 9 Mill Lane',
    'Cut the budget by 10',
    'Buy 1/2 kg of flour',
    'Give June 2 tickets',
    'Finish the second draft',
    'Buy sun cream',
    'Write the Christmas cards',
    'Check the Black Friday deals',
    'Update the Tuesday rota',
    'Ask Noor about Friday',
    'Call Frida',
    'Check at 1 point',
    'Work on 12',
    'Sing about Halloween',
    'Do the Christmas shop',
    'Hand in 10',
    'Yoga 40 min',
    'Rehearse the after dinner',
    'Read John 3:16',
    'Ring 020 7946',
    'Book flight 1430',
    'Order 20270406',
    'Upgrade to 3.2. or newer',
    'Pack for the 9th May party',
    'Pack for the 19th call',
    'Plan her 40th and his 30th',
    'Deliver to flat 11/3',
    'Buy the sun hat',
    'Enjoy my last week of term',
    'Collect Christmas order',
    'Renew the 24/7 cover',
    'Split it at 10%',
    'Check batch a12/4',
    'Mend the Sunday roast tin',
    'Ring friends I have not seen in six months',
    'Run the class in 30 minute slots',
    'Keep the mornings free',
    'Write the weekly report',
    'Unpack the Tuesday after my holiday',
  ]),
)

table(
  'a date that is the subject is no deadline',
  reading,
  all({ dueAt: null, keepsItsWords: true, isOffered: true }, [
    'Query the bill from 2 April',
    'Shred the files older than 1 April',
    'Return the boots I bought on Saturday',
    'Find a present for the party on Saturday',
    "Print slides for Monday's review",
    'Book a van for 9 May',
    'Ask for 14 May off',
    'Find a hat for the 9 May wedding',
    'Tell Noor that the viewing is on Friday',
    'Check if the ferry runs on Sunday',
    "File yesterday's notes",
  ]),
)

table(
  'quotes, links, file names and references hold no due time',
  reading,
  all({ dueAt: null, keepsItsWords: true, isOffered: true }, [
    'Play "Friday at 5" for Noor',
    "Rewatch 'Any Given Sunday'",
    'Read example.org/2027/04/06',
    'Print rota-2027-04-06.pdf',
    'Chase INV-12-04',
    'Record Saturday Night Live',
    'Renew the Psychology Today subscription',
  ]),
)

table('the order of day and month', locale => parse('stretch by 6/4', { locale }).dueDay, {
  ...all('2027-06-04', ['en-US', 'en_CA', 'zh-Hans-CN']),
  ...all('2027-04-06', ['en-GB', 'fr-CA', 'en', '???']),
})

table('a day with no time', text => parse(`stretch ${text}`).dueDay, {
  'by Friday': '2027-03-12',
  today: '2027-03-10',
  'in 2 weeks': '2027-03-24',
  ...all(null, ['Friday at 3', 'Friday morning', 'in 2 hours', 'EOD', 'sometime']),
})

table('an hour with no am or pm', due({ now: '2027-03-10 00:10' }), {
  'wake at 6 tomorrow': '2027-03-11 06:00',
  'dinner Friday at 8': '2027-03-12 20:00',
  'check the loaf at 12:40': '2027-03-10 00:40',
  'check the loaf at 1:30': '2027-03-10 01:30',
  'lunch at 12:40': '2027-03-10 12:40',
  'be in bed Friday at 12:30': '2027-03-13 00:30',
})

table(
  'doubt sends the user to manual entry',
  reading,
  all({ dueAt: null, keepsItsWords: true, isOffered: false }, [
    'Stretch on 30 February',
    'Stretch Friday at 25:00',
    'Stretch today at 8am',
    'Stretch on Monday 16 March',
    'Call them at 3pm their time',
    'Stretch on 2 March',
    'File the claim for 20 January',
    'Stretch on 13/13 at 3pm',
    'Stretch on payday at 9',
    'Stretch 15 avril 14:00',
    'The recital is on Friday, leave at 2',
    'Arroser les plantes samedi à 10h',
    'Позвонить маме в 18:00',
    'Zadzwonić do banku w środę o 17:00',
    'Kal 5pm call Noor',
    'See Wednesday at the cinema on Friday',
  ]),
)

describe('zones', () => {
  const serverZone = process.env.TZ
  after(() => (serverZone ? (process.env.TZ = serverZone) : delete process.env.TZ))

  it('keeps wall time across a clock change, and durations exact', () => {
    const setting = { now: '2027-03-27 12:00' }
    assert.equal(parse('stretch tomorrow at noon', setting).dueAt, '2027-03-28T11:00:00.000Z')
    assert.equal(parse('stretch in 24 hours', setting).dueAt, '2027-03-28T12:00:00.000Z')
  })

  it('moves a time that the clocks skip to the hour after', () => {
    assert.equal(parse('stretch on 28 March at 1:30am').due, '2027-03-28 02:30')
  })

  it('does not guess the order of day and month for a fixed offset', () => {
    assert.equal(parse('stretch by 6/4', { timezone: 'UTC+1' }).dueAt, null)
    assert.equal(parse('stretch by 16/4', { timezone: 'UTC+1' }).dueAt, '2027-04-16T08:00:00.000Z')
  })

  for (const zone of ['America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    it(`gives the same answer on a server in ${zone}`, () => {
      process.env.TZ = zone
      // New York has no 2:30 on that day.
      const setting = { now: '2027-03-13 23:50', timezone: 'Asia/Tokyo' }
      assert.equal(parse('stretch tomorrow 2:30am', setting).dueAt, '2027-03-13T17:30:00.000Z')
      assert.equal(parse('stretch 14 March 2:30am', setting).dueAt, '2027-03-13T17:30:00.000Z')
    })
  }
})

table('a date in several parts is read whole', due(), {
  'Eye test\nDate: 18 March 2027\nPlace: Mill Lane\nTime: 16:30': '2027-03-18 16:30',
  'Date: 18 March\nTime: 4.30pm\nFetch the keys': '2027-03-18 16:30',
  'From: Noor\nDate: 9 March 2027\nSubject: keys\nI will post them Friday': '2027-03-12 09:00',
  ...all('2027-03-12 17:00', [
    'ring Noor Friday 9am (PST)',
    'ring Noor 9am Friday PST',
    'ring Noor Friday 12:00 UTC-5',
  ]),
  'ring Noor Friday 14:00 Europe/Berlin': '2027-03-12 13:00',
  'ring Noor Friday 9am America/New_York': '2027-03-12 14:00',
  'ring Noor 5 July 3pm (UTC-05:00) Eastern Time (US & Canada)': '2027-07-05 20:00',
  'pay the fine within 28 days of 1 March': '2027-03-29 09:00',
  'catch the 7:42 bus on Monday': '2027-03-15 07:42',
  'ring Noor Monday 6pm, family time': '2027-03-15 18:00',
  'cancel the 7pm booking on Monday': '2027-03-15 09:00',
})

table(
  'a date that is only partly read is not offered',
  due(),
  all(null, [
    'ring Noor Friday 10:00 AST',
    'send it back within 30 days of delivery',
    'catch the 6:15 train tomorrow',
    'meet Noor off the 4:10 express tomorrow',
  ]),
)

table(
  '"this week" on a Sunday',
  locale => parse('stretch this week', { now: '2027-03-14 10:00', locale }).dueDay,
  {
    'en-US': '2027-03-19',
    'en-GB': '2027-03-14',
  },
)

table(
  'a date that may not be the due time is not offered',
  text => parse(text).due,
  all(null, [
    'move the optician to Monday, ring them at 4',
    'tell Noor the lesson moved to 5pm',
    'oil the gate every 6pm',
  ]),
)
