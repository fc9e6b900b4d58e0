import { StyleSheet, View } from 'react-native'
import { Divider, List, Switch, Text, useTheme } from 'react-native-paper'
import { space } from '../theme/tokens'
import Icon from './Icon'

/** An icon, a title and a line of explanation, with a switch (`onToggle`) or a value, and `children` below. */
export default function SettingRow(props) {
  const { icon, title, help, value, isDestructive, isOn, onToggle, onPress, isExpanded, children } = props
  const { colors } = useTheme()
  const color = isDestructive ? colors.error : colors.onSurface
  // The words widen a switch's target for a thumb; a screen reader uses the switch itself.
  const control = onToggle
    ? { accessible: false, tabIndex: -1, onPress: () => onToggle(!isOn) }
    : onPress && { role: 'button', 'aria-expanded': isExpanded, onPress }

  return (
    <>
      <View style={styles.line}>
        <List.Item
          {...control}
          title={title}
          titleNumberOfLines={0}
          titleStyle={{ color }}
          description={help}
          descriptionNumberOfLines={0}
          left={({ style }) => <Icon name={icon} color={color} style={style} />}
          right={({ style }) =>
            value && (
              <Text variant='bodyLarge' style={[style, styles.value, { color: colors.accent }]}>
                {value}
              </Text>
            )
          }
          style={styles.item}
        />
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
  item: { flex: 1, paddingRight: space.l },
  switch: { alignSelf: 'center', marginRight: space.l },
  value: { maxWidth: '40%', textAlign: 'right' },
  below: { paddingHorizontal: space.l, paddingBottom: space.l, gap: space.s },
})
