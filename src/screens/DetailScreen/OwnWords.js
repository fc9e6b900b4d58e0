import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { lengthOf, shorten } from 'commitment-reader/wording'
import { font } from '../../theme/tokens'
import Fact from './Fact'
import Link from './Link'

const FOLDED_LENGTH = 100
const FOLDED_LINES = 3

/** What the user typed, folded if it is long. */
export default function OwnWords({ text, source }) {
  const { t } = useTranslation()
  const [isUnfolded, setIsUnfolded] = useState(false)
  const fact = {
    icon: 'format-quote-open',
    text,
    detail: t(`detail.source.${source}`),
    textStyle: styles.words,
  }
  if (lengthOf(text) <= FOLDED_LENGTH && text.split('\n').length <= FOLDED_LINES) return <Fact {...fact} />

  const detail = (
    <>
      {fact.detail}
      {' · '}
      <Link>{t(isUnfolded ? 'detail.showLess' : 'detail.showMore')}</Link>
    </>
  )
  return (
    <TouchableRipple role='button' aria-expanded={isUnfolded} onPress={() => setIsUnfolded(!isUnfolded)}>
      <Fact {...fact} text={isUnfolded ? text : shorten(text, FOLDED_LENGTH)} detail={detail} />
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({ words: { fontFamily: font.italic } })
