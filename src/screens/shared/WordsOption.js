import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import i18n from '../../i18n'
import { dotted, leadOf } from '../../i18n/phrases'
import { repeatInWords } from '../../i18n/repeatPhrases'
import { fieldsDifferingFrom } from '../../redux/CaptureDraftSlice'
import { radius, space } from '../../theme/tokens'
import Icon from '../../components/Icon'
import { patternStartingAt } from '../../components/RepeatField/describeRepeat'
import { useAnnouncement } from '../../components/useAnnouncement'

export const WORDS_OPTION_HEIGHT = 78

const ICONS = { false: 'radiobox-blank', true: 'check-circle', mixed: 'minus-circle' }

function whenInWords(reading, format) {
  const { t } = i18n
  if (reading.repeat)
    return repeatInWords(patternStartingAt(reading.repeat, reading, format), format, { saysStart: true })
  const when = reading.dueDay ? t('capture.wholeDay', { day: format.exact(reading) }) : format.exact(reading)
  return Math.abs(format.daysAway(reading)) < 2
    ? t('capture.nearDay', { day: format.day(reading), when })
    : when
}

const changesInWords = (changed, { due }, format) =>
  changed.includes('due') && due
    ? i18n.t('capture.otherDue', { when: format.when(due) })
    : i18n.t('capture.changed')

/**
 * What was read in the user's words, as one option. It looks chosen only while the form's `fields` hold all that it
 * shows. Where some of them were then changed by hand it says so, and a tap takes the words' values again.
 */
export default function WordsOption({ reading, isChosen, fields, caption, format, onChoose, onUnchoose }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { title, forWhom, dueAt, leadMin } = reading
  const details = dotted(
    forWhom && t('common.forWhom', { name: forWhom }),
    dueAt && whenInWords(reading, format),
    leadMin != null && t('capture.lead', { lead: leadOf(leadMin, reading) }),
  )
  useAnnouncement(dotted(title, details, caption))

  const changed = isChosen ? fieldsDifferingFrom(reading, fields) : []
  const state = changed.length > 0 ? 'mixed' : Boolean(isChosen)
  const isFilled = state === true
  const ink = { color: isFilled ? colors.onSecondaryContainer : colors.onSurface }
  const ground = {
    backgroundColor: isFilled ? colors.secondaryContainer : undefined,
    borderColor: isChosen ? colors.primary : colors.outline,
  }
  return (
    <TouchableRipple
      role='button'
      aria-pressed={state}
      accessibilityState={{ selected: isFilled }}
      borderless
      style={[styles.option, ground]}
      onPress={(isFilled && onUnchoose) || onChoose}
    >
      <View style={styles.content}>
        <Icon name={ICONS[state]} color={colors.primary} />
        <View style={styles.words}>
          <Text variant='titleMedium' style={ink}>
            {title}
          </Text>
          {details !== '' && (
            <Text variant='bodyMedium' style={ink}>
              {details}
            </Text>
          )}
          <Text variant='bodySmall' style={isFilled ? ink : { color: colors.onSurfaceVariant }}>
            {changed.length > 0 ? changesInWords(changed, fields, format) : caption}
          </Text>
        </View>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  option: {
    minHeight: WORDS_OPTION_HEIGHT,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
})
