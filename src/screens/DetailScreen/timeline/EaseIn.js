import { useEffect, useState } from 'react'
import { AccessibilityInfo, Animated, Platform } from 'react-native'
import { space } from '../../../theme/tokens'

const EASING = { toValue: 1, duration: 300, useNativeDriver: Platform.OS !== 'web' }

/** Fades and slides its content into place, unless the user has reduced motion. */
export default function EaseIn({ children }) {
  const [progress] = useState(() => new Animated.Value(0))

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      isReduced ? progress.setValue(1) : Animated.timing(progress, EASING).start(),
    )
  }, [progress])

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-space.m, 0] })
  return (
    <Animated.View testID='eased-in' style={{ opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  )
}
