import { useTranslation } from 'react-i18next'
import { blocksQuery, liftBlock } from '@/src/api/blocks'
import { Avatar } from '@/src/components/common/Avatar'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { EmptyState } from '@/src/components/common/EmptyState'
import { StackHeader } from '@/src/components/common/Header'
import { Column, Row } from '@/src/components/common/Layout'
import { PagedList } from '@/src/components/common/PagedList'
import { Screen } from '@/src/components/common/Screen'
import { MutedText, Text } from '@/src/components/common/Text'
import { useAction } from '@/src/hooks/useAction'
import { usePagedScreenQuery } from '@/src/hooks/useScreenQuery'
import { formatTimestamp } from '@/src/utils/formatDates'
import { formatUserName, joinParts } from '@/src/utils/formatOrders'

function BlockCard({ block }) {
  const { t } = useTranslation()
  const unblocking = useAction(() => liftBlock(block.id), {
    successMessage: t('block.lifted'),
    showsErrorToast: true,
  })
  return (
    <Card>
      <Row gap="md">
        <Avatar name={block.blockedName} />
        <Column isFlexible>
          <Text variant="strong">{formatUserName({ displayName: block.blockedName })}</Text>
        </Column>
        <Button
          label={t('block.lift')}
          variant="outline"
          isCompact
          isWrite
          isLoading={unblocking.isPending}
          onPress={unblocking.run}
        />
      </Row>
      <MutedText>{joinParts([formatTimestamp(block.createdAt), block.reason])}</MutedText>
    </Card>
  )
}

export function BlockedUsersScreen() {
  const { t } = useTranslation()
  const query = usePagedScreenQuery(blocksQuery)
  return (
    <Screen header={<StackHeader title={t('block.listTitle')} />} query={query}>
      <PagedList
        query={query}
        renderItem={({ item }) => <BlockCard key={item.id} block={item} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('block.emptyTitle')}
            text={t('block.emptyText')}
          />
        }
      />
    </Screen>
  )
}
