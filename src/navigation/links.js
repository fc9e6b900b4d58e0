import { getStateFromPath } from '@react-navigation/native'
import { createURL } from 'expo-linking'

const OVER_DETAIL = ['Edit', 'Note', 'Reschedule', 'AskLater', 'WhichRound', 'Skip', 'SkipOrStop', 'Round']

// These screens change a commitment and then close, so after a page reload its Detail must be under them.
function withDetailBeneath(path, config) {
  const state = getStateFromPath(path, config)
  const top = state?.routes.at(-1)
  if (!OVER_DETAIL.includes(top?.name)) return state
  const routes = [...state.routes.slice(0, -1), { name: 'Detail', params: { id: top.params.id } }, top]
  return { ...state, routes, index: routes.length - 1 }
}

/** Addresses hold ids only, never a user's words. Whatever a link opens, Back leads to the tabs. */
export const linking = () => ({
  prefixes: [createURL('/')],
  getStateFromPath: withDetailBeneath,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Active: '', Resolved: 'resolved', Settings: 'settings' } },
      Onboarding: 'start',
      Capture: 'add',
      Confirm: 'confirm',
      Search: 'search',
      Import: 'import',
      Paywall: 'pro',
      Detail: 'commitment/:id',
      CheckIn: 'commitment/:id/check-in',
      Edit: 'commitment/:id/edit',
      Reschedule: 'commitment/:id/reschedule',
      Round: 'commitment/:id/round/:round',
      AskLater: 'commitment/:id/ask-later',
      WhichRound: 'commitment/:id/done',
      Skip: 'commitment/:id/skip',
      SkipOrStop: 'commitment/:id/cancel',
      Note: 'commitment/:id/note/:eventId?',
    },
  },
})
