import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import english from './english'

const i18n = createInstance()

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native draws strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
})

export default i18n
