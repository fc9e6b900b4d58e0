import assert from 'node:assert/strict'
import { it } from 'node:test'
import { rulesReader } from '../index.js'
import { all, reply, table } from '../testing.js'

const action = text => reply(text).action

table('what a reply asks for', action, {
  ...all('done', [
    'Yup!',
    '✅',
    'finsihed it',
    'sent it at 9',
    "wasn't easy but done",
    'booked it for Friday',
  ]),
  ...all('not_yet', ["haven't started", 'on it', 'called but no answer', "can't today", 'sorry, forgot']),
  ...all('cancel', ['nvm', 'no longer needed', "won't do it", "cancel, she's away next week"]),
  ...all('unknown', [
    'did I?',
    'I think I sent it',
    'might cancel',
    "I don't want it cancelled",
    'no longer sure',
    'nice weather today',
    'done. oh wait no',
  ]),
})

table(
  'a negated or hedged reply is neither done nor cancel',
  action,
  all('not_yet', [
    'isn’t done',
    'nearly finished',
    '90% done',
    'done except the totals',
    'should be done soon',
    'yes but not sent',
    'dont cancel it',
    'never did it',
    'first part done',
    'not done after all',
    'do not cancel it after all',
    'rang but nobody picked up',
  ]),
)

it("takes the commitment's own verb as done", () => {
  assert.equal(reply('cancelled it', { title: 'Cancel the milk' }).action, 'done')
  assert.equal(reply('cancelled it').action, 'cancel')
})

const movedTo = due => ({ action: 'reschedule', due })

table('new times', reply, {
  'push to Friday 10am': movedTo('2027-03-12 10:00'),
  Saturday: movedTo('2027-03-13 11:30'),
  Wednesday: movedTo('2027-03-17 11:30'),
  'later today': movedTo('2027-03-10 17:00'),
  "can't do Friday, how about Monday?": movedTo('2027-03-15 11:30'),
  'was ill yesterday, will do it tonight': movedTo('2027-03-10 20:00'),
  'sent half, rest tomorrow': movedTo('2027-03-11 11:30'),
  'done by 5': movedTo('2027-03-10 17:00'),
  'should be finished tomorrow': movedTo('2027-03-11 11:30'),
  'give me 20 mins': movedTo('2027-03-10 11:40'),
  'push it by 2 hours': movedTo('2027-03-10 13:30'),
  'can we move it?': movedTo(null),
})

table('moves of a commitment that is due on a later day', text => reply(text, { due: '2027-03-19 14:00' }), {
  'make it 4pm': movedTo('2027-03-19 16:00'),
  'delay it a week': movedTo('2027-03-26 14:00'),
  'a day earlier': movedTo('2027-03-18 14:00'),
})

it('gives only exact delays without a zone', () => {
  const now = new Date('2027-03-10T11:20:00Z')
  const read = text =>
    rulesReader.reply({ text, commitment: { title: 'Stretch', dueAt: now.toISOString() }, now })
  assert.deepEqual(read('in 2 hours'), {
    action: 'reschedule',
    dueAt: '2027-03-10T13:20:00.000Z',
    dueDay: null,
  })
  assert.deepEqual(read('Friday 10am'), { action: 'reschedule', dueAt: null, dueDay: null })
})
