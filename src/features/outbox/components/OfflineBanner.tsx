import {useTranslation} from 'react-i18next';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Callout} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {selectLastContactAt} from '../../../store/connection/serverClock.slice';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {useServerTime} from '../../../store/useServerTime';
import {SPACING} from '../../../theme';

interface OfflineBannerProps {
  /** Server time of the displayed data. Defaults to the last contact. */
  dataTimeMs?: number | null;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({dataTimeMs, style}: OfflineBannerProps) {
  const {t} = useTranslation();
  const {formatShortDateTime} = useFormat();
  const nowMs = useServerTime();
  const isOffline = useAppSelector(selectIsOffline);
  const mirrorTimeMs = useAppSelector(state =>
    selectIsFleetLoaded(state) ? selectLastContactAt(state) : null,
  );
  if (!isOffline) {
    return null;
  }
  const timeMs = dataTimeMs === undefined ? mirrorTimeMs : dataTimeMs;
  const message =
    timeMs === null
      ? t('common.offline')
      : t('common.offlineAsOf', {time: formatShortDateTime(timeMs, nowMs)});

  return (
    <Callout
      icon="cloud-offline-outline"
      message={message}
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: SPACING.lg, borderRadius: 0},
});
