import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getStateCategory, type StateId} from '../../../domain/vehicleState';
import {Pill} from '../../../shared/components';

interface CurrentStateProps {
  stateId: StateId;
  /** Shown below the state. */
  children?: ReactNode;
}

export function CurrentState({stateId, children}: CurrentStateProps) {
  const {t} = useTranslation();
  return (
    <View accessible role="status" style={styles.status}>
      <Pill
        label={t(`domain.state.${stateId}`)}
        tone={getStateCategory(stateId)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {maxWidth: '50%', alignItems: 'flex-end', gap: 2},
});
