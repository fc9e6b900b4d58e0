export const system = {
  // Desktop browsers mostly have no share sheet.
  share: text =>
    navigator.share
      ? navigator.share({ text }).then(() => 'shared')
      : navigator.clipboard.writeText(text).then(() => 'copied'),
  openSettings: null,
  openExactAlarmSettings: null,
}
