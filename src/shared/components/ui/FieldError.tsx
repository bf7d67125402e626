import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({message}: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="problem" />
      <AppText variant="caption" color="problem" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  message: {flex: 1},
});
