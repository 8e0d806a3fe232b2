import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TextButton } from '@/src/components/common/Button'
import { Row } from '@/src/components/common/Layout'
import { MutedText, Text } from '@/src/components/common/Text'
import { colors, spacing } from '@/src/config/theme'
import { formatDate, formatInstant } from '@/src/utils/formatDates'

/** Without `senderName`, the message is the user's own. */
function Bubble({ text, senderName, caption, captionColor = colors.textMuted }) {
  const { t } = useTranslation()
  const isOwn = !senderName
  return (
    <View
      accessible
      aria-label={`${senderName ?? t('chat.you')}: ${text}, ${caption}`}
      testID="message"
      style={[styles.line, isOwn && styles.ownLine]}
    >
      <View style={[styles.bubble, isOwn && styles.ownBubble]}>
        <Text selectable>{text}</Text>
      </View>
      <Text variant="caption" color={captionColor} style={styles.caption}>
        {caption}
      </Text>
    </View>
  )
}

export const MessageBubble = memo(function MessageBubble({ message, senderName }) {
  return (
    <Bubble
      text={message.text}
      senderName={senderName}
      caption={formatInstant(message.createdAt, 'time')}
    />
  )
})

export function UnsentBubble({ message, canResend, onResend, onDiscard }) {
  const { t } = useTranslation()
  const hasFailed = message.status === 'failed'
  return (
    <View>
      <Bubble
        text={message.text}
        caption={t(`chat.statuses.${message.status}`)}
        captionColor={hasFailed ? colors.danger : colors.textMuted}
      />
      {hasFailed && (
        <Row gap="lg" style={styles.actions}>
          <TextButton label={t('common.delete')} color={colors.textMuted} onPress={onDiscard} />
          <TextButton
            label={t('chat.resend')}
            color={colors.danger}
            isDisabled={!canResend}
            onPress={onResend}
          />
        </Row>
      )}
    </View>
  )
}

export function DaySeparator({ date }) {
  return (
    <MutedText variant="caption" isCentered style={styles.day}>
      {formatDate(date, 'fullDate')}
    </MutedText>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, paddingVertical: spacing.xs },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderColor: colors.accent, backgroundColor: colors.accent },
  caption: { flexShrink: 0 },
  actions: { justifyContent: 'flex-end' },
  day: { paddingVertical: spacing.md },
})
