import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { Chip, ScrollingChips } from '@/src/components/common/Chip'
import { Icon } from '@/src/components/common/Icon'
import { Column, Row } from '@/src/components/common/Layout'
import { MutedText, Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import limits from '@/src/config/limits.json'
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '@/src/config/theme'
import { saveMessageDraft, useUnsentMessageStore } from '@/src/stores/unsentMessageStore'
import { validateLength } from '@/src/utils/validation'

/** `side` is the user's side of the order, which decides the quick replies. */
export function MessageComposer({ threadId, side, isConnected, onSend }) {
  const { t } = useTranslation()
  const text = useUnsentMessageStore((state) => state.draftsByThread[threadId] ?? '')
  const setText = (typedText) => saveMessageDraft(threadId, typedText)
  const lengthError = validateLength(text, limits.MAX_MESSAGE_LENGTH)
  const canSend = isConnected && text.trim() !== '' && !lengthError

  function sendTypedText() {
    onSend({ text: text.trim() })
    setText('')
  }

  return (
    <View>
      {text === '' && (
        <View style={styles.quickReplies}>
          <ScrollingChips>
            {t(`chat.quickReplies.${side}`, { returnObjects: true }).map((reply) => (
              <Chip
                key={reply}
                label={reply}
                isDisabled={!isConnected}
                onPress={() => onSend({ text: reply })}
              />
            ))}
          </ScrollingChips>
        </View>
      )}
      <Column gap="xs" style={styles.bar}>
        {!isConnected && <MutedText variant="caption">{t('chat.disconnected')}</MutedText>}
        {lengthError && (
          <Text role="alert" variant="label" color={colors.danger}>
            {lengthError}
          </Text>
        )}
        <Row style={styles.inputRow}>
          <TextInput
            aria-label={t('chat.placeholder')}
            placeholder={t('chat.placeholder')}
            placeholderTextColor={colors.textMuted}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <Touchable
            aria-label={t('chat.send')}
            disabled={!canSend}
            onPress={sendTypedText}
            style={[styles.sendButton, !canSend && styles.disabledButton]}
          >
            <Icon name="arrow-up" size={26} color={canSend ? colors.text : colors.textMuted} />
          </Touchable>
        </Row>
      </Column>
    </View>
  )
}

const styles = StyleSheet.create({
  quickReplies: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  inputRow: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  disabledButton: { backgroundColor: colors.border },
})
