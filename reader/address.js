const ADDRESS = /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u

/** Whether a new account may have this e-mail address. The sign-up form and the server both ask. */
export const isAddress = text => ADDRESS.test(text.trim())
