import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {createStyles, RADIUS, SPACING, type Tone} from '../../../theme';
import {AppText} from '../ui/AppText';
import {CountBadge} from '../ui/CountBadge';
import {Icon, type IconName} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';

export interface TabItem {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badge?: {count: number; tone: Tone; description: string};
  /** Draws the tab as a round accent button without a visible label. */
  isProminent?: boolean;
}

interface TabBarProps extends BottomTabBarProps {
  /** By route name. */
  items: Record<string, TabItem>;
}

interface TabProps {
  item: TabItem;
  isActive: boolean;
  onPress(): void;
}

function Tab({item, isActive, onPress}: TabProps) {
  const styles = useStyles();
  const color = isActive ? 'primary' : 'textSecondary';
  const {badge} = item;

  return (
    <Touchable
      role="tab"
      aria-label={item.label}
      aria-selected={isActive}
      accessibilityHint={badge?.count ? badge.description : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      {item.isProminent ? (
        <View style={styles.prominentButton}>
          <Icon name={item.icon} size={26} color="onAccent" />
        </View>
      ) : (
        <>
          <Icon
            name={isActive ? item.activeIcon : item.icon}
            size={24}
            color={color}
          />
          <AppText
            variant="label"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {item.label}
          </AppText>
          {badge && (
            <CountBadge
              count={badge.count}
              tone={badge.tone}
              style={styles.badge}
            />
          )}
        </>
      )}
    </Touchable>
  );
}

export function TabBar({state, navigation, insets, items}: TabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom, SPACING.xs)}]}
    >
      {state.routes.map((route, index) => {
        const item = items[route.name];
        return (
          item && (
            <Tab
              key={route.key}
              item={item}
              isActive={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          )
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  prominentButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  badge: {position: 'absolute', top: 1, left: '56%'},
}));
