import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES, LANGUAGES} from '../../../i18n/languages';
import {
  LinkCard,
  OptionGrid,
  Screen,
  ScreenHeader,
  Section,
  type Option,
} from '../../../shared/components';
import type {Preferences} from '../../../store/preferences/preferences.slice';
import {BluetoothSettingsSection} from '../../lock/components/BluetoothSettingsSection';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {AccountCard} from '../components/AccountCard';
import {DepotPickerSheet} from '../components/DepotPickerSheet';
import {PermissionCard} from '../components/PermissionCard';
import {SignOutButton} from '../components/SignOutButton';
import {useSettings} from '../hooks/useSettings';

export function SettingsScreen() {
  const {t} = useTranslation();
  const {
    operator,
    branch,
    depot,
    preferences,
    syncStatus,
    changePreferences,
    openOutbox,
  } = useSettings();
  const [isDepotPickerVisible, setIsDepotPickerVisible] = useState(false);

  const themeOptions: Option<Preferences['theme']>[] = [
    {
      value: 'system',
      label: t('settings.theme.system'),
      icon: 'contrast-outline',
    },
    {value: 'light', label: t('settings.theme.light'), icon: 'sunny-outline'},
    {value: 'dark', label: t('settings.theme.dark'), icon: 'moon-outline'},
  ];
  const languageOptions: Option<Preferences['language']>[] = [
    {value: 'system', label: t('settings.language.system')},
    ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
  ];

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} />}
      banner={<OfflineBanner />}
    >
      {operator && <AccountCard operator={operator} />}
      <Section variant="group" title={t('settings.work')}>
        <LinkCard
          icon="business-outline"
          title={t('settings.depotPicker.title')}
          subtitle={[branch?.name, depot?.name].filter(Boolean).join(' · ')}
          onPress={() => setIsDepotPickerVisible(true)}
        />
        <LinkCard
          icon={syncStatus.icon}
          tone={syncStatus.tone}
          title={t('outbox.title')}
          subtitle={syncStatus.label}
          onPress={openOutbox}
        />
      </Section>
      <BluetoothSettingsSection />
      <Section variant="group" title={t('settings.theme.title')}>
        <OptionGrid
          accessibilityLabel={t('settings.theme.title')}
          options={themeOptions}
          value={preferences.theme}
          onChange={theme => changePreferences({theme})}
        />
      </Section>
      <Section variant="group" title={t('settings.language.title')}>
        <OptionGrid
          accessibilityLabel={t('settings.language.title')}
          columnCount={2}
          options={languageOptions}
          value={preferences.language}
          onChange={language => changePreferences({language})}
        />
      </Section>
      <Section variant="group" title={t('settings.permissions.title')}>
        <PermissionCard name="location" />
        <PermissionCard name="camera" />
        <PermissionCard name="notifications" />
      </Section>
      <SignOutButton />
      <DepotPickerSheet
        isVisible={isDepotPickerVisible}
        onClose={() => setIsDepotPickerVisible(false)}
      />
    </Screen>
  );
}
