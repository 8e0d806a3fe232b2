import { createClientAccount, createOperatorAccount } from './factories'
import { server } from './fakeServer'
import { renderApp } from './renderApp'

const ORDER_ROUTE = 'GET /orders/{orderId}'

/** Opens Order detail, or its `subpath`, as the client. */
export function renderOrder(order, subpath = '', account = createClientAccount()) {
  server.respond(ORDER_ROUTE, order)
  return renderApp(`/orders/${order.id}${subpath}`, account)
}

export function renderOrderAsOperator(order, subpath = '') {
  return renderOrder(order, subpath, createOperatorAccount())
}

/** Answers the write `route` with `changedOrder`, which later reads then return too. */
export function serveOrderChange(route, changedOrder) {
  server.respond(route, () => {
    server.respond(ORDER_ROUTE, changedOrder)
    return changedOrder
  })
}
