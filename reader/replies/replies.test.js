import assert from 'node:assert/strict'
import { it } from 'node:test'
import { rulesReader } from '../index.js'
import { all, reply, table } from '../testing.js'

const action = text => reply(text).action

table('what a reply asks for', action, {
  ...all('done', ['Yup!', '✅', 'finsihed it', 'sent it at 9', "wasn't easy but done", 'sent it for Friday']),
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

const about = title => text => reply(text, { title }).action

table('"done" needs words about this task, and no clause against them', about('Ring the roofer'), {
  ...all('done', [
    'rang him',
    'doneeee',
    'rang him 2 hours ago',
    'took an age, rang him',
    'spoke to him, he is coming Friday',
    'all set',
    'was stuck but it is done now',
    'done, stop asking',

    'done, chase him next week if he is slow',
    'nearly forgot, rang him at 9',
  ]),
  ...all('not_yet', [
    'rang but he was out',
    'rang him, no joy',
    'rang him but still waiting',
    'rang the bank instead',
    'I was called away',
    'ringing now',
    'a third of the way there',
    'keep it',
    '👎',
  ]),
  ...all('unknown', [
    'he rang',
    'not sure',
    'took a break',

    'drop it for now',
    'rang him, he can not come',
    'rang the bank',
    'rang to ask the time',
    'rang him, need to ring the bank',

    'yes, waiting on him',
    'not ringing',

    'cancelled my lunch',
    'done, might cancel',
    'demain à 9h',
    'I was rung',

    'rang to the wholesaler',
    'just leave it',
    'paid him off, no longer needed',
    'paid for the tiles',
  ]),
  'called it off': 'cancel',
})

table('signs that a task is still open', about('Varnish the bench'), {
  ...all('not_yet', [
    'got the tin out but the lid beat me',
    'varnished my nails',
    'the shop has not restocked',
    'two slats left',
    'sorry no I was gardening',
    'wish it was varnished',
  ]),
  ...all('unknown', [
    'took ages but what a shine',
    'cursed a lot but it is coated',
    'it does not squeak',
    'varnished it and it peeled again',
    'ordered it',
    'got cold so I gave up',
  ]),
})

table('what a title leaves open', title => reply('bought a lamp, wrapped', { title }).action, {
  'Buy a present': 'unknown',
  'Get the present wrapped': 'done',
})

table('a verb that says little is no sign', about('Get the parcel'), { 'got my shoes on': 'unknown' })

table('a later time that is no plan', about('Service the mower'), {
  ...all('unknown', ['like new, good for another year', 'at the shop, ready in a week']),
  'it was a slog but serviced it, warranty ends Friday': 'done',
})

table("the title's own words are no cues", about('Send the draft for review'), {
  'sent the draft for review': 'done',
  'the draft is finished': 'unknown',
  'sent her the invoice': 'unknown',
  'not doing it yet': 'not_yet',
})

table('a task that is itself to cancel or move something', about('Cancel the milk'), {
  'cancelled it': 'done',
  "I'll cancel it": 'not_yet',
  'cancelling it now': 'not_yet',
  cancel: 'unknown',
  'forget it': 'cancel',
})

table('a task that sounds like a cancel', about('Call off the trip'), { 'called it off': 'done' })

table('regular verbs', title => reply('tidied it, then waxed it', { title }).action, {
  'Tidy the shed': 'done',
  'Paste the poster': 'unknown',
})

table('the time that a task has set is no new due time', about('Book the vet'), {
  'booked for Friday at 4': 'done',
  'got a slot, Friday at 4': 'unknown',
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
  'is it Friday then, is that ok?': movedTo('2027-03-12 11:30'),
  'the viewing is Saturday, I will do it Friday': movedTo('2027-03-12 11:30'),
  'not moved to Friday, Monday instead': movedTo('2027-03-15 11:30'),
  'tonight after the kids are in bed': movedTo('2027-03-10 20:00'),
  'waited for 2 hours, try tomorrow': movedTo('2027-03-11 11:30'),
  'no car till 4, so 5pm': movedTo('2027-03-10 17:00'),
  'bus is late. 4.45': movedTo('2027-03-10 16:45'),
  'later, say 6': movedTo('2027-03-10 18:00'),
  'gimme 15': movedTo('2027-03-10 11:35'),
  'need 2 more hours': movedTo('2027-03-10 13:20'),
  'another 2 hours': movedTo('2027-03-10 13:20'),
  "she is away until Friday, I'll go then": movedTo('2027-03-12 11:30'),
  "Friday's fine": movedTo('2027-03-12 11:30'),
  'not yet tomorrow': movedTo('2027-03-11 11:30'),
  'move from 2pm to 4pm': movedTo('2027-03-10 16:00'),
  'push to 4.15': movedTo('2027-03-10 16:15'),
  'can we move it?': movedTo(null),
})

table('moves of a commitment that is due on a later day', text => reply(text, { due: '2027-03-19 14:00' }), {
  'make it 4pm': movedTo('2027-03-19 16:00'),
  'delay it a week': movedTo('2027-03-26 14:00'),
  'a day earlier': movedTo('2027-03-18 14:00'),
  'push to Monday': movedTo('2027-03-22 14:00'),
  'push to Friday': movedTo('2027-03-26 14:00'),
  'push to tomorrow': movedTo(null),
  'bring it forward to Monday': movedTo('2027-03-15 14:00'),
})

table(
  "a bare hour follows the commitment's time of day",
  due => ['tomorrow at 7', 'tomorrow at 6'].map(text => reply(text, { due }).due),
  {
    '2027-03-10 05:30': ['2027-03-11 07:00', '2027-03-11 06:00'],
    '2027-03-10 10:00': ['2027-03-11 07:00', '2027-03-11 18:00'],
    '2027-03-10 20:00': ['2027-03-11 19:00', '2027-03-11 18:00'],
  },
)

it('gives only exact delays without a zone', () => {
  const now = new Date('2027-03-10T11:20:00Z')
  const read = text =>
    rulesReader.reply({ text, commitment: { title: 'Stretch', dueAt: now.toISOString() }, now })
  assert.deepEqual(read('in 2 hours'), {
    action: 'reschedule',
    dueAt: '2027-03-10T13:20:00.000Z',
    dueDay: null,
    askAt: null,
    doneAt: null,
  })
  assert.deepEqual(read('Friday 10am'), { ...read('in 2 hours'), dueAt: null })
})

table("another's deed or plan, and a step on the way, end nothing", about('Get the bike serviced'), {
  ...all('unknown', [
    'the shop boxed it and sent it',
    'cross it off',
    "we're not cycling",
    "they're opening next week",
  ]),
  ...all('not_yet', ['got it as far as the shed', 'working through it', 'up to page 2', 'this one i missed']),
  ...all('cancel', ['he said not to bother', 'the ride will not take place']),
  ...all('done', ['it purrs so yes']),
})

table('a clear yes is done, whatever comes with it', about('Ring the roofer'), {
  ...all('done', [
    'y',
    'mhm',
    '👌🏽',
    '100%',
    'rang ✔️ have a lovely evening',
    'did that on Sunday',
    'twenty minutes ago',
    'yes mate, nice bloke',
    'yep this morning',
    'yes on Monday',
    'yes, for an hour',
    'yes but a bit late',
    'yes, and he is coming again on Friday',
    'done, was on hold for ages',
    'rang him, will chase the quote next week',
    'done. remind me on Friday to pay him',
  ]),
  ...all('not_yet', [
    'yeah no',
    'yeah I forgot',
    'will do 👍',
    'nope too windy',
    'yes nearly',
    'in a minute',
  ]),
  ...all('unknown', ['yes?', 'yes please', 'yeah about that', 'yes I think', 'ok thanks', 'done for today']),
  ...all('reschedule', [
    'yes tomorrow',
    'yeah Friday',
    "yes I'll do it at 4",
    'rang, no answer, will try at 5',
  ]),
})

table('an unanswered message is sent all the same', about('Email the vicar'), {
  ...all('done', ['emailed him, no reply yet', 'yep, no response yet', "sent it but haven't heard back"]),
  ...all('not_yet', ['sent it, bounced', 'finished it, just need to attach the rota']),
})

/** The action for a title and a reply, given as "title: reply". */
function actionFor(titleAndReply) {
  const [title, text] = titleAndReply.split(': ')
  return reply(text, { title }).action
}

table('the result of a task reports it', actionFor, {
  ...all('done', ['Put the bins out: bins are out', 'Go for a swim: just got back', 'Collect Ada: have her']),
  'Pay the fine: just got back': 'unknown',
})

table("the task's verb in another sense is no outcome", actionFor, {
  ...all('unknown', [
    'Sign the form: signed up for the newsletter',
    'Pay the fine: got paid today',
    'Return the drill: took it apart',
    'Apply for the visa: applied for leave',
    'Book the hall: they are booked',
  ]),
  'Book the hall: booked solid': 'not_yet',
  'Sign up for the race: signed up': 'done',
})

table('called off with a new time', text => reply(text, { title: 'Meet the surveyor' }), {
  'he cancelled, new slot is Friday at 2': movedTo('2027-03-12 14:00'),
  'called off, Monday instead': movedTo('2027-03-15 11:30'),
  'scrapped for today, back on for the 18th': movedTo('2027-03-18 11:30'),
  'he cancelled, the refund comes on Friday': { action: 'unknown', due: null },
  'cancel, I see him on Friday anyway': { action: 'cancel', due: null },
})

table('leaving out one round is a cancel', about('Go swimming'), {
  ...all('cancel', ['skip', 'skipping today', 'skip this week, back next week', 'giving it a miss']),
  "don't skip it": 'unknown',
  "skip today, I'll go tomorrow": 'reschedule',
})

table('a deed for another purpose, or one that did not hold, is not done', actionFor, {
  ...all('unknown', [
    'Send the bid: sent it to Maeve to look over',
    'Move the piano: moved it out of the hall',
    'Submit the thesis: finished it, formatting',
    'Fix the radiator: fixed it, hissing again',
    'Ring the surgery: rang, shut',
    'Book the hall: all set to book',
  ]),
  'Send the bid: sent it to her': 'done',
  'Fix the radiator: fixed it a few days ago': 'done',
})

table('a part or a preparation is not yet', actionFor, {
  ...all('not_yet', [
    'Weed the garden: weeded one bed',
    'Write the toast: wrote a few lines',
    'Tile the shower: bought the grout',
    'Weed the garden: did as much as my knees allowed',
  ]),
  ...all('unknown', ['Finish the quilt: finished the last section', 'Book the ferry: bought the tickets']),
})

table('what somebody was told says nothing about a task of telling them', actionFor, {
  ...all('done', [
    "Tell Ines: told her we're not going",
    'Text the coach: texted him that it moved to Friday',
  ]),
  "Send the bid: told her it's moved to Friday": 'reschedule',
  "Text Ines the code: told her I'll send it later": 'not_yet',
})

table('trouble that may be news after the end of the task is not read as not yet', actionFor, {
  ...all('unknown', [
    'Email the bursar: zapped it across, no reply yet',
    "Invite the Okafors: asked them, they can't come",
    'Enter the raffle: forgot, too late now',
    'Book the taxi: walking instead',
  ]),
  'Book the taxi: went to bed instead': 'not_yet',
})

table('a move needs a plan of the user', actionFor, {
  ...all('unknown', ['Submit the claim: yes, should be paid next month', 'Fix the build: pushed a patch']),
  ...all('reschedule', ["Submit the claim: yes, I'll do it on Friday", 'Fix the build: push a week']),
})

table('one word of the title does not make a deed the task', actionFor, {
  ...all('unknown', [
    'Pay the gas bill: paid the phone bill',
    'Send Alaric the lease: sent Alaric an apology',
    'Write the annual review: wrote the review title',
    'Call Hesper: Hesper called earlier',
  ]),
  ...all('done', [
    'Pay the gas bill: paid the bill online',
    'Send Alaric the lease: sent him the final lease',
    'Send Alaric the lease: lease sent',
    'Call Hesper: called Hesper about the trip',
    'Finish the memo: finished writing the memo',
  ]),
  'Send the memo: finished writing the memo': 'not_yet',
})
