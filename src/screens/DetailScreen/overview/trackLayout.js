const LABEL_GAP = 10
const MARK_GAP = 18

// Pushes each mark to the right until it is clear of the mark before, and its label of the label before in its lane.
// A lane is one line of labels. A label's `before` and `after` are its widths to the left and right of its mark.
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
  // Pushing can move marks past the right edge, so they are then pushed once more, from right to left.
  const mirror = positions => positions.map(x => width - x).reverse()
  const mirroredLabels = labels.map(({ before, after }) => ({ before: after, after: before })).reverse()
  return mirror(spread(mirror(spread(byTime, labels, lanes)), mirroredLabels, lanes)).map((x, index) => ({
    x,
    labelLeft: x - labels[index].before,
    lane: index % lanes,
  }))
}
