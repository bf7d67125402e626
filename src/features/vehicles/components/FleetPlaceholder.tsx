import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState, SkeletonList} from '../../../shared/components';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {useAppSelector} from '../../../store/hooks';
import {SPACING} from '../../../theme';

/** Replaces content that needs the depot's vehicles until they have loaded. */
export function FleetPlaceholder() {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <EmptyState
      illustration={{icon: 'cloud-offline-outline'}}
      tone="other"
      title={t('map.status.notLoaded.title')}
      message={t('map.status.notLoaded.message')}
    />
  ) : (
    <View style={styles.skeleton}>
      <SkeletonList />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {padding: SPACING.lg},
});
