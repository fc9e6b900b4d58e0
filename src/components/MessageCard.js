import { StyleSheet } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { iconSize, space } from '../theme/tokens'
import Button from './Button'
import Icon from './Icon'
import TintedCard from './TintedCard'

/** An empty or failed state: what happened, and what to do next. */
export default function MessageCard({ icon, message, help, action, onAction }) {
  const { colors } = useTheme()
  const text = [styles.text, { color: colors.onSecondaryContainer }]
  return (
    <TintedCard tint='secondaryContainer' style={styles.card}>
      <Icon name={icon} size={iconSize.hero} color={colors.primary} />
      <Text variant='titleMedium' style={text}>
        {message}
      </Text>
      {help && (
        <Text variant='bodyMedium' style={text}>
          {help}
        </Text>
      )}
      {action && (
        <Button mode='contained' onPress={onAction} style={styles.action}>
          {action}
        </Button>
      )}
    </TintedCard>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', margin: space.l, padding: space.xl },
  text: { textAlign: 'center' },
  action: { marginTop: space.s },
})
