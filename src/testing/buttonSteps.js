import { undo } from '../redux/commitmentThunks'
import { openedAt } from './builders'

const ANSWERS = ['done', 'skipped', 'cancelled', 'not_yet', 'rescheduled', 'reopened']

const pressedBefore = new WeakMap()

const buttonAnswers = app =>
  Object.values(app.state().commitments.entities).flatMap(({ events }) =>
    events.filter(one => one.via === 'notification'),
  )

function asksStill(commitment, { fireAt, round = null }, button) {
  const { resolvedAt, events = [], round: presentRound } = commitment ?? {}
  const answer = events.findLast(
    ({ at, kind, changes, ...event }) =>
      event.round === round &&
      Date.parse(at) <= Date.now() &&
      (ANSWERS.includes(kind) || (kind !== 'checkin_sent' && (changes?.nextCheckinAt || changes?.dueAt))),
  )
  const isRoundOpen = round === presentRound || (round < presentRound && button === 'Done')
  return resolvedAt === null && isRoundOpen && Date.parse(fireAt) <= Date.now() && (answer?.at ?? '') < fireAt
}

async function deliver(app, how, send) {
  if (how === 'cold') await app.close()
  if (how === 'killed') app.kill()
  const response = send()
  if (how !== 'running') await app.open()
  await app.wait(1)
  return response
}

/**
 * A step of a random history: presses a button in the tray, perhaps undoes it, and has the response come again.
 * The answer must count once if its question was open, and never otherwise. Resolves to whether it counted.
 */
export async function pressButton(app, { which, how, undoes, howAgain }) {
  if (how === 'cold') await app.account.notifications.settled()
  await app.account.storage.flush()
  const offering = app.phone.tray().filter(one => one.buttons.length > 0)
  if (offering.length === 0) return false
  const { identifier, buttons, data } = offering[which % offering.length]
  const pressed = pressedBefore.get(app) ?? pressedBefore.set(app, new Set()).get(app)
  const button = buttons[which % buttons.length]
  // The round that is the present one when the button is pressed decides what it can do.
  const current =
    app.commitment(data.commitmentId) &&
    openedAt(app.commitment(data.commitmentId), Date.now(), app.state().settings)
  const counts = asksStill(current, data, button) && !pressed.has(identifier)
  const countBefore = buttonAnswers(app).length

  const response = await deliver(app, how, () => app.phone.press(identifier, button))
  expect(buttonAnswers(app)).toHaveLength(countBefore + Number(counts))
  if (!counts) return false
  pressed.add(identifier)
  if (undoes) await app.dispatch(undo())
  await app.account.storage.flush()
  await deliver(app, howAgain, () => app.phone.deliver(response))
  expect(buttonAnswers(app)).toHaveLength(countBefore + Number(!undoes))
  return true
}
