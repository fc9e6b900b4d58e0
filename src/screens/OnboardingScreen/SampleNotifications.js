import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import Hint from '../../components/Hint'
import { dotted, questionFor } from '../../i18n/phrases'
import { selectSettings } from '../../redux/SettingsSlice'
import { chooseSettings } from '../../redux/settingsThunks'
import { radius, space } from '../../theme/tokens'

function Sample({ label, body, buttons = [], lockPreview }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const isChosen = useSelector(selectSettings).lockPreview === lockPreview
  const caption = dotted(label, isChosen && t('onboarding.sample.chosen'))
  const look = {
    backgroundColor: colors.surfaceVariant,
    borderColor: isChosen ? colors.accent : 'transparent',
  }
  return (
    // A thumb can choose by the picture; a screen reader uses the switch.
    <Pressable
      tabIndex={-1}
      onPress={() => dispatch(chooseSettings({ lockPreview }))}
      role='img'
      aria-label={[caption, body, ...buttons].join(', ')}
      style={styles.sample}
    >
      <Hint variant='labelMedium' style={isChosen && { color: colors.accent }}>
        {caption}
      </Hint>
      <View style={[styles.notification, look]}>
        <Hint variant='bodySmall'>{t('appName')}</Hint>
        <Text variant='bodyMedium'>{body}</Text>
        <View style={styles.buttons}>
          {buttons.map(title => (
            <Text key={title} variant='labelLarge' style={{ color: colors.primary }}>
              {title}
            </Text>
          ))}
        </View>
      </View>
    </Pressable>
  )
}

/** Pictures of a check-in without previews and with them. */
export default function SampleNotifications() {
  const { t } = useTranslation()
  return (
    <View style={styles.samples}>
      <Sample label={t('onboarding.sample.off')} body={t('notification.hidden')} lockPreview='hidden' />
      <Sample
        label={t('onboarding.sample.on')}
        body={questionFor(t('onboarding.sample.title'))}
        buttons={[t('answer.done'), t('answer.not_yet')]}
        lockPreview='full'
      />
    </View>
  )
}

const styles = StyleSheet.create({
  samples: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  sample: { flexGrow: 1, flexBasis: 160, gap: space.xs },
  notification: { flexGrow: 1, borderRadius: radius.card, borderWidth: 2, padding: space.s, gap: space.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
})
