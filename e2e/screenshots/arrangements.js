// Data for the screenshots. The seeded accounts supply histories and ratings.
export const signInClient = (market) => market.signIn('client@example.com')
export const signInOperator = (market) => market.signIn('operator@example.com')

export const LONG_NAME = '주식회사 한결종합건설 용인현장 총괄소장 남궁민수'
export const FULL_TERMS = {
  undercarriage: 'wheeled',
  attachments: ['breaker', 'narrow_bucket'],
  paymentTerm: 'within_week',
  accessNote: '파란 대문 앞으로 진입해 주세요.',
}

export function openAsClient(path, storage) {
  return async (market) => ({ user: await signInClient(market), path, storage })
}

export function openAsOperator(path, storage) {
  return async (market) => ({ user: await signInOperator(market), path, storage })
}

export function openAsNewClient(path, storage) {
  return async (market) => ({ user: await market.createClient('윤지현'), path, storage })
}

/** An operator with no history, whom neither distance nor the Monthly poster offers an order. */
export function openAsNewOperator(path, storage) {
  return async (market) => {
    const user = await market.createOperator('정기사', '울릉군 울릉읍 도동리')
    const contractor = await market.signIn('contractor@example.com')
    await market.request(user, 'POST', '/blocks', { blockedId: contractor.id, reason: '광고·스팸' })
    return { user, path, storage }
  }
}

export async function createUrgentOrder(market) {
  const client = await signInClient(market)
  const operator = await signInOperator(market)
  const order = await market.postUrgentOrder(client, { bucketClass: '0.6', ...FULL_TERMS })
  return { client, operator, order }
}

export async function createAssignedJob(market, overrides) {
  const client = await market.createClient('김소장')
  const operator = await market.createOperator('박기사')
  const order = await market.createAssignedOrder(client, operator, { ...FULL_TERMS, ...overrides })
  return { client, operator, order }
}

export async function createStartedJob(market) {
  const job = await createAssignedJob(market)
  await market.advanceClockTo(Date.parse(job.order.startsAt) + 30 * 60_000)
  return job
}

export async function createCompletedJob(market) {
  const job = await createStartedJob(market)
  await market.performAction(job.client, job.order, 'complete')
  return job
}

export async function createReportedJob(market) {
  const job = await createStartedJob(market)
  await market.performAction(job.client, job.order, 'no-show')
  return job
}

/** Opens the job's order, or the screen at `suffix` below it, as its "client" or "operator". */
export function openOrder(side, createJob, suffix = '') {
  return async (market) => {
    const job = await createJob(market)
    return { ...job, user: job[side], path: `/orders/${job.order.id}${suffix}` }
  }
}
