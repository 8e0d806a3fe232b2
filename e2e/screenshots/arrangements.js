// Data for the screenshots. The seeded accounts supply histories and ratings.
export const signInClient = (marketplace) => marketplace.signIn('client@example.com')
export const signInOperator = (marketplace) => marketplace.signIn('operator@example.com')

export const LONG_NAME = '주식회사 한결종합건설 용인현장 총괄소장 남궁민수'
export const FULL_TERMS = {
  undercarriage: 'wheeled',
  attachments: ['breaker', 'narrow_bucket'],
  paymentTerm: 'within_week',
  accessNote: '파란 대문 앞으로 진입해 주세요.',
}

export function openAsClient(path, storage) {
  return async (marketplace) => ({ user: await signInClient(marketplace), path, storage })
}

export function openAsOperator(path, storage) {
  return async (marketplace) => ({ user: await signInOperator(marketplace), path, storage })
}

export function openAsNewClient(path, storage) {
  return async (marketplace) => ({ user: await marketplace.createClient('윤지현'), path, storage })
}

/** An operator with no history, whom neither distance nor the Monthly poster offers an order. */
export function openAsNewOperator(path, storage) {
  return async (marketplace) => {
    const user = await marketplace.createOperator('정기사', '울릉군 울릉읍 도동리')
    const contractor = await marketplace.signIn('contractor@example.com')
    await marketplace.request(user, 'POST', '/blocks', {
      blockedId: contractor.id,
      reason: '광고·스팸',
    })
    return { user, path, storage }
  }
}

export async function createUrgentOrder(marketplace) {
  const client = await signInClient(marketplace)
  const operator = await signInOperator(marketplace)
  const order = await marketplace.postUrgentOrder(client, { bucketClass: '0.6', ...FULL_TERMS })
  return { client, operator, order }
}

export const createAssignedJob = (marketplace) => marketplace.createJob(FULL_TERMS)
export const createStartedJob = (marketplace) => marketplace.createStartedJob(FULL_TERMS)

export async function createCompletedJob(marketplace) {
  const job = await createStartedJob(marketplace)
  await marketplace.performAction(job.client, job.order, 'complete')
  return job
}

export async function createReportedJob(marketplace) {
  const job = await createStartedJob(marketplace)
  await marketplace.performAction(job.client, job.order, 'no-show')
  return job
}

/** Opens the job's order, or the screen at `suffix` below it, as its "client" or "operator". */
export function openOrder(side, createJob, suffix = '') {
  return async (marketplace) => {
    const job = await createJob(marketplace)
    return { ...job, user: job[side], path: `/orders/${job.order.id}${suffix}` }
  }
}
