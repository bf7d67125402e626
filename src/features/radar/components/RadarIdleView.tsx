import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {AppText, Button, Icon, type IconName} from '../../../shared/components';
import {SPACING, useTheme} from '../../../theme';
import {useIdleActions} from '../hooks/useIdleActions';
import type {RadarIdleStatus} from '../hooks/useRadarTargets';
import {DialFace} from './DialFace';
import {DialFrame, DialLayer} from './DialFrame';

/** A status without an icon ends without user action, and shows a spinner. */
const ICON_BY_STATUS: Record<RadarIdleStatus, IconName | null> = {
  denied: 'navigate-outline',
  servicesOff: {mdi: 'crosshairs-off'},
  searching: null,
  loading: null,
  notLoaded: 'cloud-offline-outline',
  noTasks: 'checkmark-done',
  noMatch: 'funnel-outline',
  noPosition: {mdi: 'map-marker-off-outline'},
};

interface RadarIdleViewProps {
  status: RadarIdleStatus;
}

export function RadarIdleView({status}: RadarIdleViewProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const actions = useIdleActions(status);
  const icon = ICON_BY_STATUS[status];

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <DialFrame>
          <DialLayer>
            <DialFace />
          </DialLayer>
          {icon ? (
            <Icon name={icon} size={48} color="accent" />
          ) : (
            <ActivityIndicator size="large" color={colors.accent} />
          )}
        </DialFrame>
        <View aria-live="polite" style={styles.text}>
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            align="center"
          >
            {t(`radar.idle.${status}.title`)}
          </AppText>
          <AppText color="onHeaderSecondary" align="center">
            {t(`radar.idle.${status}.message`)}
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 && icon ? 'accent' : 'onHeader'}
            {...action}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
  },
  text: {gap: SPACING.sm, paddingHorizontal: SPACING.sm},
  footer: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
