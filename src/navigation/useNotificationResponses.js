import { useEffect } from 'react'
import { useStore } from 'react-redux'
import { useNotifications } from '../account/AccountContext'
import { answerTo } from '../domain/commitment/rounds'
import { isOpen } from '../domain/commitment/state'
import { selectCommitment } from '../redux/CommitmentsSlice'

/** Shows what a notification was about: its question after a tap, and its history and Undo after a button. */
export function useNotificationResponses(navigation, isReady) {
  const store = useStore()
  const { followResponses } = useNotifications()
  useEffect(() => {
    if (!isReady) return
    return followResponses(({ id, round, outcome }) => {
      const commitment = selectCommitment(store.getState(), id)
      if (!commitment) return navigation.navigate('Tabs', { screen: 'Active' }, { pop: true })
      const isAnswered = !isOpen(commitment) || (round && answerTo(commitment, round))
      if (outcome === 'tapped' && !isAnswered)
        navigation.navigate('CheckIn', { id, round: round ?? undefined })
      else navigation.navigate('Detail', { id })
      if (outcome === 'needsPro') navigation.navigate('Paywall', { reason: 'not_yet' })
    })
  }, [isReady, store, followResponses, navigation])
}
