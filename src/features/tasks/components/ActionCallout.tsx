import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Callout} from '../../../shared/components';
import {SPACING} from '../../../theme';

interface ActionCalloutProps extends ComponentProps<typeof Callout> {
  actionLabel: string;
  onAction(): unknown;
}

export function ActionCallout({
  actionLabel,
  onAction,
  style,
  ...calloutProps
}: ActionCalloutProps) {
  return (
    <Callout
      {...calloutProps}
      trailing={
        <Button
          label={actionLabel}
          variant="secondary"
          size="compact"
          onPress={onAction}
          style={styles.button}
        />
      }
      style={[styles.callout, style]}
    />
  );
}

const styles = StyleSheet.create({
  callout: {paddingVertical: 6, paddingRight: 6},
  button: {paddingHorizontal: SPACING.lg},
});
