import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Heading from '../../components/Heading'
import { space } from '../../theme/tokens'
import Rail from './Rail'

export default function DayRow({ text, isFirst }) {
  const { colors } = useTheme()
  return (
    <View style={styles.row}>
      <Rail line={isFirst ? null : 'solid'} />
      <Heading level={3} variant='labelMedium' style={[styles.day, { color: colors.onSurfaceVariant }]}>
        {text}
      </Heading>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: { flex: 1, paddingBottom: space.s },
})
