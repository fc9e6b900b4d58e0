import { Pressable, StyleSheet, View } from 'react-native'
import { Divider, Switch, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { space } from '../theme/tokens'
import Hint from './Hint'
import Icon from './Icon'

function Words({ icon, title, help, value, isDestructive }) {
  const { colors } = useTheme()
  const color = isDestructive ? colors.error : colors.onSurface
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.fill}>
        <Text variant='bodyLarge' style={{ color }}>
          {title}
        </Text>
        <Hint>{help}</Hint>
      </View>
      {value && (
        <Text variant='bodyLarge' style={[styles.value, { color: colors.accent }]}>
          {value}
        </Text>
      )}
    </View>
  )
}

function SwitchLine({ isOn, onToggle, ...words }) {
  const { colors } = useTheme()
  return (
    <View style={styles.switchLine}>
      {/* The words widen the switch's target for a thumb; a screen reader uses the switch itself. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onToggle(!isOn)} style={styles.fill}>
        <Words {...words} />
      </Pressable>
      <Switch
        accessibilityLabel={words.title}
        style={styles.switch}
        value={isOn}
        onValueChange={onToggle}
        color={colors.accent}
      />
    </View>
  )
}

/** An icon, a title and a line of explanation, with a switch (`onToggle`) or a value, and `children` below. */
export default function SettingRow({ onPress, isExpanded, children, ...line }) {
  return (
    <>
      {line.onToggle ? (
        <SwitchLine {...line} />
      ) : onPress ? (
        <TouchableRipple role='button' aria-expanded={isExpanded} onPress={onPress}>
          <Words {...line} />
        </TouchableRipple>
      ) : (
        <Words {...line} />
      )}
      {children && <View style={styles.below}>{children}</View>}
      <Divider />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.l, gap: space.l },
  switchLine: { flexDirection: 'row', alignItems: 'center', paddingRight: space.l },
  switch: { alignSelf: 'center' },
  fill: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
  below: { paddingHorizontal: space.l, paddingBottom: space.l, gap: space.s },
})
