import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {IconButton} from '../ui/IconButton';
import {FocusedStatusBar} from './FocusedStatusBar';
import {TitleBlock} from './TitleBlock';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Omit on a tab's root screen, which has a large title instead. */
  leading?: 'back' | 'close';
  actions?: ReactNode;
  /** Light content on `headerBackground`. */
  isInverted?: boolean;
  /** Shown below the title, such as filters. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  isInverted,
  children,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View
      style={[
        styles.header,
        isInverted && styles.inverted,
        {paddingTop: insets.top + SPACING.sm},
      ]}
    >
      {isInverted && <FocusedStatusBar />}
      <View style={styles.titleRow}>
        {leading && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            accessibilityLabel={t(`common.${leading}`)}
            variant={isInverted ? 'plainOnHeader' : 'plain'}
            onPress={navigation.goBack}
            style={styles.leading}
          />
        )}
        <TitleBlock
          title={title}
          subtitle={subtitle}
          isLarge={!leading}
          isInverted={isInverted}
        />
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  inverted: {borderBottomWidth: 0, backgroundColor: colors.headerBackground},
  titleRow: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  leading: {marginLeft: -SPACING.md, marginRight: -SPACING.sm},
}));
