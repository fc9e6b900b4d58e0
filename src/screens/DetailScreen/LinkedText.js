import { StyleSheet, Text } from 'react-native'
import { useTheme } from 'react-native-paper'
import { splitAtLinks } from '../../domain/links'
import { useSystem } from '../shared/useSystem'

function Link({ url, text }) {
  const { colors } = useTheme()
  const handOver = useSystem()

  // With an `href` a browser opens it from the keyboard too, but must not also follow it itself.
  function open(event) {
    event?.preventDefault()
    handOver('openLink', url)
  }

  return (
    <Text role='link' href={url} onPress={open} style={[styles.link, { color: colors.primary }]}>
      {text}
    </Text>
  )
}

/** A user's text, for inside a Text, in which addresses and phone numbers open when tapped. */
export default function LinkedText({ text }) {
  return splitAtLinks(text).map((part, index) => (part.url ? <Link key={index} {...part} /> : part.text))
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } })
