import { createContext, use } from 'react'

/** Holds the open account, which openAccount.js and signingIn.js put together. Each hook gives one part of it. */
export const AccountContext = createContext(null)

/**
 * Who is signed in, and what the phone knows about their data: the fields of `detailsOf` in knownAccounts.js, and the
 * `earlierVersions` of mergeDatasets.js.
 */
export const useAccount = () => use(AccountContext).details

/** Signing out, deleting the account, and opening or erasing hidden data. See accountActions.js. */
export const useAccountActions = () => use(AccountContext).actions

/** Saving, exporting and importing. */
export const useStorage = () => use(AccountContext).storage

/** The permission to notify, and the taps on notifications. */
export const useNotifications = () => use(AccountContext).notifications

/** Reading the user's words, on the server or on the phone. */
export const useReading = () => use(AccountContext).reading

export const useBilling = () => use(AccountContext).billing

/** The operating system's share sheet, links and settings pages. */
export const useOperatingSystem = () => use(AccountContext).system
