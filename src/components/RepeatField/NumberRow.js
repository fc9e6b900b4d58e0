import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TextInput, useTheme } from 'react-native-paper'
import { radius, space, TOUCH_TARGET } from '../../theme/tokens'
import Reveal from '../Reveal'

/**
 * A whole number inside a phrase, as in "Every [2] weeks". What is typed stays as it is. Anything but a whole
 * number is reported as 0, which no pattern allows, so the form says what is wrong.
 */
export default function NumberRow({ before, after, label, value, onChange }) {
  const { colors } = useTheme()
  const [text, setText] = useState(String(value))
  const [isFocused, setIsFocused] = useState(false)
  const numberIn = typed => (/^\s*\d{1,9}\s*$/.test(typed) ? Number(typed) : 0)

  function type(typed) {
    setText(typed)
    onChange(numberIn(typed))
  }

  return (
    <Reveal cue={isFocused} style={styles.row}>
      <Text variant='bodyLarge'>{before}</Text>
      <View style={styles.input}>
        <TextInput
          mode='outlined'
          dense
          aria-label={label}
          inputMode='numeric'
          returnKeyType='done'
          selectTextOnFocus
          value={numberIn(text) === value ? text : String(value)}
          error={value === 0}
          outlineStyle={styles.outline}
          style={[styles.text, { backgroundColor: colors.raised }]}
          onChangeText={type}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <Text variant='bodyLarge'>{after}</Text>
    </Reveal>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  input: { width: 2 * TOUCH_TARGET - space.l },
  text: { minHeight: TOUCH_TARGET, textAlign: 'center' },
  outline: { borderRadius: radius.chip },
})
