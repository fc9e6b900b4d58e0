import { GRACE } from './history'
import { isOpen } from './lifecycle'
import { toMs } from './time'

const LABEL_GAP = 10
const MARK_GAP = 18

/** The marks in time order. `kind` is created, firstDue, due, and then now, done or cancelled. */
export function trackMarks(commitment, firstDueAt, now) {
  const { createdAt, dueAt, resolvedAt, state } = commitment
  const later = [
    ...(firstDueAt === dueAt ? [] : [{ kind: 'firstDue', at: toMs(firstDueAt) }]),
    { kind: 'due', at: toMs(dueAt) },
    isOpen(commitment) ? { kind: 'now', at: now } : { kind: state, at: toMs(resolvedAt) },
  ]
  // Created stays first even if the phone's clock was set back since.
  return [{ kind: 'created', at: toMs(createdAt) }, ...later.sort((a, b) => a.at - b.at)]
}

/** The stretch after each mark but the last: `tone` is elapsed, overdue or ahead; `isMoved` spans the two due times. */
export function trackStretches(marks) {
  const place = (...kinds) => marks.findIndex(mark => kinds.includes(mark.kind))
  const [firstDue, due, end] = [place('firstDue'), place('due'), place('now', 'done', 'cancelled')]
  const isOnTime = marks[end].kind !== 'now' && marks[end].at - marks[due].at <= GRACE
  return marks.slice(1).map((mark, index) => ({
    tone: index >= end ? 'ahead' : index >= due && !isOnTime ? 'overdue' : 'elapsed',
    isMoved: firstDue > 0 && index >= Math.min(firstDue, due) && index < Math.max(firstDue, due),
  }))
}

// Pushes positions rightwards until each clears its neighbour, and each label the one before it in its lane.
function spread(positions, labels, lanes) {
  const placed = []
  positions.forEach((position, index) => {
    const { before } = labels[index]
    const afterMark = index > 0 ? placed[index - 1] + MARK_GAP : 0
    const afterLabel = index >= lanes ? placed[index - lanes] + labels[index - lanes].after + LABEL_GAP : 0
    placed.push(Math.max(position, afterMark, afterLabel + before))
  })
  return placed
}

/**
 * Where each mark and its label go: `{ x, labelLeft, lane }`. Marks stand in proportion to time and move
 * only as far as their labels need. Labels too wide for one line alternate between lanes.
 */
export function layOutTrack(marks, labelWidths, width) {
  const last = marks.length - 1
  const labels = labelWidths.map((labelWidth, index) => {
    const before = labelWidth * (index === 0 ? 0 : index === last ? 1 : 0.5)
    return { before, after: labelWidth - before }
  })
  const packed = marks.map(() => 0)
  const fits = count => spread(packed, labels, count).every((x, index) => x + labels[index].after <= width)
  let lanes = 1
  while (lanes <= last && !fits(lanes)) lanes++

  const span = Math.max(1, marks[last].at - marks[0].at)
  const byTime = marks.map((mark, index) =>
    index === last ? width : (width * (mark.at - marks[0].at)) / span,
  )
  // The same push from the other end brings back what was pushed over the edge.
  const mirror = positions => positions.map(x => width - x).reverse()
  const mirroredLabels = labels.map(({ before, after }) => ({ before: after, after: before })).reverse()
  return mirror(spread(mirror(spread(byTime, labels, lanes)), mirroredLabels, lanes)).map((x, index) => ({
    x,
    labelLeft: x - labels[index].before,
    lane: index % lanes,
  }))
}
