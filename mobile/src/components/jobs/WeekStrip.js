import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/src/components/common/Card'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { colors, radii, spacing } from '@/src/config/theme'
import { useServerNow } from '@/src/hooks/useServerNow'
import { formatDate } from '@/src/utils/formatDates'
import { addToDate, getKoreanDate } from '@/src/utils/koreanTime'

const DAY_COUNT = 7
const REFRESH_MS = 60_000

export function isBookedOn(job, date) {
  return job.workDate <= date && date <= (job.endDate ?? job.workDate)
}

/** The seven days from today. Pressing a day shows its jobs; pressing it again shows all. */
export function WeekStrip({ jobs, selectedDate, onSelect }) {
  const { t } = useTranslation()
  const today = getKoreanDate(useServerNow(REFRESH_MS))
  const dates = Array.from({ length: DAY_COUNT }, (_, days) => addToDate(today, { days }))

  return (
    <Card isFlush style={styles.strip}>
      {dates.map((date) => {
        const isBooked = jobs.some((job) => isBookedOn(job, date) && !job.isHandedOver)
        const isSelected = date === selectedDate
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t(isBooked ? 'jobs.bookedDay' : 'jobs.freeDay', { date: formatDate(date) })}
            onPress={() => onSelect(isSelected ? null : date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text
              variant={date === today ? 'badge' : 'caption'}
              color={date === today ? colors.text : colors.textMuted}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {formatDate(date, 'weekday')}
            </Text>
            <View style={[styles.number, isBooked && styles.booked]}>
              <Text variant={isBooked ? 'heading' : 'body'} maxFontSizeMultiplier={1.1}>
                {Number(date.slice(-2))}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  selected: { backgroundColor: colors.fill },
  number: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  booked: { borderRadius: radii.pill, backgroundColor: colors.accent },
})
