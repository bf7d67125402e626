import {useTranslation} from 'react-i18next';
import {Button, Card, ListRow, Pill, Section} from '../../../shared/components';
import {useBluetoothSettings} from '../hooks/useBluetoothSettings';
import {useKeyStatus} from '../hooks/useKeyStatus';

export function BluetoothSettingsSection() {
  const {t} = useTranslation();
  const {
    radioStatus,
    hasDepot,
    isRefreshing,
    refreshKeys,
    allowBluetooth,
    openBluetoothSettings,
  } = useBluetoothSettings();
  const {status: keyStatus, expiry, isRefreshRequired} = useKeyStatus();

  const radioAccessories = {
    on: <Pill label={t('lock.settings.ready')} tone="functional" />,
    off: (
      <Button
        label={t('lock.settings.turnOn')}
        variant="tonal"
        size="compact"
        onPress={openBluetoothSettings}
      />
    ),
    unauthorized: (
      <Button
        label={t('settings.permissions.allow')}
        accessibilityLabel={t('lock.settings.allowBluetooth')}
        variant="tonal"
        size="compact"
        onPress={allowBluetooth}
      />
    ),
    unsupported: null,
    unknown: null,
  };

  return (
    <Section variant="group" title={t('lock.settings.title')}>
      <Card>
        <ListRow
          icon="bluetooth"
          tone={radioStatus === 'on' ? 'primary' : 'service'}
          title={t('lock.settings.bluetooth')}
          subtitle={t(`lock.settings.radio.${radioStatus}`)}
          trailing={radioAccessories[radioStatus]}
        />
      </Card>
      {hasDepot && (
        <Card>
          <ListRow
            icon="key-outline"
            tone={isRefreshRequired ? 'service' : 'primary'}
            title={t('lock.settings.offlineKeys')}
            subtitle={t(`lock.settings.keys.${keyStatus}`, {expiry})}
            trailing={
              <Button
                label={t('lock.settings.refresh')}
                accessibilityLabel={t('lock.settings.refreshKeys')}
                variant="tonal"
                size="compact"
                isLoading={isRefreshing}
                onPress={refreshKeys}
              />
            }
          />
        </Card>
      )}
    </Section>
  );
}
