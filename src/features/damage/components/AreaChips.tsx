import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {BodyArea} from '../../../domain/vehicleTypes';
import {Chip} from '../../../shared/components';
import {SPACING} from '../../../theme';

/** Leaves part of the preceding chip visible. */
const SCROLL_MARGIN = 56;

interface AreaChipsProps {
  areas: readonly BodyArea[];
  reportedAreas: BodyArea[];
  value: BodyArea | null;
  onChange(area: BodyArea): void;
}

/** Scrolls to the selected chip, which names the area that was tapped on the drawing. */
export function AreaChips({
  areas,
  reportedAreas,
  value,
  onChange,
}: AreaChipsProps) {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [offsetByArea, setOffsetByArea] = useState<Record<string, number>>({});
  const selectedOffset = value ? offsetByArea[value] : undefined;

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollView.current?.scrollTo({
        x: Math.max(0, selectedOffset - SCROLL_MARGIN),
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, selectedOffset]);

  function renderChip(area: BodyArea) {
    const name = t(`domain.bodyArea.${area}`);
    const isReported = reportedAreas.includes(area);
    return (
      <View
        key={area}
        onLayout={({nativeEvent: {layout}}) =>
          setOffsetByArea(offsets => ({...offsets, [area]: layout.x}))
        }
      >
        <Chip
          label={
            isReported ? t('damage.form.reportedArea', {area: name}) : name
          }
          dotTone={isReported ? 'service' : undefined}
          isSelected={area === value}
          onPress={() => onChange(area)}
        />
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {areas.map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -SPACING.md},
  chips: {gap: 6, paddingHorizontal: SPACING.md},
});
