export const system = {
  // Desktop browsers mostly have no share sheet.
  share: text =>
    navigator.share ? navigator.share({ text }) : navigator.clipboard.writeText(text).then(() => 'copied'),
  // A page cannot open the browser's settings.
  openSettings: async () => 'browserSettings',
  openExactAlarmSettings: null,
}
