import { request } from './client'

/** TanStack Query options for a GET. `group` names what a socket event invalidates. */
export function defineQuery(group, url, params) {
  return { queryKey: [group, url, params], queryFn: () => request('GET', url, { params }) }
}

/** The same for a list with `{ items, nextCursor }` pages. */
export function definePagedQuery(group, url, params) {
  return {
    queryKey: [group, url, params],
    queryFn: ({ pageParam }) => request('GET', url, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  }
}

/**
 * @template {keyof import('./schema').components['schemas']} Name
 * @typedef {import('./schema').components['schemas'][Name]} Schema
 */

/**
 * @template {keyof import('./schema').components['schemas']} Name
 * @typedef {import('@tanstack/react-query').UseQueryOptions<Schema<Name>>} Query
 */

/**
 * @template {keyof import('./schema').components['schemas']} Name
 * @typedef {import('@tanstack/react-query').UseInfiniteQueryOptions<Schema<Name>>} PagedQuery
 */
