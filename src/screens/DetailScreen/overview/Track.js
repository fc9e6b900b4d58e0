import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Hint from '../../../components/Hint'
import { trackOf } from '../../../domain/history/track'
import { createFormat } from '../../../i18n/format'
import { space } from '../../../theme/tokens'
import { describeTrack } from './describeCommitment'
import Line from '../Line'
import { layOutTrack } from './trackLayout'

const DOT = 12
const LINE = 4
const LABEL_TOP = DOT + space.xs
// Stands in for a label's size until it has been measured.
const USUAL_LABEL = { width: 48, height: 32 }

const STRETCH_COLORS = {
  elapsed: 'primary',
  overdue: 'error',
  ahead: 'outlineVariant',
  unknown: 'outlineVariant',
}
const OUTCOME_COLORS = { done: 'accent', marked: 'accent', cancelled: 'onSurfaceVariant' }

/** A line from a one-off commitment's creation, through its deadlines, to now or its outcome. */
export default function Track({ commitment, summary, format }) {
  const { colors } = useTheme()
  const width = useWindowDimensions().width - 2 * space.l
  const [sizes, setSizes] = useState({})

  const { marks, stretches, zone } = trackOf(commitment, summary.firstDue, format.now, format.zone)
  const words = describeTrack(marks, createFormat({ ...format, zone }))
  const labels = marks.map(({ kind }) => sizes[kind] ?? USUAL_LABEL)
  const places = layOutTrack(
    marks,
    labels.map(label => label.width),
    width,
  )
  const laneHeight = Math.max(...labels.map(label => label.height)) + space.xs
  const laneCount = Math.max(...places.map(place => place.lane)) + 1
  // Positions are scaled down by a dot's width, so that the first and last dots are not cut off.
  const dotLeft = index => (places[index].x / width) * (width - DOT)

  function dotLook({ kind }, index) {
    const toneBefore = stretches[index - 1]?.tone
    const color =
      colors[OUTCOME_COLORS[kind] ?? (kind === 'now' && toneBefore === 'overdue' ? 'error' : 'primary')]
    const isHollow = kind === 'firstDue' || toneBefore === 'ahead'
    return { left: dotLeft(index), borderColor: color, backgroundColor: isHollow ? colors.page : color }
  }

  const measure =
    kind =>
    ({ nativeEvent: { layout } }) =>
      setSizes(known => ({ ...known, [kind]: { width: Math.ceil(layout.width), height: layout.height } }))

  return (
    <View
      accessible
      role='img'
      aria-label={words.map(({ spoken }) => spoken).join('; ')}
      style={[styles.track, { height: LABEL_TOP + laneCount * laneHeight }]}
    >
      {stretches.map(({ tone, isMoved }, index) => (
        <Line
          key={index}
          color={colors[STRETCH_COLORS[tone]]}
          dashes={isMoved ? Math.ceil((dotLeft(index + 1) - dotLeft(index)) / (2 * LINE)) : 0}
          style={[
            styles.stretch,
            { left: dotLeft(index) + DOT / 2, width: dotLeft(index + 1) - dotLeft(index) },
          ]}
        />
      ))}
      {marks.map((mark, index) => (
        <View key={mark.kind} style={[styles.dot, dotLook(mark, index)]} />
      ))}
      {marks.map(({ kind }, index) => (
        <View
          key={kind}
          testID='track-label'
          onLayout={measure(kind)}
          style={[
            styles.label,
            { alignItems: index === 0 ? 'flex-start' : index === marks.length - 1 ? 'flex-end' : 'center' },
            // A transform places the label, because `left` would narrow it near the edge and change its measure.
            {
              top: LABEL_TOP + places[index].lane * laneHeight,
              transform: [{ translateX: places[index].labelLeft }],
            },
          ]}
        >
          <Hint variant='bodySmall'>{words[index].name}</Hint>
          <Text variant='labelMedium'>{words[index].value}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { marginTop: space.s },
  stretch: { position: 'absolute', top: (DOT - LINE) / 2, height: LINE, flexDirection: 'row' },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
  label: { position: 'absolute', left: 0 },
})
