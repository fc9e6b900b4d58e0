import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Menu, useTheme } from 'react-native-paper'
import IconButton from '../../components/IconButton'

export default function DetailActions({ onEdit, onShare, onDelete }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  const choose = action => () => {
    setIsMenuOpen(false)
    action()
  }

  return (
    <>
      {onEdit && (
        <IconButton icon='pencil' label={t('edit.title')} color={colors.onAppBar} onPress={onEdit} />
      )}
      <Menu
        visible={isMenuOpen}
        onDismiss={() => setIsMenuOpen(false)}
        overlayAccessibilityLabel={t('common.close')}
        anchorPosition='bottom'
        anchor={
          <IconButton
            icon='dots-vertical'
            label={t('detail.more')}
            color={colors.onAppBar}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        <View role='menu'>
          <Menu.Item
            leadingIcon='share-variant-outline'
            title={t('detail.share')}
            onPress={choose(onShare)}
          />
          <Menu.Item leadingIcon='delete-outline' title={t('detail.delete')} onPress={choose(onDelete)} />
        </View>
      </Menu>
    </>
  )
}
