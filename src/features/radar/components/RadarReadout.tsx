import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import type {PolarOffset} from '../../../domain/radar';
import type {TaskCategory} from '../../../domain/task';
import {SECOND_MS} from '../../../domain/time';
import {AppText} from '../../../shared/components';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useDirection} from '../hooks/useDirection';

/** Turning around passes several directions. Only the final one is spoken. */
const ANNOUNCEMENT_DEBOUNCE_MS = SECOND_MS;

interface RadarReadoutProps {
  headingDegrees: SharedValue<number | null>;
  targetOffset: PolarOffset;
  accuracyMeters: number;
  category: TaskCategory;
  vehicleCode: string;
  hasArrived: boolean;
}

/** The text and spoken equivalent of the dial. */
export function RadarReadout({
  headingDegrees,
  targetOffset,
  accuracyMeters,
  category,
  vehicleCode,
  hasArrived,
}: RadarReadoutProps) {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {formatDistance} = useFormat();
  const {direction, hasCompass} = useDirection(
    targetOffset.bearingDegrees,
    headingDegrees,
  );

  const distance = formatDistance(targetOffset.distanceMeters);
  const accuracy = t('radar.accuracy', {
    distance: formatDistance(accuracyMeters),
  });
  const title = hasArrived ? t('radar.arrived') : distance;
  const instruction = hasArrived
    ? t('radar.lookFor', {code: vehicleCode})
    : t(`radar.direction.${direction}`);
  const details = hasArrived
    ? [instruction, distance, accuracy]
    : [instruction, accuracy];
  const targetName = `${t(`domain.taskCategory.${category}`)}, ${vehicleCode}`;

  const announceTarget = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(
      `${targetName}. ${title}. ${instruction}`,
    ),
  );
  useEffect(
    () => clock.startTimer(ANNOUNCEMENT_DEBOUNCE_MS, () => announceTarget()),
    [clock, instruction, targetName],
  );

  return (
    <View accessible>
      <AppText
        variant={hasArrived ? 'display' : 'hero'}
        color={hasArrived ? 'accent' : 'onHeader'}
        align="center"
      >
        {title}
      </AppText>
      <AppText color="onHeaderSecondary" align="center">
        {details.join(' · ')}
      </AppText>
      {!hasCompass && !hasArrived && (
        <AppText variant="captionStrong" color="service" align="center">
          {t('radar.northUp')}
        </AppText>
      )}
    </View>
  );
}
