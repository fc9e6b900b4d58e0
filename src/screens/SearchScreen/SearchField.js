import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { TOUCH_TARGET } from '../../theme/tokens'

/** The search field, which takes the title's place in the app bar. */
export default function SearchField(props) {
  const { t } = useTranslation()
  const { colors, fonts } = useTheme()
  const { fontFamily, fontSize } = fonts.bodyLarge
  return (
    <View role='heading' aria-level={1} aria-label={t('search.title')}>
      <TextInput
        role='searchbox'
        aria-label={t('search.field')}
        placeholder={t('search.title')}
        placeholderTextColor={colors.onAppBar}
        cursorColor={colors.onAppBar}
        selectionColor={colors.inversePrimary}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        maxFontSizeMultiplier={2}
        style={[styles.field, { color: colors.onAppBar, fontFamily, fontSize }]}
        {...props}
      />
    </View>
  )
}

// The field needs no focus outline, because its caret shows the focus.
const styles = StyleSheet.create({
  field: { minHeight: TOUCH_TARGET, outlineStyle: 'solid', outlineWidth: 0 },
})
