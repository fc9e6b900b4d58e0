export default {
  storage: {
    writeFailed: "Couldn't save your latest changes. They are kept while the app is open.",
    lost_one: "1 commitment was lost from this phone's storage.",
    lost_other: "{{count}} commitments were lost from this phone's storage.",
    lostAtLeast_one: "At least 1 commitment was lost from this phone's storage.",
    lostAtLeast_other: "At least {{count}} commitments were lost from this phone's storage.",
    lostUncounted: "Some of this phone's storage was damaged, so commitments may be missing.",
    wayBack: 'If you have an export, import it in Settings.',
    unread_one:
      "1 commitment can't be read, so it gets no check-ins. The app tries again when it next starts.",
    unread_other:
      "{{count}} commitments can't be read, so they get no check-ins. The app tries again when it next starts.",
    unreadUncounted:
      "Some commitments can't be read, so they get no check-ins. The app tries again when it next starts.",
    settingsReset: "Some settings couldn't be read. Check them in Settings.",
    draftLost: "Any text that you had typed but not saved couldn't be read.",
    dismiss: 'Dismiss',
    elsewhere:
      'Commitments stay on the phone where they were added. Export them there, in Settings, and import the file here.',
  },
  importing: { title: 'Import' },
}
