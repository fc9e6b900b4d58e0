import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { weekdayName } from '../../i18n/repeatPhrases'
import { space, TOUCH_TARGET } from '../../theme/tokens'

// Seven thumb-sized buttons do not fit a narrow phone, where the weekend moves to a second line as a pair.
const GROUPS = [
  [1, 2, 3, 4, 5],
  [6, 7],
]

function Weekday({ weekday, isChosen, ...props }) {
  const { colors } = useTheme()
  const circle = isChosen
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline }
  return (
    <TouchableRipple
      aria-label={weekdayName(weekday)}
      aria-checked={isChosen}
      borderless
      style={styles.day}
      {...props}
    >
      <View style={[styles.circle, circle]}>
        <Text
          variant='labelLarge'
          maxFontSizeMultiplier={1.3}
          style={{ color: isChosen ? colors.onPrimary : colors.onSurface }}
        >
          {weekdayName(weekday, 'short').slice(0, 2)}
        </Text>
      </View>
    </TouchableRipple>
  )
}

/** The days of the week in a row. `chosen` lists their numbers, where Monday is 1. */
export default function WeekdaySelector({ chosen, allowsSeveral, onPress }) {
  const { t } = useTranslation()
  return (
    <View
      role={allowsSeveral ? 'group' : 'radiogroup'}
      aria-label={t('repeat.weekdaysLabel')}
      style={styles.week}
    >
      {GROUPS.map(group => (
        <View key={group[0]} style={styles.week}>
          {group.map(weekday => (
            <Weekday
              key={weekday}
              role={allowsSeveral ? 'checkbox' : 'radio'}
              weekday={weekday}
              isChosen={chosen.includes(weekday)}
              onPress={() => onPress(weekday)}
            />
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: space.xxs,
    borderRadius: TOUCH_TARGET / 2,
  },
  circle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
})
