import { createURL } from 'expo-linking'

/** Addresses hold ids only, never a user's words. Whatever a link opens, Back leads to the tabs. */
export const linking = () => ({
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Active: '', Resolved: 'resolved', Settings: 'settings' } },
      Onboarding: 'start',
      Capture: 'add',
      Confirm: 'confirm',
      Search: 'search',
      Paywall: 'pro',
      Detail: 'commitment/:id',
      CheckIn: 'commitment/:id/check-in',
      Edit: 'commitment/:id/edit',
      Reschedule: 'commitment/:id/reschedule',
      Note: 'commitment/:id/note/:eventId',
    },
  },
})
