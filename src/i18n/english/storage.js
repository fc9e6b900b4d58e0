export default {
  storage: {
    writeFailed: "Couldn't save your latest changes. They are kept while the app is open.",
    damaged_one: "One record couldn't be read. It is kept aside, and everything else is here.",
    damaged_other: "Some records couldn't be read. They are kept aside, and everything else is here.",
    elsewhere:
      'Commitments stay on the phone where they were added. Export them there, in Settings, and import the file here.',
  },
  importing: { title: 'Import' },
}
