import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Button from '../../components/Button'
import DuePicker from '../../components/DuePicker'
import Hint from '../../components/Hint'
import Reveal from '../../components/Reveal'
import TintedCard from '../../components/TintedCard'
import { isAhead } from '../../domain/commitment/due'
import { dotted } from '../../i18n/phrases'
import { space, TOUCH_TARGET } from '../../theme/tokens'

function distanceTo(due, format, t) {
  const { span, sign } = format.between(format.now, due)
  if (sign === 0) return t(due.dueDay ? 'day.today' : 'confirm.now')
  return t(sign > 0 ? 'confirm.in' : 'confirm.ago', { span })
}

/** The due, large, with how far off it is. Its picker opens beneath on Change, or by itself if it is needed. */
export default function DueCard({ due, pickerProps }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { format, problem } = pickerProps
  const [isOpen, setIsOpen] = useState(!due)
  const [toggleCount, setToggleCount] = useState(0)
  if (problem && !isOpen) setIsOpen(true)

  function toggle() {
    Keyboard.dismiss()
    setIsOpen(!isOpen)
    setToggleCount(toggleCount + 1)
  }

  return (
    <Reveal cue={isOpen && toggleCount} style={styles.due}>
      <TintedCard style={styles.card}>
        <View style={styles.row}>
          <View accessible aria-live='polite' style={styles.date}>
            <Hint>{t('picker.label')}</Hint>
            <Text variant='headlineSmall'>{due ? format.exact(due) : t('confirm.noDate')}</Text>
            {due && (
              <Hint style={!isAhead(due, format.now, format.zone) && { color: colors.error }}>
                {dotted(distanceTo(due, format, t), due.dueDay && t('confirm.anyTime'))}
              </Hint>
            )}
          </View>
          {due && !problem && (
            <Button compact style={styles.change} onPress={toggle}>
              {t(isOpen ? 'confirm.hide' : 'confirm.change')}
            </Button>
          )}
        </View>
      </TintedCard>
      {isOpen && <DuePicker style={styles.picker} {...pickerProps} />}
    </Reveal>
  )
}

const styles = StyleSheet.create({
  due: { gap: space.m },
  card: { paddingVertical: space.m, paddingRight: space.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  date: { flexShrink: 1 },
  change: { minWidth: TOUCH_TARGET },
  picker: { marginBottom: -space.s },
})
