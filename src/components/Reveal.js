import { createContext, use, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../theme/tokens'

const ShowContext = createContext(null)

function createScroller() {
  const parts = { frame: null, scroll: null, offset: 0, shown: null }

  function show(shown) {
    parts.shown = shown
    parts.frame?.measureInWindow((frameX, frameTop, frameWidth, frameHeight) =>
      shown.view?.current?.measureInWindow((x, top, width, height) => {
        const below = top + height + space.s - (frameTop + frameHeight)
        const above = top - space.s - frameTop
        const shift = shown.keepsStart
          ? Math.min(above, Math.max(below, 0))
          : Math.max(below, Math.min(above, 0))
        if (height > 0 && shift !== 0) parts.scroll?.scrollTo({ y: Math.max(0, parts.offset + shift) })
      }),
    )
  }

  return {
    show,
    frameProps: {
      ref: frame => void (parts.frame = frame),
      onLayout: () => parts.shown && show(parts.shown),
    },
    scrollProps: {
      ref: scroll => void (parts.scroll = scroll),
      onScroll: ({ nativeEvent }) => (parts.offset = nativeEvent.contentOffset.y),
      scrollEventThrottle: 16,
    },
  }
}

/**
 * Wraps a scroll view, which `children(props)` draws, so that each Reveal inside it can come into view.
 * The latest stays in view when the keyboard takes some of the room.
 */
export function RevealingScroll({ style, children }) {
  const [{ show, frameProps, scrollProps }] = useState(createScroller)
  return (
    <View collapsable={false} style={[styles.frame, style]} {...frameProps}>
      <ShowContext value={show}>{children(scrollProps)}</ShowContext>
    </View>
  )
}

/**
 * Scrolls into view each time that `cue` takes a new value that is truthy. Where it is too tall its end is shown,
 * since that is where an error stands, unless it `keepsStart`.
 */
export default function Reveal({ cue, keepsStart, ...props }) {
  const show = use(ShowContext)
  const view = useRef(null)
  useEffect(() => {
    if (!cue || !show) return
    const shown = { view, keepsStart }
    const frame = requestAnimationFrame(() => show(shown))
    return () => {
      cancelAnimationFrame(frame)
      // Once its cue is over, a change of room must not scroll back to it.
      shown.view = null
    }
  }, [cue, keepsStart, show])
  return <View ref={view} collapsable={false} {...props} />
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, flexShrink: 1 } })
