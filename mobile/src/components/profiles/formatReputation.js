import { i18n } from '@/src/config/i18n'
import { joinParts } from '@/src/utils/formatOrders'

export function getStarsStat({ averageStars, ratingCount }) {
  if (averageStars === null) return { label: i18n.t('profile.unrated'), value: '–', hasStar: true }
  const label = i18n.t('profile.ratingCount', { count: ratingCount })
  return { label, value: averageStars.toFixed(1), hasStar: true }
}

export function getCancellationStat({ cancellationRate }) {
  const value = cancellationRate === null ? i18n.t('profile.new') : `${cancellationRate}%`
  return { label: i18n.t('profile.cancellationRate'), value }
}

export function getJobDaysStat(jobDays) {
  return { label: i18n.t('profile.jobDays'), value: i18n.t('profile.dayCount', { count: jobDays }) }
}

/** "★ 4.8 · 17 jobs done". */
export function formatReputation({ averageStars, completedJobCount }) {
  return joinParts([
    averageStars === null ? i18n.t('profile.unrated') : `★ ${averageStars.toFixed(1)}`,
    i18n.t('profile.completedJobs', { count: completedJobCount }),
  ])
}
