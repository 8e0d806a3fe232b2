// Arranges data through the development server's HTTP API.
import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'

export const PHOTO_PATH = 'mobile/assets/images/icon.png'
export const SITE_ADDRESS = '경기도 용인시 처인구 포곡읍 둔전리 150'
// Named for their distance from SITE_ADDRESS, which each matches to within 1 km.
export const YARD_ADDRESSES = {
  km10: '경기도 용인시 기흥구 신갈동 10',
  km25: '경기도 이천시 부발읍 아미리 10',
  km35: '경기도 여주시 월송동 10',
}

export const HOUR_MS = 3_600_000
const DAY_MS = 24 * HOUR_MS
const KOREAN_OFFSET_MS = 9 * HOUR_MS

export class Marketplace {
  constructor({ apiUrl, databaseUrl }) {
    this.apiUrl = apiUrl
    this.databaseUrl = databaseUrl
  }

  /** Returns the response's body, and throws unless the request succeeded. */
  async request(user, method, path, body) {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(user && { Authorization: `Bearer ${user.token}` }),
      },
      body: body && JSON.stringify(body),
    })
    const text = await response.text()
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`)
    return text && JSON.parse(text)
  }

  /** Runs a statement as the admin would, in the database console. */
  executeSql(statement) {
    execFileSync('psql', ['--quiet', '--set=ON_ERROR_STOP=1', '-c', statement, this.databaseUrl])
  }

  async signIn(email) {
    const { token, user } = await this.request(null, 'POST', '/dev/sessions', { email })
    const signedInUser = { id: user.id, token, pushToken: randomUUID() }
    const device = { token: signedInUser.pushToken, platform: 'android' }
    await this.request(signedInUser, 'PUT', '/device-tokens', device)
    return signedInUser
  }

  async createClient(displayName = '김소장', settings) {
    const user = await this.signIn(`${randomUUID()}@example.com`)
    const account = { displayName, locale: 'en', phone: '010-2345-6789', ...settings }
    await this.request(user, 'PATCH', '/me', account)
    return user
  }

  async createOperator(displayName = '이기사', yardAddress = YARD_ADDRESSES.km10) {
    const user = await this.createClient(displayName, { activeRole: 'operator' })
    await this.request(user, 'PUT', '/me/operator-profile', { yardAddress, yearsExperience: 7 })
    return user
  }

  async advanceClock(milliseconds) {
    const body = { advanceSeconds: milliseconds / 1000 }
    return new Date((await this.request(null, 'POST', '/dev/clock', body)).now)
  }

  async advanceClockTo(instant) {
    await this.advanceClock(new Date(instant) - (await this.advanceClock(0)))
  }

  /** The Korean date `daysAhead` after the server's today. */
  async getDate(daysAhead) {
    const now = await this.advanceClock(0)
    return new Date(+now + KOREAN_OFFSET_MS + daysAhead * DAY_MS).toISOString().slice(0, 10)
  }

  /** Moves the clock to the next time that it is `timeOfDay` (HH:mm) in Korea. */
  async advanceToTimeOfDay(timeOfDay) {
    const todayInstant = new Date(`${await this.getDate(0)}T${timeOfDay}+09:00`)
    const isAhead = todayInstant > (await this.advanceClock(0))
    await this.advanceClockTo(isAhead ? todayInstant : +todayInstant + DAY_MS)
  }

  /** Posts a General order for 07:00 tomorrow, unless `overrides` says otherwise. */
  async postOrder(poster, overrides) {
    return this.request(poster, 'POST', '/orders', {
      type: 'general',
      workDate: await this.getDate(1),
      startTime: '07:00',
      siteAddress: SITE_ADDRESS,
      bucketClass: '0.3',
      priceKrw: 650_000,
      description: '단독주택 마당 배수관 터파기 약 30m, 되메우기까지입니다. 진입로 폭은 3m예요.',
      ...overrides,
    })
  }

  async postUrgentOrder(poster, overrides) {
    const schedule = { workDate: await this.getDate(0), startTime: '23:00' }
    return this.postOrder(poster, { type: 'urgent', priceKrw: null, ...schedule, ...overrides })
  }

  async postMonthlyOrder(poster, overrides) {
    const schedule = { workDate: await this.getDate(7), endDate: await this.getDate(67) }
    return this.postOrder(poster, { type: 'monthly', priceKrw: null, ...schedule, ...overrides })
  }

  /** Posts `body` to one of the order's action routes, such as "accept" or "no-show/dispute". */
  performAction(user, order, action, body) {
    return this.request(user, 'POST', `/orders/${order.id}/${action}`, body)
  }

  placeBid(operator, order, amountKrw, note = '') {
    return this.request(operator, 'PUT', `/orders/${order.id}/bid`, { amountKrw, note })
  }

  async createAssignedOrder(client, operator, overrides) {
    return this.performAction(operator, await this.postOrder(client, overrides), 'accept')
  }

  /** A new client and a new operator, with an order assigned between them. */
  async createJob(overrides) {
    const client = await this.createClient('김소장')
    const operator = await this.createOperator('이기사')
    return { client, operator, order: await this.createAssignedOrder(client, operator, overrides) }
  }

  async createStartedJob(overrides) {
    const job = await this.createJob(overrides)
    await this.advanceClockTo(Date.parse(job.order.startsAt) + HOUR_MS / 2)
    return job
  }

  async getPushes(user) {
    return (await this.request(null, 'GET', `/dev/pushes?token=${user.pushToken}`)).items
  }

  async getPushKinds(user) {
    return (await this.getPushes(user)).map((push) => push.data.kind)
  }
}
