export const system = {
  // Desktop browsers mostly have no share sheet.
  share: text =>
    navigator.share ? navigator.share({ text }) : navigator.clipboard.writeText(text).then(() => 'copied'),
  openLink: async url => void window.open(url, /^https?:/.test(url) ? '_blank' : '_self', 'noopener'),
  // A page cannot open the browser's settings.
  openSettings: async () => 'browserSettings',
  openExactAlarmSettings: null,
}
