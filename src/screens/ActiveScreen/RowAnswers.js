import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/Button'
import { space } from '../../theme/tokens'
import { useAnswer } from '../shared/useAnswer'

export default function RowAnswers({ commitment: { id, title } }) {
  const { t } = useTranslation()
  const answer = useAnswer(id)
  return (
    <View role='group' aria-label={title} style={styles.answers}>
      <Button accessibilityHint={title} onPress={() => answer({ type: 'not_yet' })}>
        {t('answer.not_yet')}
      </Button>
      <Button
        mode='contained'
        icon='check'
        accessibilityHint={title}
        labelStyle={styles.done}
        onPress={() => answer({ type: 'done' })}
      >
        {t('answer.done')}
      </Button>
    </View>
  )
}

const styles = StyleSheet.create({
  answers: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.s,
  },
  done: { marginRight: space.l, marginLeft: space.l + space.xs },
})
