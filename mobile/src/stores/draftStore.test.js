import { createEmptyDraft } from '@/src/utils/orderDraft'
import { getServerNow } from '@/src/utils/serverClock'
import {
  clearDraft,
  finishDraft,
  prepareDraft,
  replaceDraft,
  updateDraft,
  useDraftStore,
} from './draftStore'

function startRepeatDraft() {
  replaceDraft({ ...createEmptyDraft(getServerNow()), description: 'Repeated' })
}

function getDescription() {
  return useDraftStore.getState().draft.description
}

beforeEach(() => {
  clearDraft()
  updateDraft({ description: 'Unfinished' })
})

test('an unfinished draft returns after a repeat order is posted', () => {
  startRepeatDraft()
  updateDraft({ priceKrw: 500_000 })
  finishDraft()

  prepareDraft()

  expect(getDescription()).toBe('Unfinished')
})

test('an unfinished draft returns after a repeat order is left unedited', () => {
  startRepeatDraft()

  prepareDraft()

  expect(getDescription()).toBe('Unfinished')
})

test('an edited repeat order is resumed first', () => {
  startRepeatDraft()
  updateDraft({ priceKrw: 500_000 })

  prepareDraft()

  expect(getDescription()).toBe('Repeated')
})

test('a suspended draft keeps its idempotency key', () => {
  const { idempotencyKey } = useDraftStore.getState()
  startRepeatDraft()

  prepareDraft()

  expect(useDraftStore.getState().idempotencyKey).toBe(idempotencyKey)
})

test('clearing discards a suspended draft', () => {
  startRepeatDraft()

  clearDraft()
  prepareDraft()

  expect(getDescription()).toBe('')
})
