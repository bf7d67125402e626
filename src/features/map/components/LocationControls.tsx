import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LatLng} from '../../../domain/geo';
import {ConfirmDialog, IconButton} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {SPACING} from '../../../theme';
import {useLocateUser} from '../hooks/useLocateUser';

interface LocationControlsProps {
  onLocated(position: LatLng): void;
}

export const LocationControls = memo(function LocationControlsContent({
  onLocated,
}: LocationControlsProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {isDenied, blockingStatus, locateUser, cancelRequest, openSettings} =
    useLocateUser(onLocated);

  return (
    <View style={styles.column}>
      {!isDenied && (
        <IconButton
          icon={{mdi: 'radar'}}
          accessibilityLabel={t('map.radar')}
          onPress={() => navigation.navigate('Radar')}
        />
      )}
      <IconButton
        icon={{mdi: isDenied ? 'crosshairs-off' : 'crosshairs-gps'}}
        accessibilityLabel={t('map.location.center')}
        onPress={locateUser}
      />
      {blockingStatus && (
        <ConfirmDialog
          isVisible
          icon="location-outline"
          title={t(`map.location.${blockingStatus}.title`)}
          message={t(`map.location.${blockingStatus}.message`)}
          confirmLabel={t('map.location.openSettings')}
          onConfirm={openSettings}
          onCancel={cancelRequest}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  column: {gap: SPACING.sm, marginLeft: 'auto'},
});
