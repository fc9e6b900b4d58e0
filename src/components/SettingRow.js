import { StyleSheet, View } from 'react-native'
import { Divider, Switch, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { space } from '../theme/tokens'
import Hint from './Hint'
import Icon from './Icon'

/** An icon, a title and a line of explanation, with a switch (`onToggle`) or a value, and `children` below. */
export default function SettingRow(props) {
  const { icon, title, help, value, isDestructive, isOn, onToggle, onPress, isExpanded, children } = props
  const { colors } = useTheme()
  const color = isDestructive ? colors.error : colors.onSurface
  // A tap on the text toggles the switch too, which makes a larger target. A screen reader uses the switch itself.
  const control = onToggle
    ? { accessible: false, tabIndex: -1, onPress: () => onToggle(!isOn) }
    : onPress && { role: 'button', 'aria-expanded': isExpanded, onPress }
  // Paper's list item is always a button, which a screen reader calls disabled when it does nothing.
  const Item = control ? TouchableRipple : View

  return (
    <>
      <View style={styles.line}>
        <Item accessible style={styles.wide} {...control}>
          <View style={[styles.line, styles.item]}>
            <Icon name={icon} color={color} />
            <View style={styles.wide}>
              <View style={styles.titleAndValue}>
                <Text variant='bodyLarge' style={[styles.words, { color }]}>
                  {title}
                </Text>
                {Boolean(value) && (
                  <Text variant='bodyLarge' style={[styles.words, { color: colors.accent }]}>
                    {value}
                  </Text>
                )}
              </View>
              <Hint>{help}</Hint>
            </View>
          </View>
        </Item>
        {onToggle && (
          <Switch
            accessibilityLabel={title}
            style={styles.switch}
            value={isOn}
            onValueChange={onToggle}
            color={colors.accent}
          />
        )}
      </View>
      {children && <View style={styles.below}>{children}</View>}
      <Divider />
    </>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  wide: { flex: 1 },
  item: { gap: space.l, paddingHorizontal: space.l, paddingVertical: space.m },
  switch: { alignSelf: 'center', marginRight: space.l },
  // A value that has no room beside its title goes under it, so that large text breaks no word in two.
  titleAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.l,
  },
  words: { flexShrink: 1 },
  below: { paddingHorizontal: space.l, paddingBottom: space.l, gap: space.s },
})
