import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  getStateIds,
  STATE_CATEGORIES,
  type StateId,
} from '../../../domain/vehicleState';
import {Grid, Section} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {getStateColumnCount} from '../stateGridLayout';
import {StateOption} from './StateOption';

interface StateGridProps {
  value: StateId | null;
  onSelect(stateId: StateId): unknown;
}

/** The 24 states by category. It expects the window's width less the screen padding. */
export function StateGrid({value, onSelect}: StateGridProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();

  return (
    <View
      role="radiogroup"
      aria-label={t('vehicles.setState')}
      style={styles.categories}
    >
      {STATE_CATEGORIES.map(category => (
        <Section
          key={category}
          variant="group"
          dotTone={category}
          title={t(`domain.stateCategory.${category}`)}
        >
          <Grid columnCount={getStateColumnCount(width, fontScale)}>
            {getStateIds(category).map(stateId => (
              <StateOption
                key={stateId}
                layout="row"
                stateId={stateId}
                isSelected={stateId === value}
                onSelect={onSelect}
              />
            ))}
          </Grid>
        </Section>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  categories: {gap: SPACING.md},
});
