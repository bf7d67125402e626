import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {requiresUserAction} from '../../../domain/outbox';
import {
  Button,
  CardList,
  EmptyState,
  Screen,
  ScreenHeader,
  Section,
} from '../../../shared/components';
import {useServerTime} from '../../../store/useServerTime';
import {SPACING} from '../../../theme';
import {BlockedItemCard} from '../components/BlockedItemCard';
import {DiscardDialog} from '../components/DiscardDialog';
import {OfflineBanner} from '../components/OfflineBanner';
import {QueuedItemCard} from '../components/QueuedItemCard';
import {useOutbox, type OutboxRow} from '../hooks/useOutbox';

const getRowKey = (row: OutboxRow) =>
  typeof row === 'string' ? row : row.command.id;
const getRowType = (row: OutboxRow) => typeof row;

export function OutboxScreen() {
  const {t} = useTranslation();
  const nowMs = useServerTime();
  const outbox = useOutbox();
  const {itemCount} = outbox;

  function renderRow({item: row, index}: {item: OutboxRow; index: number}) {
    if (typeof row === 'string') {
      return (
        <View style={index > 0 && styles.laterSection}>
          <Section variant="group" title={t(`outbox.section.${row}`)} />
        </View>
      );
    }
    return requiresUserAction(row) ? (
      <BlockedItemCard
        item={row}
        nowMs={nowMs}
        onDiscard={outbox.requestDiscard}
        onReapply={outbox.reapplyItem}
        onRetry={outbox.retryItem}
      />
    ) : (
      <QueuedItemCard item={row} nowMs={nowMs} isOffline={outbox.isOffline} />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          leading="back"
          title={t('outbox.title')}
          subtitle={
            itemCount > 0
              ? t('outbox.itemCount', {count: itemCount})
              : t('outbox.status.synced')
          }
        />
      }
      banner={<OfflineBanner />}
      footer={
        outbox.failedCount > 1 && (
          <Button
            label={t('outbox.retryAll')}
            icon="refresh"
            onPress={outbox.retryAllItems}
          />
        )
      }
    >
      {itemCount > 0 ? (
        <CardList
          data={outbox.rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
        />
      ) : (
        <EmptyState
          illustration={{vehicleType: 'scooter'}}
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      )}
      <DiscardDialog
        isVisible={outbox.isConfirmingDiscard}
        onConfirm={outbox.confirmDiscard}
        onCancel={outbox.cancelDiscard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  laterSection: {paddingTop: SPACING.sm},
});
