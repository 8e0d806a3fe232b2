import { create } from 'zustand'

/** The filters of the Nearby list; null means any. */
export const useFilterStore = create(() => ({ type: null, bucketClass: null }))

export function setFilters(filters) {
  useFilterStore.setState(filters)
}

export function clearFilters() {
  setFilters(useFilterStore.getInitialState())
}
