import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/src/components/common/Card'
import { Column, Divider, Row } from '@/src/components/common/Layout'
import { MutedText, Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { colors, radii, spacing } from '@/src/config/theme'
import { formatDate } from '@/src/utils/formatDates'
import { formatWon } from '@/src/utils/formatNumbers'

const SHOWN_MONTH_COUNT = 6
const BAR_HEIGHT = 72
const MIN_BAR_HEIGHT = 4

function formatMonth(month, patternName) {
  return formatDate(`${month}-01`, patternName)
}

/** A bar for each recent month, and the total of the chosen one. */
export function EarningsCard({ earnings }) {
  const { t } = useTranslation()
  const months = earnings.months.slice(-SHOWN_MONTH_COUNT)
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1)
  const selected = months[selectedIndex]
  const highestKrw = Math.max(1, ...months.map((month) => month.totalKrw))

  return (
    <Card>
      <Column>
        <MutedText>
          {t('history.earnings', {
            month: formatMonth(selected.month, 'monthWithYear'),
            count: selected.jobCount,
          })}
        </MutedText>
        <Text variant="hero">{formatWon(selected.totalKrw)}</Text>
        <MutedText variant="caption">{t('order.vatExcluded')}</MutedText>
      </Column>
      <Row gap={null} role="radiogroup">
        {months.map(({ month, totalKrw }, index) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={`${formatMonth(month, 'monthWithYear')}, ${formatWon(totalKrw)}`}
            onPress={() => setSelectedIndex(index)}
            style={styles.month}
          >
            <View style={styles.barArea}>
              <View
                style={[
                  styles.bar,
                  index === selectedIndex && styles.selectedBar,
                  { height: Math.max(MIN_BAR_HEIGHT, (BAR_HEIGHT * totalKrw) / highestKrw) },
                ]}
              />
            </View>
            <Text
              variant={index === selectedIndex ? 'badge' : 'caption'}
              maxFontSizeMultiplier={1.1}
            >
              {formatMonth(month, 'month')}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Divider />
      <Row isSpread wraps>
        <Text variant="strong">{t('history.unpaidJobs', { count: earnings.unpaidJobCount })}</Text>
        <Text variant="heading" color={earnings.unpaidKrw > 0 ? colors.danger : colors.text}>
          {formatWon(earnings.unpaidKrw)}
        </Text>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  month: { flex: 1, alignItems: 'center', gap: spacing.xs },
  barArea: { height: BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: 28, borderRadius: radii.badge, backgroundColor: colors.inputBorder },
  selectedBar: { backgroundColor: colors.accent },
})
