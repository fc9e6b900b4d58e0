import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { DOUBLE_TAP_MS } from '../domain/lifecycle'

/**
 * Takes the second half of a double tap, which would land on whatever the first half brought under the finger.
 * It covers its parent for a moment when it appears, and whenever `after` becomes something new.
 */
export default function TapShield({ after = true }) {
  const [passed, setPassed] = useState(null)
  useEffect(() => {
    const timer = setTimeout(() => setPassed(after), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [after])
  return after && after !== passed ? <View collapsable={false} style={styles.shield} /> : null
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 2 },
})
