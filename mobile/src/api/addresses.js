/** @import { Query } from './queryOptions' */
import { defineQuery } from './queryOptions'

/** @type {(query: string) => Query<'Page_AddressSuggestion_'>} */
export function getAddressSuggestionsQuery(query) {
  return {
    ...defineQuery('addresses', '/addresses/suggestions', { query }),
    staleTime: 'static',
    gcTime: 60_000,
    meta: { shouldPersist: () => false },
  }
}
