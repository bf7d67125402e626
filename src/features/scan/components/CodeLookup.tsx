import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {
  Button,
  IconButton,
  ListRow,
  type ListRowProps,
} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {selectActiveDepot} from '../../../store/directory/directory.selectors';
import {useAppSelector} from '../../../store/hooks';
import {useTheme} from '../../../theme';
import {useCodeLookup, type LookupStatus} from '../hooks/useCodeLookup';
import {DepotMatchOffer} from './DepotMatchOffer';

const STATUS_ICONS: Record<
  LookupStatus,
  Pick<ListRowProps, 'icon' | 'tone'>
> = {
  loading: {icon: 'search', tone: 'primary'},
  offline: {icon: 'cloud-offline-outline', tone: 'service'},
  notLoaded: {icon: 'cloud-offline-outline', tone: 'service'},
  failed: {icon: 'alert-circle-outline', tone: 'problem'},
  unknown: {icon: {mdi: 'qrcode-remove'}, tone: 'problem'},
  unreadable: {icon: {mdi: 'qrcode-remove'}, tone: 'problem'},
};

interface CodeLookupProps {
  /** Scanned or typed text that matches no vehicle of the active depot. */
  input: string;
  onSelect(vehicle: Vehicle): void;
  onDismiss(): void;
}

export function CodeLookup({input, onSelect, onDismiss}: CodeLookupProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const depot = useAppSelector(state => selectActiveDepot(state)?.name ?? '');
  const {code, status, matches, retry} = useCodeLookup(input);
  const title = t(`scan.lookup.${status}.title`, {code, depot});
  useAnnouncement(matches.length === 0 ? title : null);

  if (matches.length > 0) {
    return matches.map(match => (
      <DepotMatchOffer
        key={match.vehicle.id}
        match={match}
        onSelect={onSelect}
      />
    ));
  }
  return (
    <>
      <ListRow
        {...STATUS_ICONS[status]}
        title={title}
        subtitle={t(`scan.lookup.${status}.message`, {code, depot})}
        trailing={
          status === 'loading' ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel={t('common.dismiss')}
              onPress={onDismiss}
            />
          )
        }
      />
      {status === 'failed' && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="tonal"
          size="compact"
          onPress={retry}
        />
      )}
    </>
  );
}
