import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { radius } from '../theme/tokens'
import Outlined, { FieldValue } from './Outlined'

/** A field whose value is chosen and not typed. `isOpen` is for one whose options open in place. */
export default function FieldButton({ label, isError, isOpen, onPress, ...value }) {
  const { t } = useTranslation()
  return (
    <Outlined label={label} isError={isError} isActive={isOpen}>
      <TouchableRipple
        role='button'
        aria-label={t('form.labelled', { label, value: value.text })}
        aria-expanded={isOpen}
        borderless
        style={styles.button}
        onPress={onPress}
      >
        <FieldValue {...value} />
      </TouchableRipple>
    </Outlined>
  )
}

const styles = StyleSheet.create({ button: { borderRadius: radius.chip } })
