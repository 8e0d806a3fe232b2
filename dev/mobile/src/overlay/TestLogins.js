import { useAdapters } from '@/src/adapters/context'
import { request } from '@/src/api/client'
import { defineQuery } from '@/src/api/queryOptions'
import { BottomSheet } from '@/src/components/common/BottomSheet'
import { Chip } from '@/src/components/common/Chip'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { spacing } from '@/src/config/theme'
import { useAction } from '@/src/hooks/useAction'
import { startSession } from '@/src/session/lifecycle'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { getText } from '../texts'

export function TestLogins() {
  const { t } = useTranslation()
  const adapters = useAdapters()
  const insets = useSafeAreaInsets()
  const [isOpen, setIsOpen] = useState(false)
  const { data: logins } = useQuery(defineQuery('auth', '/dev/logins'))
  const signingIn = useAction(
    async (email) =>
      startSession(adapters, await request('POST', '/dev/sessions', { data: { email } })),
    { showsErrorToast: true },
  )

  if (!logins) return null
  return (
    <View style={[styles.position, { top: insets.top + spacing.xl }]}>
      <Chip label={getText('testLoginsShort')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={getText('testLogins')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {logins.items.map(({ email, displayName, role }) => (
              <ListRow
                key={email}
                title={`${displayName} · ${t(`roles.${role}`)}`}
                subtitle={email}
                onPress={() => signingIn.run(email)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  position: { position: 'absolute', right: 104 },
})
