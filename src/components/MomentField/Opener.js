import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { capitalised } from '../../i18n/phrases'
import { radius, space } from '../../theme/tokens'
import Hint from '../Hint'
import Icon from '../Icon'

/** The closed field on a phone: its label and value, which opens the system's picker. */
export default function Opener({ label, mode, value, format, ...props }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isTime = mode === 'time'
  const shown = value ? capitalised(format[isTime ? 'time' : 'when'](value.toMillis())) : t('picker.pick')
  return (
    <TouchableRipple
      role='button'
      borderless
      style={[styles.field, { borderColor: colors.outline }]}
      {...props}
    >
      <View style={styles.content}>
        <View style={styles.words}>
          <Hint variant='bodySmall'>{label}</Hint>
          <Text variant='bodyLarge'>{shown}</Text>
        </View>
        <Icon name={isTime ? 'clock-outline' : 'calendar'} color={colors.onSurfaceVariant} />
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderRadius: radius.chip },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
})
