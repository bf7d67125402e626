import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppText,
  FocusedStatusBar,
  Icon,
  Touchable,
} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {
  selectActiveBranch,
  selectActiveDepot,
} from '../../../store/directory/directory.selectors';
import {useAppSelector} from '../../../store/hooks';
import {useServerTime} from '../../../store/useServerTime';
import {createStyles, SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {DepotPickerSheet} from '../../settings/components/DepotPickerSheet';
import {SyncStatusButton} from './SyncStatusButton';

interface HomeHeaderProps {
  updatedAt: number | null;
}

export function HomeHeader({updatedAt}: HomeHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {formatShortDateTime} = useFormat();
  const nowMs = useServerTime();
  const branch = useAppSelector(selectActiveBranch);
  const depot = useAppSelector(selectActiveDepot);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const caption = [
    branch?.name,
    updatedAt &&
      t('home.updated', {time: formatShortDateTime(updatedAt, nowMs)}),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={[styles.header, {paddingTop: insets.top + SPACING.sm}]}>
      <FocusedStatusBar />
      <Touchable
        aria-label={t('home.switchDepot', {depot: depot?.name, caption})}
        onPress={() => setIsPickerVisible(true)}
        style={styles.depotButton}
      >
        <AppText variant="caption" color="onHeaderSecondary" numberOfLines={2}>
          {caption}
        </AppText>
        <View style={styles.nameRow}>
          <AppText
            variant="title"
            color="onHeader"
            numberOfLines={1}
            style={styles.name}
          >
            {depot?.name}
          </AppText>
          <Icon name="chevron-down" size={18} color="onHeader" />
        </View>
      </Touchable>
      <SyncStatusButton />
      <DepotPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.headerBackground,
  },
  depotButton: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginRight: SPACING.sm,
  },
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flexShrink: 1},
}));
