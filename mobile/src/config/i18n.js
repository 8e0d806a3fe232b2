import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import en from '@/src/locales/en.json'
import ko from '@/src/locales/ko.json'

export const LANGUAGE_NAMES = { ko: '한국어', en: 'English' }

export const i18n = createInstance()

// The device's language applies until an account, which has its own, is signed in.
i18n.use(initReactI18next).init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  lng: getLocales()[0].languageCode === 'ko' ? 'ko' : 'en',
  fallbackLng: 'ko',
  interpolation: { escapeValue: false },
})
