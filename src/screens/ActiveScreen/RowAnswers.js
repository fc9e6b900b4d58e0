import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { CARD_INSET } from '../../components/CommitmentList/Row'
import Hint from '../../components/Hint'
import Icon from '../../components/Icon'
import { selectFreeNotYets } from '../../redux/selectors'
import { iconSize, space, TOUCH_TARGET } from '../../theme/tokens'
import { useAnswer } from '../shared/useAnswer'
import { AddWidthContext } from './AddButton'

const PILL_HEIGHT = 36

// The shared Button is drawn as large as its touch target, which would make a row too tall.
function RowButton({ label, caption, icon, isTonal, ...props }) {
  const { colors } = useTheme()
  const color = isTonal ? colors.onSecondaryContainer : colors.primary
  return (
    <TouchableRipple role='button' borderless style={styles.button} {...props}>
      <View style={[styles.pill, isTonal && { backgroundColor: colors.secondaryContainer }]}>
        {icon && <Icon name={icon} size={iconSize.small} color={color} />}
        <View style={styles.words}>
          <Text variant='labelLarge' style={{ color }}>
            {label}
          </Text>
          <Hint variant='labelSmall'>{caption}</Hint>
        </View>
      </View>
    </TouchableRipple>
  )
}

/** Done and Not yet on a row. They wrap before the column in which Add floats, so that Add never covers one. */
export default function RowAnswers({ commitment }) {
  const { t } = useTranslation()
  const { id, title } = commitment
  const answer = useAnswer(id)
  const needsPro = useSelector(state => selectFreeNotYets(state, commitment) === 0)
  const leftOfAdd = useWindowDimensions().width - space.l - use(AddWidthContext)
  return (
    <View role='group' aria-label={title} style={[styles.answers, { maxWidth: leftOfAdd - CARD_INSET }]}>
      <RowButton
        isTonal
        icon='check'
        label={t('answer.done')}
        accessibilityHint={title}
        onPress={() => answer({ type: 'done' })}
      />
      <RowButton
        label={t('answer.not_yet')}
        caption={needsPro && t('row.needsPro')}
        accessibilityHint={title}
        onPress={() => answer({ type: 'not_yet' })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  button: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: TOUCH_TARGET / 2,
  },
  words: { flexShrink: 1 },
})
