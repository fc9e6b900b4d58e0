const RESET = "Whoever runs this app's server can reset it for you. The server sends no e-mail."
const SUBSCRIPTION = 'A store subscription goes on until you cancel it in the store.'
const SIGN_IN_ENDED =
  'The server has ended this sign-in. If the account still exists, sign in again to delete it.'
const SHARED =
  'An earlier account with this e-mail shares its commitments, so they stay on this phone until that one is deleted or the app is removed.'

export default {
  error: {
    email: 'Enter an e-mail address, like name@example.com',
    passwordMissing: 'Enter your password',
    passwordLength: 'Use {{min}} to {{max}} characters',
    wrong_password: 'Wrong password',
    offline: 'No connection',
    email_taken: 'That e-mail already has an account. Sign in instead.',
    rate_limited: 'Too many tries. Try again later.',
    wait_one: 'Too many tries. Try again in 1 minute.',
    wait_other: 'Too many tries. Try again in {{count}} minutes.',
    invalid_input: "The server didn't accept that. Check the e-mail address.",
    unauthorized: "That sign-in wasn't accepted",
    insecure: 'This build has no secure (HTTPS) server address',
    unsaved: "Your latest changes aren't saved yet. Free some space on this phone and try again.",
    diskFull: 'This phone has no room for the file. Free some space and try again.',
    notMerged:
      'That is the password, but not all of the commitments could be saved in this account. Free some space on this phone. The app tries again when it next starts.',
    unknown: 'Something went wrong. Try again.',
  },
  welcome: {
    tagline: 'Type a promise. The app checks in until it is done.',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show characters',
    hidePassword: 'Hide characters',
    signIn: 'Sign in',
    signUp: 'Create account',
    platform: { apple: 'Sign in with Apple', google: 'Sign in with Google' },
    expired: 'You were signed out',
    paused: 'Check-ins are paused',
    stillHere:
      'Your commitments are still on this phone: sign in to see them. If the account is gone, create one with the same e-mail.',
    stillHereForPlatform:
      'Your commitments are still on this phone: sign in with Apple or Google, as before, to see them.',
    waysBack:
      'Check the e-mail too, or tap “Forgot password?”. If the account is gone, create it again with the same e-mail and password.',
    forgot: 'Forgot password?',
    forgotHelp: `${RESET} Commitments on this phone stay as they are.`,
    forgotHelpWithExport: `${RESET} Or export your commitments now, create an account with another e-mail, and import the file in Settings.`,
  },
  moveData: {
    title: 'Move your commitments to this account?',
    body: 'This phone has data from an earlier account for {{email}}, such as one made with Apple or Google. The account with this password is a separate one.',
    help: 'If you move them, the earlier account no longer has them, and deleting this one erases them. If you leave them, this account starts empty.',
    move: 'Move them',
    leave: 'Leave them',
  },
  hiddenData: {
    title: 'Hidden data',
    notice: 'This phone holds data from an earlier account with your e-mail. Its password opens it.',
    show: 'Open or erase',
    rowHelp: 'From an earlier account with this e-mail. Open it or erase it.',
    heading: 'An earlier account left data here',
    body: 'It was an account for {{email}} with another password. Enter that password to add its commitments to this account. Until then they get no check-ins.',
    password: 'Earlier password',
    open: 'Open hidden data',
    keep: 'Leave it hidden',
    erase: 'Erase hidden data',
    eraseTitle: 'Erase the hidden data?',
    eraseBody: "This erases the hidden commitments for good. This account's commitments stay.",
    eraseBodyShared:
      'After this, no earlier password opens the hidden data. What another account shares stays on this phone, and the rest is erased for good.',
    opened: 'The hidden commitments are now in this account',
    openedInPart: 'The hidden data is open',
    moreHidden: 'Data under yet another password is still hidden.',
    erased: 'The hidden data is erased',
  },
  earlierVersions: {
    title: 'Earlier account',
    notice_one:
      "1 commitment differs between your earlier account and this one. Until you choose, this account's version is used.",
    notice_other:
      "{{count}} commitments differ between your earlier account and this one. Until you choose, this account's versions are used.",
    show: 'Compare and choose',
    ours: "This account's",
    theirs: 'The earlier one',
    conflict: 'Changed in both accounts',
    deleted: 'Deleted in this account',
    deletedHelp: 'Switch on any that you want back. The others are erased for good.',
    reopened: 'Reopened in the earlier account',
    reopenedHelp: 'Saving moves these from Resolved back to Active.',
    save: 'Save',
    notSaved: "Couldn't save all of this. Free some space on this phone and try again.",
  },
  stopped: {
    unreadable: "Couldn't read your data",
    notErased: "Couldn't finish erasing your data",
    elsewhere: 'The app is open in another tab',
    useHere: 'Use it here',
    help: {
      unreadable: 'Nothing was changed or erased. Try again, or restart the phone.',
      newer: 'It was saved by a newer version of the app. Nothing was changed. Update the app and try again.',
      notErased: 'Some of it may still be on this phone. Try again.',
      elsewhere: 'It runs in one tab at a time, so that nothing is lost.',
    },
  },
  account: {
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutBody: 'Check-ins will stop until you sign in again. Your commitments stay on this phone.',
    signOutBodyUnconfirmed:
      'Your account may already be gone, but its commitments stay on this phone, and check-ins will stop. To erase them, stay signed in and finish Delete account.',
    passwordHeading: 'Enter your password first',
    passwordBody:
      'You last signed in with an earlier version of the app, so your password does not protect the commitments on this phone yet.',
    withoutPassword: 'Sign out without it',
    withoutPasswordHelp:
      'You can sign out without it. If the server then loses your account, anyone who has this phone can open your commitments with your e-mail alone.',
    stay: 'Stay signed in',
    notSignedOut: "Couldn't sign out",
    deleteAccount: 'Delete account',
    deleteHelp: 'Erases the account and its commitments.',
    deleteHelpShared: 'Erases the account.',
    deleteHelpUnconfirmed: 'Not confirmed. The account may already be gone. Try again to finish.',
    deleting: 'Deleting…',
    deleteTitle: 'Delete your account?',
    deleteBody: `This erases your account and all its commitments on this phone, for good. ${SUBSCRIPTION}`,
    deleteBodyShared: `This erases your account for good. ${SHARED} ${SUBSCRIPTION}`,
    hiddenDataStays:
      'The hidden data of an earlier account stays on this phone, and so does the e-mail address. To erase that too, first open “Hidden data” in Settings.',
    notSentBody:
      "The server can't be reached, so nothing was deleted. Your account and its commitments are as they were.",
    keepAccount: 'Keep account',
    unconfirmedTitle: 'Deletion not confirmed',
    unconfirmedBody:
      "The server didn't confirm deleting your account, so nothing on this phone was erased. The account may already be gone. Try again to finish.",
    eraseAnywayTitle: "Erase this phone's data anyway?",
    eraseAnywayBody: `${SIGN_IN_ENDED} Or erase only its commitments on this phone, for good.`,
    eraseAnywayBodyShared: `${SIGN_IN_ENDED} ${SHARED}`,
    signInAgain: 'Sign in again',
    eraseTitle: 'Erase your data on this phone?',
    eraseBody: "This erases your commitments for good. It doesn't delete the account, if that still exists.",
    eraseBodyShared: `This removes your account from this phone only. ${SHARED}`,
    erase: 'Erase data',
    keepData: 'Keep data',
  },
}
