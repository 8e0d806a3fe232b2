import { EventEmitter } from 'node:events'

let latestSocket = null

/** The part of socket.io-client's Socket that the app uses, with controls for the server's side. */
class FakeSocket {
  connected = false
  /** False once either side has closed the socket on purpose. */
  active = true
  /** Every event that the app emitted, as `{ eventName, payload }`. */
  sentEvents = []
  #emitter = new EventEmitter().setMaxListeners(0)
  #handlers = { join: () => ({ ok: true, data: null }) }

  constructor(options) {
    this.options = options
  }

  on(eventName, listener) {
    this.#emitter.on(eventName, listener)
  }

  off(eventName, listener) {
    this.#emitter.off(eventName, listener)
  }

  emit(eventName, payload) {
    this.sentEvents.push({ eventName, payload })
  }

  timeout(timeoutMs) {
    const emitWithAck = (eventName, payload) =>
      new Promise((resolve, reject) => {
        this.emit(eventName, payload)
        setTimeout(() => reject(new Error('operation has timed out')), timeoutMs)
        if (this.#handlers[eventName]) resolve(this.#handlers[eventName](payload))
      })
    return { emitWithAck }
  }

  connect() {
    this.connected = true
    this.receive('connect')
  }

  disconnect(reason = 'io client disconnect') {
    this.connected = false
    this.active = !reason.startsWith('io ')
    this.receive('disconnect', reason)
  }

  /** Delivers an event from the server. */
  receive(eventName, payload) {
    this.#emitter.emit(eventName, payload)
  }

  /** Sets the server's acknowledgement of `eventName`. An event without one times out. */
  acknowledge(eventName, getData) {
    this.#handlers[eventName] = (payload) => ({ ok: true, data: getData(payload) })
  }

  refuse(eventName, code) {
    this.#handlers[eventName] = () => ({ ok: false, error: { code, message: code } })
  }

  getPayloads(eventName) {
    const events = this.sentEvents.filter((event) => event.eventName === eventName)
    return events.map((event) => event.payload)
  }
}

/** Replaces `io`. The socket connects asynchronously, as the real one does. */
export function createFakeSocket(_url, options) {
  const socket = new FakeSocket(options)
  Promise.resolve().then(() => socket.active && socket.connect())
  latestSocket = socket
  return socket
}

export function getSocket() {
  return latestSocket
}
