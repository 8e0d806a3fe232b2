// Queries that pause while their screen is covered, and refresh when it regains the focus.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'

export function useScreenQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() })
}

export function usePagedScreenQuery(options) {
  return useInfiniteQuery({ ...options, subscribed: useIsFocused() })
}
