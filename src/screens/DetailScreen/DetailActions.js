import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import IconButton from '../../components/IconButton'
import { useOverlayState } from '../shared/useOverlayState'
import DetailMenu from './DetailMenu'

export default function DetailActions({ onEdit, ...menu }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isMenuOpen, setIsMenuOpen] = useOverlayState()
  return (
    <>
      {onEdit && (
        <IconButton icon='pencil' label={t('edit.title')} color={colors.onAppBar} onPress={onEdit} />
      )}
      <IconButton
        icon='dots-vertical'
        label={t('detail.more')}
        color={colors.onAppBar}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <DetailMenu {...menu} onClose={() => setIsMenuOpen(false)} />}
    </>
  )
}
