import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { getKoreanDate } from '@/src/utils/koreanTime'
import { createEmptyDraft, getTypeDefaults } from '@/src/utils/orderDraft'
import { getServerNow } from '@/src/utils/serverClock'

function createState(draft) {
  return { draft, isStarted: false, idempotencyKey: randomUUID() }
}

function createInitialState() {
  return { ...createState(createEmptyDraft(getServerNow())), suspendedStates: [] }
}

/**
 * The order being written. It outlives the form's screens, and keeps one idempotency key until it
 * is posted, so that a retry after a timeout cannot post it twice.
 */
export const useDraftStore = create(createInitialState)

export function updateDraft(changes) {
  useDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes }, isStarted: true }))
}

export function changeDraftType(type) {
  updateDraft(getTypeDefaults(type, getServerNow()))
}

/** Suspends an unfinished draft, which `prepareDraft` resumes later. */
export function replaceDraft(draft) {
  const { suspendedStates, ...current } = useDraftStore.getState()
  useDraftStore.setState({
    ...createState(draft),
    suspendedStates: current.isStarted ? [current, ...suspendedStates] : suspendedStates,
  })
}

export function renewIdempotencyKey() {
  useDraftStore.setState({ idempotencyKey: randomUUID() })
}

/** Keeps the values for the screen that is closing; `prepareDraft` then discards them. */
export function finishDraft() {
  useDraftStore.setState({ isStarted: false })
}

export function clearDraft() {
  useDraftStore.setState(createInitialState())
}

function resumeSuspendedDraft() {
  const [latest, ...suspendedStates] = useDraftStore.getState().suspendedStates
  useDraftStore.setState(latest ? { ...latest, suspendedStates } : createInitialState())
}

/** Resumes an unfinished draft, with a new date if its own has passed, or starts an empty one. */
export function prepareDraft() {
  if (!useDraftStore.getState().isStarted) resumeSuspendedDraft()
  const { draft } = useDraftStore.getState()
  if (draft.workDate < getKoreanDate(getServerNow())) changeDraftType(draft.type)
}
