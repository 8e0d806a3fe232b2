import { flattenPages } from './collections'

test('an item that moved between pages appears once, with its later data', () => {
  const pages = [{ items: [{ id: 1 }, { id: 2, price: 1 }] }, { items: [{ id: 2, price: 2 }] }]
  expect(flattenPages({ pages })).toEqual([{ id: 1 }, { id: 2, price: 2 }])
})
