import { createContext, use } from 'react'

export const AccountContext = createContext(null)

/** The signed-in account, and through it the outside. entering.js and openAccount.js list what it has. */
export const useAccount = () => use(AccountContext)
