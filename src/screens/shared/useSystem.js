import { useCallback } from 'react'
import { useDispatch } from 'react-redux'
import { useOperatingSystem } from '../../account/AccountContext'
import { announced } from '../../redux/SnackbarSlice'

/** Returns a function that calls the operating system, as in `('share', text)`, and shows the result in the snackbar. */
export function useSystem() {
  const dispatch = useDispatch()
  const system = useOperatingSystem()
  return useCallback(
    async (call, ...args) => {
      const failure = call === 'share' ? 'shareFailed' : 'openFailed'
      const message = await system[call](...args).catch(error => error.name !== 'AbortError' && failure)
      if (message) dispatch(announced(message))
    },
    [dispatch, system],
  )
}
