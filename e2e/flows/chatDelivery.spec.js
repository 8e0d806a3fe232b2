// The app's own sync module on the real socket.io-client, against a server that gets killed.
import { expect, test } from '@playwright/test'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { io } from 'socket.io-client'
import { reconnectAfterRefusal } from '../../mobile/src/realtime/socketRequests'
import { startThreadSync } from '../../mobile/src/realtime/threadSync'
import { getDatabaseUrl, ROOT_DIRECTORY } from '../support/environment'
import { Marketplace } from '../support/Marketplace'

const PORT = 8110
const API_URL = `http://127.0.0.1:${PORT}`
const MESSAGES_PER_SIDE = 250
const DISCONNECT_INTERVAL = 40
const RESTART_INDEX = 125
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python')

let serverProcess

async function startServer({ resetsDatabase }) {
  serverProcess = spawn(PYTHON_PATH, ['-m', 'hansap_dev'], {
    stdio: 'ignore',
    env: {
      ...process.env,
      PORT: String(PORT),
      DATABASE_URL: getDatabaseUrl('hansap_e2e_chat'),
      RESET_DATABASE: String(resetsDatabase),
      SEED_DATA: 'false',
    },
  })
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: 60_000, intervals: [200] })
}

async function killServer() {
  serverProcess.kill('SIGKILL')
  await once(serverProcess, 'exit')
}

function connectParty(marketplace, user, threadId) {
  const socket = io(API_URL, {
    auth: { token: user.token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 50,
    reconnectionDelayMax: 500,
  })
  reconnectAfterRefusal(socket)
  const received = []
  const sync = startThreadSync({
    socket,
    threadId,
    lastMessageId: 0,
    fetchAfter: (afterId) =>
      marketplace.request(user, 'GET', `/threads/${threadId}/messages?afterId=${afterId}`),
    onMessages: (messages) => received.push(...messages),
  })
  return { socket, sync, received }
}

/** Resends with the same id until the server acknowledges, as the room's "Send again" does. */
async function sendUntilAcknowledged({ socket, sync }, text, interruptSend) {
  for (let attempt = 0; ; attempt++) {
    if (!socket.connected) await new Promise((resolve) => socket.once('connect', resolve))
    const isAcknowledged = sync.sendMessage({ text, clientMessageId: text }).then(
      () => true,
      () => false,
    )
    if (attempt === 0) await interruptSend()
    if (await isAcknowledged) return
  }
}

function listTexts(side) {
  return Array.from({ length: MESSAGES_PER_SIDE }, (_, index) => `${side}-${index}`)
}

async function sendAllMessages(party, side) {
  for (const [index, text] of listTexts(side).entries()) {
    await sendUntilAcknowledged(party, text, async () => {
      if (index % DISCONNECT_INTERVAL === DISCONNECT_INTERVAL - 1) party.socket.io.engine.close()
      if (side === 'client' && index === RESTART_INDEX) {
        await killServer()
        await startServer({ resetsDatabase: false })
      }
    })
  }
}

test.beforeAll(() => startServer({ resetsDatabase: true }))
test.afterAll(killServer)

test('500 messages arrive once each and in order, across disconnects and a server restart', async () => {
  test.slow()
  const marketplace = new Marketplace({ apiUrl: API_URL })
  const users = {
    client: await marketplace.createClient(),
    operator: await marketplace.createOperator(),
  }
  const { threadId } = await marketplace.createAssignedOrder(users.client, users.operator)
  const sides = Object.keys(users)
  const parties = sides.map((side) => connectParty(marketplace, users[side], threadId))

  await Promise.all(parties.map((party, index) => sendAllMessages(party, sides[index])))

  const expectedIds = Array.from({ length: 2 * MESSAGES_PER_SIDE }, (_, index) => index + 1)
  for (const { socket, sync, received } of parties) {
    await expect.poll(() => received.map((message) => message.id)).toEqual(expectedIds)
    const texts = received.map((message) => message.text)
    for (const side of sides) {
      expect(texts.filter((text) => text.startsWith(side))).toEqual(listTexts(side))
    }
    sync.stop()
    socket.disconnect()
  }
})
