import { addListener } from '@reduxjs/toolkit'

/** Calls `effect` after each action that changes what one of the selectors gives. Returns how to stop. */
export const onChange = (store, selectors, effect) =>
  store.dispatch(
    addListener({
      predicate: (action, state, previous) => selectors.some(select => select(state) !== select(previous)),
      effect,
    }),
  )
