import {StyleSheet, View} from 'react-native';
import {AppText, type IconName} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {SPACING, type Tone} from '../../../theme';
import {LockStatusIcon} from './LockStatusIcon';

interface LockMessageProps {
  icon: IconName;
  tone: Tone;
  message: string;
  hint: string;
}

export function LockMessage({icon, tone, message, hint}: LockMessageProps) {
  useAnnouncement(`${message} ${hint}`);
  return (
    <>
      <LockStatusIcon icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="heading" align="center">
          {message}
        </AppText>
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: {gap: SPACING.xs, padding: SPACING.sm},
});
