import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {OutboxItem} from '../../../domain/outbox';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  ListRow,
  Pill,
} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {useItemProblem} from '../hooks/useItemProblem';
import {useItemSummary} from '../hooks/useItemSummary';
import {CommandContent} from './CommandContent';

interface BlockedItemCardProps {
  item: OutboxItem;
  nowMs: number;
  onDiscard(item: OutboxItem): void;
  onReapply(item: OutboxItem): void;
  onRetry(item: OutboxItem): void;
}

export function BlockedItemCard({
  item,
  nowMs,
  onDiscard,
  onReapply,
  onRetry,
}: BlockedItemCardProps) {
  const {t} = useTranslation();
  const summary = useItemSummary(item, nowMs);
  const {status, cause, detail, canReapply} = useItemProblem(item, nowMs);
  const tone = status === 'conflict' ? 'service' : 'problem';

  return (
    <Card style={styles.card}>
      <ListRow
        {...summary}
        tone={tone}
        trailing={<Pill label={t(`outbox.badge.${status}`)} tone={tone} />}
      />
      <AppText>
        <AppText variant="bodyStrong">{cause}</AppText>. {detail}
      </AppText>
      <CommandContent command={item.command} />
      <ButtonRow>
        <Button
          label={t('outbox.discard')}
          variant="secondary"
          onPress={() => onDiscard(item)}
        />
        {canReapply && (
          <Button label={t('outbox.reapply')} onPress={() => onReapply(item)} />
        )}
        {status !== 'conflict' && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={() => onRetry(item)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
});
