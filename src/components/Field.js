import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TextInput, useTheme } from 'react-native-paper'
import { lengthOf } from 'commitment-reader/wording'
import { radius, space, TOUCH_TARGET } from '../theme/tokens'
import Hint from './Hint'

export const isTooLong = (text, limit) => lengthOf(text.trim()) > limit

/** A labelled input with its error beneath. Text past `limit` is kept and refused, never cut off. */
export default function Field({ label, value, error, limit, trailing, ground = 'surface', ...props }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const problem = isTooLong(value, limit)
    ? t('common.tooLong', { length: lengthOf(value.trim()), max: limit })
    : error
  return (
    <View style={styles.field}>
      <View>
        <TextInput
          mode='outlined'
          label={label}
          aria-label={label}
          aria-invalid={Boolean(problem)}
          value={value}
          error={Boolean(problem)}
          outlineStyle={styles.outline}
          style={{ backgroundColor: colors[ground] }}
          contentStyle={[props.multiline && styles.multiline, trailing && styles.beforeTrailing]}
          {...props}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <Hint isError>{problem}</Hint>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { borderRadius: radius.chip },
  multiline: { minHeight: 80, maxHeight: 160 },
  beforeTrailing: { paddingRight: TOUCH_TARGET + space.xs },
  trailing: { position: 'absolute', right: space.xs, bottom: 1 },
})
