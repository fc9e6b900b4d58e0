import assert from 'node:assert/strict'
import { it } from 'node:test'
import { DateTime } from 'luxon'
import { isPlainReply, readReply, readTimedAction } from '../readReply.js'
import { all, instantOf, table } from '../testing.js'

const timezone = 'America/Chicago'

/** A reading as "action", or "action 03-11 09:00" with the time that it gives. Now is a Wednesday. */
function summary(read, request, { now = '2027-03-10 11:20', due = '2027-03-12 16:00', dueDay, title } = {}) {
  const commitment = { title: title ?? 'Send Noor the budget', dueAt: instantOf(due, timezone).toISOString() }
  const reading = read({
    ...request,
    commitment: { ...commitment, dueDay },
    now: instantOf(now, timezone),
    timezone,
  })
  const field = { reschedule: 'dueAt', not_yet: 'askAt', done: 'doneAt' }[reading.action]
  const others = ['dueAt', 'askAt', 'doneAt'].filter(other => other !== field && reading[other] !== null)
  assert.deepEqual(others, [])
  const time = reading[field] && DateTime.fromISO(reading[field], { zone: timezone }).toFormat('MM-dd HH:mm')
  return time ? `${reading.action} ${time}` : reading.action
}

const replyOn = commitment => text => summary(readReply, { text }, commitment)

table('a request for a reminder leaves the deadline alone', replyOn(), {
  ...all('not_yet 03-11 09:00', ['ask me tomorrow', 'poke me about this tmrw', 'nudge me the day before']),
  ...all('not_yet 03-10 11:35', [
    'snooze 15',
    'snooze it for 15m',
    'on a call, check back in a quarter hour',
  ]),
  ...all('not_yet 03-10 18:00', ['snooze till 6', 'set a reminder for 6pm', "it's due Friday, ping me at 6"]),
  'ask me about it this evening': 'not_yet 03-10 19:00',
  "I'll send it Friday, remind me at 10": 'not_yet 03-12 10:00',
  'remind me 2 hours before': 'not_yet 03-12 14:00',
  "don't move it, remind me on Monday": 'not_yet 03-15 09:00',
  ...all('not_yet', ['snooze', 'ask me later']),
})

table('words that only look like such a request', replyOn(), {
  'move it to Monday and remind me on Sunday': 'reschedule 03-15 16:00',
  "I'll ask tomorrow": 'reschedule 03-11 16:00',
  'cancel the reminder': 'cancel',
  'remind me what this is': 'unknown',
})

table('a bare delay moves only a deadline that it reaches', replyOn(), {
  'gimme 25 mins': 'not_yet 03-10 11:45',
  'in a day': 'not_yet 03-11 09:00',
  'in 4 days': 'reschedule 03-14 16:00',
  'push it by an hour': 'reschedule 03-12 17:00',
  'they need it in 2 hours': 'reschedule 03-10 13:20',
})

table('a day with no time lasts until midnight', replyOn({ due: '2027-03-10 09:00', dueDay: '2027-03-10' }), {
  'in 12 hours': 'not_yet 03-10 23:20',
  'in 13 hours': 'reschedule 03-11 00:20',
})

table('a clock time or an exact span says when it was done', replyOn(), {
  ...all('done 03-10 09:15', ['sent at 9:15', 'yep, 9.15am', 'did it this morning at quarter past nine']),
  ...all('done 03-09 15:00', [
    'emailed it yesterday at 3',
    'yesterday, I sent it at 3pm',
    'sent Tuesday 3pm',
  ]),
  'sent it on the 4th at 10am': 'done 03-04 10:00',
  'sent it last night at 11': 'done 03-09 23:00',
  'sent an hour and a half ago': 'done 03-10 09:50',
  'yes, at ten to eleven': 'done 03-10 10:50',
  'half an hour ago': 'done 03-10 10:50',
  'sent at 8, she will ring at 10': 'done 03-10 08:00',
})

table(
  'no time is given for a vague one, a future one or that of something else',
  replyOn(),
  all('done', [
    'sent it on Monday',
    'sent it a few hours ago',
    'sent it 2 days ago',
    'sent it at 4',
    'sent it today at 4pm',
    'sent it before 9',
    'done, we meet at 10',
  ]),
)

table('just after midnight', replyOn({ now: '2027-03-11 00:30' }), { 'sent it at 11': 'done 03-10 23:00' })

table('a booking names the time of the visit', replyOn({ title: 'Book the vet' }), {
  'booked, Monday at 4': 'done',
  'booked it yesterday at 4': 'done 03-09 16:00',
})

table('moving up is moving earlier', replyOn(), { 'deadline moved up a day': 'reschedule 03-11 16:00' })

function timedAction(actionAndWhen) {
  const [action, when, text] = actionAndWhen.split(' / ')
  return summary(readTimedAction, { action, when, text })
}

table('an action with its time in plain words', timedAction, {
  'reschedule / tomorrow morning': 'reschedule 03-11 09:00',
  'reschedule / Monday': 'reschedule 03-15 16:00',
  'reschedule / 2 days later': 'reschedule 03-14 16:00',
  'reschedule / an hour before': 'reschedule 03-12 15:00',
  'reschedule / in 20 minutes': 'not_yet 03-10 11:40',
  'reschedule / Thursday / push it to Thursday': 'reschedule 03-18 16:00',
  'reschedule / 31 February': 'reschedule',
  'not_yet / at 6pm': 'not_yet 03-10 18:00',
  'not_yet / 2 hours before the deadline': 'not_yet 03-12 14:00',
  'done / yesterday at 4pm': 'done 03-09 16:00',
  'done / tomorrow at 4pm': 'done',
  'cancel / tomorrow': 'cancel',
  not_yet: 'not_yet',
})

table('plain replies', isPlainReply, {
  ...all(true, ['Yes!', 'yep, done thanks', '👍', 'Not yet', 'nope sorry']),
  ...all(false, ['', 'thanks', 'yes?', 'yes but', 'yes tomorrow', 'no need', 'sí']),
})

it('gives the time of a deed with no zone only for an exact span', () => {
  const now = new Date('2027-03-10T11:20:30Z')
  const doneAt = text => readReply({ text, commitment: { title: 'Stretch' }, now }).doneAt
  assert.equal(doneAt('done 2 hours ago'), '2027-03-10T09:20:00.000Z')
  assert.equal(doneAt('done at 9am'), null)
})
