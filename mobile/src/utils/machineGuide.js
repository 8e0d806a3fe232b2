const SIZES = ['0.1', '0.3', '0.6', '1.0']

const USUAL_SIZE_BY_JOB = {
  garden: '0.1',
  piping: '0.3',
  foundation: '0.6',
  earthwork: '1.0',
  demolition: '0.6',
}
const LARGEST_SIZE_BY_ACCESS = { narrow: '0.1', medium: '0.3', wide: '1.0' }

export const JOB_KINDS = Object.keys(USUAL_SIZE_BY_JOB)
export const ACCESS_WIDTHS = Object.keys(LARGEST_SIZE_BY_ACCESS)

/** Recommends the usual machine for `jobKind`, or the largest that fits `accessWidth`. */
export function recommendMachine(jobKind, accessWidth) {
  const usualIndex = SIZES.indexOf(USUAL_SIZE_BY_JOB[jobKind])
  const largestIndex = SIZES.indexOf(LARGEST_SIZE_BY_ACCESS[accessWidth])
  const isLimitedByAccess = largestIndex < usualIndex
  const size = SIZES[Math.min(usualIndex, largestIndex)]

  if (jobKind !== 'demolition') return { bucketClass: size, attachments: [], isLimitedByAccess }
  if (isLimitedByAccess) return { bucketClass: size, attachments: ['breaker'], isLimitedByAccess }
  return { bucketClass: 'breaker', attachments: [], isLimitedByAccess }
}
