import assert from 'node:assert/strict'
import { after, describe, it } from 'node:test'
import { all, parse, table } from '../testing.js'

const due = setting => text => parse(text, setting).due

table('several dates in one sentence', due(), {
  'order the cake for Saturday by Thursday': '2027-03-11 09:00',
  'remind me tomorrow about the recital on Sunday': '2027-03-11 09:00',
  "ring Noor at 3 about Friday's viewing": '2027-03-10 15:00',
  'move the viewing from Friday to Monday': '2027-03-15 09:00',
  "I told Noor on Monday I'd reply Friday": '2027-03-12 09:00',
  'ring Noor Friday at 3, no wait, Monday': '2027-03-15 15:00',
  'hire a van by Sunday for the 9 May move': '2027-03-14 09:00',
  'ring Noor Friday or Saturday': '2027-03-12 09:00',
  'on Friday take the cat in at 4': '2027-03-12 16:00',
  'alert me 20 minutes before my 3pm viewing': '2027-03-10 14:40',
})

table('a loose number before a day', due(), {
  ...all(null, ['gym 7 tomorrow', 'ring Noor 6 fri']),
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
    'Unpack the Tuesday after my holiday',
  ]),
)

table(
  'doubt sends the user to manual entry',
  reading,
  all({ dueAt: null, keepsItsWords: true, isOffered: false }, [
    'Stretch on 30 February',
    'Stretch Friday at 25:00',
    'Stretch today at 8am',
    'Stretch on Monday 16 March',
    'Call them at 3pm their time',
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
