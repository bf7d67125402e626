import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles, SPACING} from '../../../theme';
import {useBottomInset} from '../../hooks/useBottomInset';
import {ScreenToastHost} from '../../toast/ScreenToastHost';

interface ScreenFooterProps {
  children: ReactNode;
}

export function ScreenFooter({children}: ScreenFooterProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);
  return (
    <>
      <ScreenToastHost />
      <View style={[styles.footer, {paddingBottom}]}>{children}</View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
