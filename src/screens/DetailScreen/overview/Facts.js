import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { lengthOf, oneLine, shorten } from 'commitment-reader/wording'
import Hint from '../../../components/Hint'
import Icon from '../../../components/Icon'
import { font, iconSize, radius, space, TOUCH_TARGET } from '../../../theme/tokens'
import {
  describeDue,
  describeLead,
  describeNotYets,
  describePattern,
  describePause,
  ownWordsOf,
} from './describeCommitment'
import LinkedText from '../LinkedText'

const FOLDED_LENGTH = 100
const FOLDED_LINES = 3
// Stands in for the name in a translated sentence, which is then split so that the name can be styled.
const NAME_PLACEHOLDER = '\ufffc'

function Fact({ icon, text, children = text && <Text variant='bodyLarge'>{text}</Text> }) {
  const { colors } = useTheme()
  if (!children) return null
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={iconSize.medium} color={colors.onSurfaceVariant} style={styles.icon} />
      <View style={styles.words}>{children}</View>
    </View>
  )
}

function Person({ name, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [before, after] = t('common.forWhom', { name: NAME_PLACEHOLDER }).split(NAME_PLACEHOLDER)
  return (
    <TouchableRipple
      role='button'
      accessibilityHint={t('detail.personHint')}
      onPress={onPress}
      style={styles.target}
    >
      <Fact icon='account-outline'>
        <Text variant='bodyLarge'>
          {before}
          <Text style={[styles.name, { color: colors.primary }]}>{name}</Text>
          {after}
        </Text>
      </Fact>
    </TouchableRipple>
  )
}

function OwnWords({ text, title }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isUnfolded, setIsUnfolded] = useState(false)
  const isLong = lengthOf(text) > FOLDED_LENGTH || text.split('\n').length > FOLDED_LINES
  const isFolded = isLong && !isUnfolded
  // A title that was cut from the words already shows how they begin.
  const isHidden = isFolded && title.endsWith('…') && oneLine(text).startsWith(title.slice(0, -1))
  return (
    <Fact icon='format-quote-open'>
      <Hint style={styles.ownWords}>
        {!isHidden && <LinkedText text={isFolded ? shorten(text, FOLDED_LENGTH) : text} />}
      </Hint>
      {isLong && (
        <TouchableRipple
          role='button'
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={styles.target}
        >
          <Text variant='labelLarge' style={[styles.fold, { color: colors.primary }]}>
            {t(isHidden ? 'detail.showWords' : isFolded ? 'detail.showMore' : 'detail.showLess')}
          </Text>
        </TouchableRipple>
      )}
    </Fact>
  )
}

/** The deadline, pattern, person and so on, each on a line with an icon. */
export default function Facts({ commitment, summary, hasPro, scheduleContext, format, onOpenPerson }) {
  const words = ownWordsOf(commitment)
  return (
    <View style={styles.facts}>
      <Fact icon='calendar' text={describeDue(commitment, summary, format)} />
      <Fact icon='repeat' text={describePattern(commitment, format)} />
      <Fact icon='pause' text={describePause(commitment, format)} />
      {commitment.forWhom && <Person name={commitment.forWhom} onPress={onOpenPerson} />}
      <Fact icon='bell-outline' text={describeLead(commitment, scheduleContext)} />
      <Fact icon='clock-outline' text={describeNotYets(commitment, hasPro)} />
      {words && <OwnWords text={words} title={commitment.title} />}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { gap: space.s },
  fact: { flexDirection: 'row', gap: space.m },
  icon: { marginTop: space.xxs },
  words: { flex: 1 },
  // The negative margin makes the touch target tall enough without pushing the lines apart.
  target: {
    minHeight: TOUCH_TARGET,
    paddingVertical: space.m,
    marginVertical: -space.m,
    borderRadius: radius.chip,
  },
  name: { fontFamily: font.medium },
  ownWords: { fontFamily: font.italic, marginTop: space.xxs },
  fold: { marginTop: space.xxs },
})
