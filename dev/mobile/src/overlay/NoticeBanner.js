import { Card } from '@/src/components/common/Card'
import { Column } from '@/src/components/common/Layout'
import { Text } from '@/src/components/common/Text'
import { colors, sizes, spacing } from '@/src/config/theme'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'

const useNoticeStore = create(() => ({ notice: null }))

/** @param {{ title: string, body: string, durationMs: number, onPress?: () => void }} notice */
export function showNotice(notice) {
  useNoticeStore.setState({ notice })
}

export function hideNotice() {
  useNoticeStore.setState({ notice: null })
}

/** Stands in for the system's banner of a text message or a push. */
export function NoticeBanner() {
  const notice = useNoticeStore((state) => state.notice)
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!notice) return
    const timer = setTimeout(hideNotice, notice.durationMs)
    return () => clearTimeout(timer)
  }, [notice])

  if (!notice) return null

  function handlePress() {
    hideNotice()
    notice.onPress?.()
  }

  return (
    <Card
      testID="system-notice"
      onPress={handlePress}
      style={[styles.banner, { top: insets.top + sizes.button }]}
    >
      <Column>
        <Text variant="strong">{notice.title}</Text>
        <Text variant="secondary">{notice.body}</Text>
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
})
