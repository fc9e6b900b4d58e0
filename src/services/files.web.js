import { getDocumentAsync } from 'expo-document-picker'

let copyUrl = null

async function forget() {
  if (copyUrl) URL.revokeObjectURL(copyUrl)
  copyUrl = null
}

export const files = {
  async share(name, text) {
    forget()
    copyUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
    Object.assign(document.createElement('a'), { href: copyUrl, download: name }).click()
  },

  async pick() {
    const { canceled, assets } = await getDocumentAsync({ base64: false })
    if (canceled || assets.length === 0) return null
    URL.revokeObjectURL(assets[0].uri)
    return assets[0].file
  },

  forget,
}
