import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Operator} from '../../../domain/organization';
import {AppText} from '../../../shared/components';
import {createStyles, RADIUS, SPACING} from '../../../theme';

interface AccountCardProps {
  operator: Operator;
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function AccountCard({operator}: AccountCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="title" color="onAccent" allowFontScaling={false}>
          {getInitials(operator.displayName)}
        </AppText>
      </View>
      <View style={styles.details}>
        <AppText variant="label" color="accent">
          {t(`domain.role.${operator.role}`)}
        </AppText>
        <AppText variant="heading" color="onHeader" numberOfLines={2}>
          {operator.displayName}
        </AppText>
        <AppText variant="caption" color="onHeaderSecondary" numberOfLines={1}>
          {operator.email}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerBackground,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  details: {flex: 1},
}));
