import { getDocumentAsync } from 'expo-document-picker'

let copyUrl = null

async function removeCopies() {
  if (copyUrl) URL.revokeObjectURL(copyUrl)
  copyUrl = null
}

/** The browser's twin of files.js, which describes each function. */
export const files = {
  async share(name, text) {
    removeCopies()
    copyUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
    Object.assign(document.createElement('a'), { href: copyUrl, download: name }).click()
    return 'handedOver'
  },

  async pick() {
    const { canceled, assets } = await getDocumentAsync({ base64: false })
    if (canceled || assets.length === 0) return null
    URL.revokeObjectURL(assets[0].uri)
    return assets[0].file
  },

  removeCopies,
}
