import { StyleSheet, Text } from 'react-native'
import { useTheme } from 'react-native-paper'
import { splitAtLinks } from '../../domain/links'
import { useSystem } from '../shared/useSystem'

function Link({ url, text }) {
  const { colors } = useTheme()
  const callSystem = useSystem()

  // The `href` lets a keyboard open the link in a browser, which must not then follow it a second time.
  function open(event) {
    event?.preventDefault()
    callSystem('openLink', url)
  }

  return (
    <Text role='link' href={url} onPress={open} style={[styles.link, { color: colors.primary }]}>
      {text}
    </Text>
  )
}

/** A user's text in which addresses and phone numbers open when tapped. It must stand inside a Text. */
export default function LinkedText({ text }) {
  return splitAtLinks(text).map((part, index) => (part.url ? <Link key={index} {...part} /> : part.text))
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } })
