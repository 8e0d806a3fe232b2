export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item]
}

/** The items of an infinite query's pages. An item that moved between pages appears once. */
export function flattenPages(data) {
  const items = data?.pages.flatMap((page) => page.items) ?? []
  return [...new Map(items.map((item) => [item.id, item])).values()]
}
