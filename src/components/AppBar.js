import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { space } from '../theme/tokens'
import Heading from './Heading'
import IconButton from './IconButton'

const HEIGHT = 56

export default function AppBar({ title, onBack, actions }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()
  return (
    <View style={[styles.bar, { backgroundColor: colors.appBar, paddingTop: top, minHeight: HEIGHT + top }]}>
      {onBack && (
        <IconButton icon='arrow-left' label={t('common.back')} color={colors.onAppBar} onPress={onBack} />
      )}
      <Heading
        level={1}
        variant='titleLarge'
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, { color: colors.onAppBar }]}
      >
        {title}
      </Heading>
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, marginLeft: space.m },
})
