import { createContext, useContext } from 'react'

/**
 * What the app needs from the phone. Each entry point passes its own implementations.
 *
 * @typedef {object} Adapters
 * @property {SessionStorage} sessionStorage
 * @property {PushNotifications} push
 * @property {Billing} billing
 * @property {{ recordError: (error: Error) => void }} crashReporter Never throws.
 * @property {{ pickPhoto: () => Promise<PhotoResult> }} imagePicker
 * @property {{ sharePdf: (document: { html: string, title: string }) => Promise<void> }} documents
 * @property {() => void} openSystemSettings
 * @property {?import('react').ComponentType<{ lat: number, lng: number }>} SiteMap Null without maps.
 * @property {import('react').ComponentType<PickerProps>} DateTimePicker Open while it is mounted.
 */

/**
 * @typedef {object} SessionStorage
 * @property {() => Promise<?{ token: string, userId: string }>} load
 * @property {(session: { token: string, userId: string }) => Promise<void>} save
 * @property {() => Promise<void>} clear
 */

/**
 * Each `on…` method returns a function that removes its listener.
 *
 * @typedef {object} PushNotifications
 * @property {(channels: { id: string, name: string }[]) => Promise<void>} createChannels
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} requestPermission
 * @property {() => Promise<{ token: string, platform: 'ios' | 'android' }>} getToken
 * @property {(listener: (token: object) => void) => () => void} onTokenChange
 * @property {(listener: (data: object) => void) => () => void} onReceive
 * @property {(listener: (data: object) => void) => () => void} onTap Includes the launching tap.
 * @property {() => Promise<void>} dismissAll
 */

/**
 * `purchase` and `restore` reject when the store fails.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ tier: string }[]>} getPlans The tiers that the store sells.
 * @property {(tier: string) => Promise<?string>} purchase The receipt, or null if cancelled.
 * @property {() => Promise<string[]>} restore The receipts of the store account.
 * @property {() => Promise<void>} manage
 */

/**
 * @typedef {{ status: 'denied' | 'cancelled' }
 *   | { status: 'picked', uri: string, sizeBytes?: number, formFile: unknown }} PhotoResult
 */

/**
 * A date is "yyyy-MM-dd" and a time is "HH:mm".
 *
 * @typedef {object} PickerProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {string} value
 * @property {{ minimum: string, maximum: string }} [range]
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onDismiss
 */

export const AdaptersContext = createContext(null)

/** @returns {Adapters} */
export function useAdapters() {
  return useContext(AdaptersContext)
}
