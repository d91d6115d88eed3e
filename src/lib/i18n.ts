import { createInstance } from 'i18next'

import { en } from '@/locales/en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws text as text; HTML escaping would only garble names.
  interpolation: { escapeValue: false },
})

/** For rules and presenters. Components use `useTranslation`. */
export const t = i18n.t
