import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Hint from '../../components/Hint'
import Icon from '../../components/Icon'
import { iconSize, space } from '../../theme/tokens'

export default function Fact({ icon, text, detail, textStyle }) {
  const { colors } = useTheme()
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={iconSize.medium} color={colors.onSurfaceVariant} style={styles.icon} />
      <View style={styles.words}>
        <Text variant='bodyLarge' style={textStyle}>
          {text}
        </Text>
        <Hint>{detail}</Hint>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.m },
  icon: { marginTop: space.xxs },
  words: { flex: 1 },
})
