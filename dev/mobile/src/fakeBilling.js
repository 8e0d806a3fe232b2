import { request } from '@/src/api/client'
import { getSession } from '@/src/stores/sessionStore'
import { showToast } from '@/src/stores/toastStore'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { getText } from './texts'

// Set this key to "unavailable" to see the screen as a release without a store shows it.
const AVAILABILITY_KEY = 'hansap.development.billing'

/** While a purchase is open, `resolveOutcome` takes "succeed", "cancel" or "fail". */
export const useSandboxStore = create(() => ({ resolveOutcome: null }))

async function askForOutcome() {
  const outcome = await new Promise((resolve) =>
    useSandboxStore.setState({ resolveOutcome: resolve }),
  )
  useSandboxStore.setState({ resolveOutcome: null })
  return outcome
}

function getStorageKey() {
  return `hansap.development.receipt.${getSession().userId}`
}

/** @type {import('@/src/adapters/context').Billing} */
export const fakeBilling = {
  async getPlans() {
    if ((await AsyncStorage.getItem(AVAILABILITY_KEY)) === 'unavailable') return []
    return [{ tier: 'lite' }, { tier: 'vip' }]
  },

  async purchase(tier) {
    const outcome = await askForOutcome()
    if (outcome === 'cancel') return null
    if (outcome === 'fail') throw new Error('The sandbox purchase was set to fail')
    const { receipt } = await request('POST', '/dev/receipts', { data: { tier } })
    await AsyncStorage.setItem(getStorageKey(), receipt)
    return receipt
  },

  async restore() {
    const receipt = await AsyncStorage.getItem(getStorageKey())
    return receipt ? [receipt] : []
  },

  manage: async () => showToast(getText('manageText')),
}
