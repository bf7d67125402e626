import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {getStateCategory} from '../../../domain/vehicleState';
import {Icon, ListRow, Touchable} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {STATE_ICONS} from '../../../shared/icons';
import {useAppSelector} from '../../../store/hooks';
import {selectIsWaitingToSync} from '../../../store/outbox/outbox.selectors';
import type {SwapStateResult} from '../../../store/swap/swap.thunks';
import {SPACING} from '../../../theme';
import {describeWithheldState} from '../../tasks/describeWithheldState';

interface StateResultRowProps {
  vehicle: Vehicle;
  result: SwapStateResult;
}

/** The vehicle's live state, with the reason when the swap did not make it Available. */
export function StateResultRow({vehicle, result}: StateResultRowProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {id: vehicleId, stateId} = vehicle;
  const isWaitingToSync = useAppSelector(state =>
    selectIsWaitingToSync(state, vehicleId),
  );

  function describeResult(): string {
    switch (result.status) {
      case 'withheld':
        return describeWithheldState(result, t);
      case 'notSaved':
        return t('swap.summary.stateNotSaved');
      case 'applied':
      case 'unchanged':
        return t(
          isWaitingToSync
            ? 'common.waitingToSync'
            : 'swap.summary.currentState',
        );
    }
  }

  const title = t(`domain.state.${stateId}`);
  const subtitle = describeResult();
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      hitSlop={SPACING.xs}
      onPress={() => navigation.navigate('VehicleProfile', {vehicleId})}
    >
      <ListRow
        icon={STATE_ICONS[stateId]}
        tone={getStateCategory(stateId)}
        title={title}
        subtitle={subtitle}
        trailing={
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        }
      />
    </Touchable>
  );
}
