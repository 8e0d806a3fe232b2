// The parts that a user's own profile and another user's profile share.
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '@/src/components/common/Avatar'
import { Card } from '@/src/components/common/Card'
import { Column, layoutStyles, Row } from '@/src/components/common/Layout'
import { StatRow } from '@/src/components/common/StatRow'
import { Heading, MutedText, Text } from '@/src/components/common/Text'
import { colors, radii, spacing, tones } from '@/src/config/theme'
import { NEGATIVE_RATING_TAGS } from '@/src/constants/ratings'
import { joinParts } from '@/src/utils/formatOrders'
import { getCancellationStat, getJobDaysStat, getStarsStat } from './formatReputation'
import { UserName } from './UserName'

/** The name block on the dark header. */
export function ProfileIdentity({ profile, trailing }) {
  const { t } = useTranslation()
  const subtitle = profile.yardDistrict
    ? joinParts([
        profile.yardDistrict,
        t('profile.yearsOfExperience', { count: profile.yearsExperience }),
      ])
    : t(`roles.${profile.role}`)
  return (
    <Row gap="md">
      <Avatar name={profile.displayName} size={60} backgroundColor={colors.accent} />
      <Column isFlexible>
        <UserName user={profile} variant="title" color={colors.textOnHeader} />
        <Text variant="secondary" color={colors.textMutedOnHeader}>
          {subtitle}
        </Text>
      </Column>
      {trailing}
    </Row>
  )
}

function TagBar({ tag, total, ratingCount }) {
  const { t } = useTranslation()
  const isNegative = NEGATIVE_RATING_TAGS.includes(tag)
  const fill = {
    width: `${(100 * total) / ratingCount}%`,
    backgroundColor: isNegative ? tones.danger.backgroundColor : colors.accentSoft,
  }
  return (
    <View accessible style={styles.bar}>
      <View style={[styles.fill, fill]} />
      <Row style={styles.barContent}>
        <Text variant="label" style={layoutStyles.flexible}>
          {t(`rating.tags.${tag}`)}
        </Text>
        <Text variant="strong">{total}</Text>
      </Row>
    </View>
  )
}

export function ReputationCards({ profile }) {
  const { t } = useTranslation()
  const tagTotals = Object.entries(profile.tagTotals)
  const stats = [
    getStarsStat(profile),
    getJobDaysStat(profile.jobDays),
    getCancellationStat(profile),
  ]
  return (
    <>
      <Card>
        <StatRow stats={stats} />
      </Card>
      <Card>
        <Heading variant="strong">{t('profile.feedback')}</Heading>
        {tagTotals.length === 0 && <MutedText>{t('profile.noFeedback')}</MutedText>}
        {tagTotals.length > 0 && (
          <Column gap="sm">
            {tagTotals.map(([tag, total]) => (
              <TagBar key={tag} tag={tag} total={total} ratingCount={profile.ratingCount} />
            ))}
          </Column>
        )}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.badge, overflow: 'hidden', backgroundColor: colors.background },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  barContent: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
})
