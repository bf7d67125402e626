import {useTranslation} from 'react-i18next';
import {
  AppText,
  Callout,
  Icon,
  RadioCard,
  Section,
  Sheet,
} from '../../../shared/components';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {
  selectActiveDepotId,
  selectBranchesWithDepots,
} from '../../../store/directory/directory.selectors';
import {switchDepot} from '../../../store/directory/directory.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';

interface DepotPickerSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Lists the depots of every branch, so that one tap switches both. */
export function DepotPickerSheet({isVisible, onClose}: DepotPickerSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const branches = useAppSelector(selectBranchesWithDepots);
  const activeDepotId = useAppSelector(selectActiveDepotId);
  const isOffline = useAppSelector(selectIsOffline);

  async function selectDepot(depotId: string) {
    await dispatch(switchDepot(depotId));
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('settings.depotPicker.title')}
      onClose={onClose}
    >
      {isOffline && (
        <Callout
          icon="cloud-offline-outline"
          message={t('settings.depotPicker.offline')}
        />
      )}
      {branches.map(branch => (
        <Section key={branch.id} variant="group" title={branch.name}>
          {branch.depots.map(({id, name}) => (
            <RadioCard
              key={id}
              title={name}
              leading={
                <Icon name="business-outline" size={22} color="primary" />
              }
              isSelected={id === activeDepotId}
              onPress={() => selectDepot(id)}
            />
          ))}
          {branch.depots.length === 0 && (
            <AppText color="textSecondary">
              {t('settings.depotPicker.noDepots')}
            </AppText>
          )}
        </Section>
      ))}
    </Sheet>
  );
}
