// Response bodies in the shapes of server/openapi.json. The fake server checks each against it.

/** Tuesday 10 March 2026, 10:00 in Korea. On the test device it is still 9 March. */
export const NOW = new Date('2026-03-10T10:00:00+09:00')
const CREATED_AT = '2026-03-10T09:50:00+09:00'

export function createId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`
}

export const CLIENT = { id: createId(9001), displayName: 'Kim Sojang', isLicenceVerified: false }
export const OPERATOR = { id: createId(9002), displayName: 'Park Gisa', isLicenceVerified: false }
export const ORDER_ID = createId(9003)
export const THREAD_ID = createId(9004)

export function createPage(items = [], nextCursor = null) {
  return { items, nextCursor }
}

export function createClientAccount(overrides) {
  return {
    id: CLIENT.id,
    signInDestination: 'kim@example.com',
    displayName: CLIENT.displayName,
    phone: null,
    roles: ['client'],
    activeRole: 'client',
    locale: 'en',
    restrictedUntil: null,
    operatorProfile: null,
    notifyNewOrders: true,
    notifyBids: true,
    notifyOrderUpdates: true,
    notifyChat: true,
    notifyOwnClassesOnly: false,
    quietHours: null,
    createdAt: CREATED_AT,
    ...overrides,
  }
}

export function createOperatorProfile(overrides) {
  return {
    licenceStatus: 'none',
    licenceRejectionReason: null,
    yardAddress: '용인시 처인구 김량장동 1',
    yardDistrict: '용인시 처인구',
    yardLat: 37.23,
    yardLng: 127.2,
    yearsExperience: 12,
    ...overrides,
  }
}

export function createOperatorAccount(overrides) {
  return createClientAccount({
    id: OPERATOR.id,
    signInDestination: 'park@example.com',
    displayName: OPERATOR.displayName,
    roles: ['client', 'operator'],
    activeRole: 'operator',
    operatorProfile: createOperatorProfile(),
    ...overrides,
  })
}

export function createEquipment(overrides) {
  return {
    id: createId(9005),
    bucketClass: '0.6',
    model: 'DX140W',
    year: 2022,
    undercarriage: 'wheeled',
    attachments: [],
    ...overrides,
  }
}

/** The operator's public profile, unless `overrides` names another user. */
export function createProfile(overrides) {
  return {
    ...OPERATOR,
    role: 'operator',
    averageStars: null,
    ratingCount: 0,
    tagTotals: {},
    jobDays: 0,
    completedJobCount: 0,
    cancellationRate: null,
    yearsExperience: 12,
    yardDistrict: '용인시 처인구',
    equipment: [],
    ...overrides,
  }
}

/** The client's open General order for tomorrow. It has the fields of every order schema. */
export function createOrder(overrides) {
  return {
    id: ORDER_ID,
    posterId: CLIENT.id,
    posterRole: 'client',
    type: 'general',
    state: 'open',
    siteAddress: '용인시 포곡읍 둔전리 150',
    areaName: '포곡읍 둔전리',
    siteLat: 37.27,
    siteLng: 127.22,
    workDate: '2026-03-11',
    endDate: null,
    startTime: '07:00',
    startsAt: '2026-03-11T07:00:00+09:00',
    workEndsAt: '2026-03-11T16:00:00+09:00',
    bucketClass: '0.6',
    undercarriage: null,
    attachments: [],
    priceKrw: 400_000,
    biddingEndsAt: null,
    createdAt: CREATED_AT,
    assignedOperatorId: null,
    agreedPriceKrw: null,
    counterpart: null,
    counterpartProfile: null,
    counterpartPhone: null,
    isCounterpartBlocked: false,
    threadId: null,
    bidCount: 0,
    closedAt: null,
    jobDays: null,
    totalKrw: null,
    paidAt: null,
    ratingGiven: null,
    ratingReceived: null,
    isRatingDue: false,
    description: '',
    paymentTerm: null,
    allowedActions: [],
    distanceKm: null,
    ownBid: null,
    ownBidAmountKrw: null,
    isLinkedHandover: false,
    isHandedOver: false,
    noShowStatus: null,
    warnings: [],
    accessNote: null,
    cancelledBy: null,
    cancelReason: null,
    noShowReport: null,
    handover: null,
    originalOrderId: null,
    operatorsInRange: 12,
    remainingPriceRaises: 3,
    ...overrides,
  }
}

/** Overrides for an Urgent order whose bidding ends 50 minutes after `NOW`. */
export const URGENT = {
  type: 'urgent',
  state: 'bidding',
  priceKrw: null,
  workDate: '2026-03-10',
  startTime: '14:00',
  startsAt: '2026-03-10T14:00:00+09:00',
  biddingEndsAt: '2026-03-10T10:50:00+09:00',
}

/** Overrides for an assigned order that was completed yesterday. */
export const COMPLETED = {
  state: 'completed',
  workDate: '2026-03-09',
  startsAt: '2026-03-09T07:00:00+09:00',
  closedAt: '2026-03-09T17:00:00+09:00',
  jobDays: 1,
  totalKrw: 400_000,
}

/** An order as an operator sees it before taking it. */
export function createOffer(overrides) {
  const counterpartProfile = createProfile({ ...CLIENT, role: 'client', yardDistrict: null })
  return createOrder({ counterpartProfile, distanceKm: 10, ...overrides })
}

/** Offers whose areas are named "Area 1" to "Area <count>". */
export function createOffers(count) {
  return Array.from({ length: count }, (_, index) =>
    createOffer({ id: createId(index), areaName: `Area ${index + 1}` }),
  )
}

/** An assigned order as its client sees it. */
export function createAssignedOrder(overrides) {
  return createOrder({
    state: 'assigned',
    assignedOperatorId: OPERATOR.id,
    agreedPriceKrw: 400_000,
    threadId: THREAD_ID,
    counterpart: OPERATOR,
    counterpartProfile: createProfile(),
    ...overrides,
  })
}

/** An assigned order as its operator sees it. */
export function createJob(overrides) {
  const { counterpartProfile } = createOffer()
  return createAssignedOrder({ counterpart: CLIENT, counterpartProfile, ...overrides })
}

export function createBid(overrides) {
  return {
    id: createId(9006),
    orderId: ORDER_ID,
    operatorId: OPERATOR.id,
    amountKrw: 650_000,
    note: '',
    state: 'active',
    createdAt: CREATED_AT,
    operator: createProfile(),
    distanceKm: 8.4,
    hasOverlappingJob: false,
    ...overrides,
  }
}

export function createRating(overrides) {
  return {
    id: createId(9007),
    orderId: ORDER_ID,
    fromUserId: CLIENT.id,
    toUserId: OPERATOR.id,
    stars: 5,
    tags: [],
    createdAt: CREATED_AT,
    ...overrides,
  }
}

/** The client's thread with the operator. */
export function createThread(overrides) {
  return {
    id: THREAD_ID,
    orderId: ORDER_ID,
    order: createAssignedOrder(),
    agreedPriceKrw: 400_000,
    counterpart: OPERATOR,
    lastMessage: null,
    lastActivityAt: CREATED_AT,
    unreadCount: 0,
    isClosed: false,
    ...overrides,
  }
}

export function createMessage(id, overrides) {
  return {
    id,
    threadId: THREAD_ID,
    senderId: OPERATOR.id,
    clientMessageId: null,
    text: `Message ${id}`,
    createdAt: CREATED_AT,
    ...overrides,
  }
}

export function createMessages(firstId, lastId) {
  return Array.from({ length: lastId - firstId + 1 }, (_, index) => createMessage(firstId + index))
}

export function createSubscription(overrides) {
  const plans = [
    { tier: 'free', priceKrw: 0, actionLimit: 5 },
    { tier: 'lite', priceKrw: 19_900, actionLimit: 30 },
    { tier: 'vip', priceKrw: 49_900, actionLimit: null },
  ]
  const usage = { monthlyActionCount: 2, actionLimit: 5 }
  return { tier: 'free', tierExpiresAt: null, ...usage, plans, ...overrides }
}
