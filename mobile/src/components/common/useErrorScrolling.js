import { createContext, useContext, useEffect, useRef, useState } from 'react'
import { spacing } from '@/src/config/theme'

export const RevealFieldContext = createContext(null)

function createScroller() {
  let scrollView = null
  let contentView = null
  let isFrameClaimed = false
  return {
    setScrollView: (view) => void (scrollView = view),
    setContentView: (view) => void (contentView = view),
    revealField(fieldView) {
      // Several fields can fail at once. Their effects run from the top, so the first one wins.
      if (isFrameClaimed) return
      isFrameClaimed = true
      requestAnimationFrame(() => (isFrameClaimed = false))
      fieldView.measureLayout(contentView, (_x, y) => scrollView?.scrollTo({ y: y - spacing.lg }))
    },
  }
}

/** For a scroll view: refs for it and for its one child, and the value of RevealFieldContext. */
export function useErrorScroller() {
  return useState(createScroller)[0]
}

/** For a field: returns a ref for its view, which scrolls into sight when it gains an error. */
export function useRevealOnError(hasError) {
  const revealField = useContext(RevealFieldContext)
  const fieldRef = useRef(null)
  useEffect(() => {
    if (hasError) revealField?.(fieldRef.current)
  }, [hasError, revealField])
  return fieldRef
}
