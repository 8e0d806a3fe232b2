import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { getKoreanDate } from '@/src/utils/koreanTime'
import { createEmptyDraft, getTypeDefaults } from '@/src/utils/orderDraft'
import { getServerNow } from '@/src/utils/serverClock'

function createState(draft, isStarted) {
  return { draft, isStarted, idempotencyKey: randomUUID() }
}

/**
 * The order being written. It outlives the form's screens, and keeps one idempotency key until it
 * is posted, so that a retry after a timeout cannot post it twice.
 */
export const useDraftStore = create(() => createState(createEmptyDraft(getServerNow()), false))

export function updateDraft(changes) {
  useDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes }, isStarted: true }))
}

export function changeDraftType(type) {
  updateDraft(getTypeDefaults(type, getServerNow()))
}

export function replaceDraft(draft) {
  useDraftStore.setState(createState(draft, true))
}

export function renewIdempotencyKey() {
  useDraftStore.setState({ idempotencyKey: randomUUID() })
}

/** Keeps the values for the screen that is closing; `prepareDraft` then starts afresh. */
export function finishDraft() {
  useDraftStore.setState({ isStarted: false })
}

export function clearDraft() {
  useDraftStore.setState(createState(createEmptyDraft(getServerNow()), false))
}

/** Resumes an unfinished draft, with a new date if its own has passed, or starts an empty one. */
export function prepareDraft() {
  const { draft, isStarted } = useDraftStore.getState()
  if (!isStarted) clearDraft()
  else if (draft.workDate < getKoreanDate(getServerNow())) changeDraftType(draft.type)
}
