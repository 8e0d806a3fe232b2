import * as Linking from 'expo-linking'
import { startCrashlytics } from './crashlyticsReporter'
import { NativeDateTimePicker } from './NativeDateTimePicker'
import { nativeImagePicker } from './nativeImagePicker'
import { nativePush } from './nativePush'
import { isMapAvailable, NativeSiteMap } from './NativeSiteMap'
import { pdfDocuments } from './pdfDocuments'
import { secureSessionStorage } from './secureSessionStorage'
import { unavailableBilling } from './unavailableBilling'

/** @type {import('./context').Adapters} */
export const nativeAdapters = {
  sessionStorage: secureSessionStorage,
  push: nativePush,
  billing: unavailableBilling,
  crashReporter: startCrashlytics(),
  imagePicker: nativeImagePicker,
  documents: pdfDocuments,
  openSystemSettings: Linking.openSettings,
  SiteMap: isMapAvailable() ? NativeSiteMap : null,
  DateTimePicker: NativeDateTimePicker,
}
