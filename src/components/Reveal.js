import { createContext, use, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../theme/tokens'

const RevealContext = createContext(null)

function createScroller() {
  const current = { frame: null, scroll: null, offset: 0, target: null }

  function show(target) {
    current.target = target
    current.frame?.measureInWindow((frameX, frameTop, frameWidth, frameHeight) =>
      target.view?.current?.measureInWindow((x, top, width, height) => {
        const below = top + height + space.s - (frameTop + frameHeight)
        const above = top - space.s - frameTop
        const shift = target.keepsStart
          ? Math.min(above, Math.max(below, 0))
          : Math.max(below, Math.min(above, 0))
        if (height > 0 && shift !== 0) current.scroll?.scrollTo({ y: Math.max(0, current.offset + shift) })
      }),
    )
  }

  return {
    show,
    frameProps: {
      ref: frame => void (current.frame = frame),
      onLayout: () => current.target && show(current.target),
    },
    scrollProps: {
      ref: scroll => void (current.scroll = scroll),
      onScroll: ({ nativeEvent }) => (current.offset = nativeEvent.contentOffset.y),
      scrollEventThrottle: 16,
    },
  }
}

/**
 * Wraps a scroll view, which `children(props)` draws, so that each Reveal inside it can come into view.
 * The one that was revealed last stays in view when the keyboard opens.
 */
export function RevealingScroll({ style, children }) {
  const [{ show, frameProps, scrollProps }] = useState(createScroller)
  return (
    <View collapsable={false} style={[styles.frame, style]} {...frameProps}>
      <RevealContext value={show}>{children(scrollProps)}</RevealContext>
    </View>
  )
}

/**
 * Scrolls into view whenever `cue` changes to a truthy value. If it is too tall to fit, its bottom is shown, because
 * errors appear there. With `keepsStart` its top is shown instead.
 */
export default function Reveal({ cue, keepsStart, ...props }) {
  const show = use(RevealContext)
  const view = useRef(null)
  useEffect(() => {
    if (!cue || !show) return
    const target = { view, keepsStart }
    const frame = requestAnimationFrame(() => show(target))
    return () => {
      cancelAnimationFrame(frame)
      // Forget the view once its cue has changed, or the keyboard's next opening would scroll back to it.
      target.view = null
    }
  }, [cue, keepsStart, show])
  return <View ref={view} collapsable={false} {...props} />
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, flexShrink: 1 } })
