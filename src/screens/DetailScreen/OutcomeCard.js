import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Button from '../../components/Button'
import Heading from '../../components/Heading'
import TintedCard from '../../components/TintedCard'
import { space } from '../../theme/tokens'

export default function OutcomeCard({ isDone, headline, figures, onReopen }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const color = isDone ? colors.onAccentContainer : colors.onSurface
  return (
    <TintedCard tint={isDone ? 'accentContainer' : 'surfaceVariant'}>
      <View>
        <Heading style={{ color }}>{headline}</Heading>
        <Text variant='bodyMedium' style={{ color }}>
          {figures}
        </Text>
      </View>
      <Button
        mode='outlined'
        textColor={color}
        onPress={onReopen}
        style={[styles.reopen, { borderColor: color }]}
      >
        {t('answer.reopen')}
      </Button>
    </TintedCard>
  )
}

const styles = StyleSheet.create({ reopen: { alignSelf: 'flex-start', marginTop: space.xs } })
