import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon} from '../../../shared/components';
import {useKeyStatus} from '../hooks/useKeyStatus';

export function KeyExpiryNote() {
  const {t} = useTranslation();
  const {status, expiry, isRefreshRequired} = useKeyStatus();
  const color = isRefreshRequired ? 'service' : 'textSecondary';
  return (
    <View style={styles.note}>
      <Icon name="key-outline" size={15} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {t(`lock.keys.${status}`, {expiry})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: {flexShrink: 1},
});
