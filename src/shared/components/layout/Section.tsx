import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, type Tone} from '../../../theme';
import {AppText} from '../ui/AppText';
import {ToneDot} from '../ui/ToneDot';

interface SectionProps {
  title: string;
  hint?: string;
  /** `field` titles a form field; `group` is the quieter title of a list. */
  variant?: 'field' | 'group';
  dotTone?: Tone;
  children?: ReactNode;
}

export function Section({
  title,
  hint,
  variant = 'field',
  dotTone,
  children,
}: SectionProps) {
  const isField = variant === 'field';
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        {dotTone && <ToneDot color={dotTone} />}
        <AppText
          role="heading"
          variant={isField ? 'bodyStrong' : 'label'}
          color={isField ? 'text' : 'textSecondary'}
          style={styles.title}
        >
          {title}
        </AppText>
        {hint ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flex: 1},
});
