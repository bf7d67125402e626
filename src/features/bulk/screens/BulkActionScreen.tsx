import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BulkTaskPlan} from '../../../domain/bulk';
import {
  Button,
  Callout,
  ConfirmDialog,
  OptionGrid,
  Screen,
  ScreenHeader,
} from '../../../shared/components';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {SPACING} from '../../../theme';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {TaskFields} from '../../tasks/components/TaskFields';
import {VehicleNotFoundScreen} from '../../vehicles/screens/VehicleNotFoundScreen';
import {BulkStateFields} from '../components/BulkStateFields';
import {SkippedVehicles} from '../components/SkippedVehicles';
import {formatVehicleCodes} from '../formatVehicleCodes';
import {useBulkAction} from '../hooks/useBulkAction';

function getSubmitLabel({targets, deferredCount}: BulkTaskPlan, t: TFunction) {
  if (deferredCount > 0) {
    return t('bulk.task.submitBatch', {
      batchCount: targets.length,
      totalCount: targets.length + deferredCount,
    });
  }
  return targets.length > 0
    ? t('bulk.task.submit', {count: targets.length})
    : t('bulk.task.nothingToCreate');
}

export function BulkActionScreen({route}: RootScreenProps<'BulkAction'>) {
  const {t} = useTranslation();
  const {
    vehicles,
    missingCount,
    mode,
    setMode,
    bulkState,
    bulkTasks,
    exitGuard,
  } = useBulkAction(route.params.vehicleIds);
  const {form, plan} = bulkTasks;

  if (vehicles.length === 0) {
    return <VehicleNotFoundScreen />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          title={t('bulk.title', {count: vehicles.length})}
          subtitle={formatVehicleCodes(vehicles, t)}
        >
          <View style={styles.modes}>
            <OptionGrid<typeof mode>
              accessibilityLabel={t('bulk.action')}
              options={[
                {value: 'state', label: t('bulk.state.tab')},
                {value: 'task', label: t('bulk.task.tab')},
              ]}
              value={mode}
              onChange={setMode}
            />
          </View>
        </ScreenHeader>
      }
      banner={<OfflineBanner />}
      footer={
        mode === 'task' && (
          <Button
            label={getSubmitLabel(plan, t)}
            isDisabled={plan.targets.length === 0}
            isLoading={bulkTasks.isSubmitted}
            onPress={bulkTasks.submitBatch}
          />
        )
      }
    >
      {missingCount > 0 && (
        <Callout
          icon="help-circle-outline"
          message={t('bulk.missing', {count: missingCount})}
        />
      )}
      {mode === 'state' ? (
        <BulkStateFields bulkState={bulkState} />
      ) : (
        <TaskFields
          form={form}
          vehicleType={bulkTasks.commonVehicleType}
          categoryNotice={<SkippedVehicles plan={plan} />}
        />
      )}
      <ConfirmDialog
        isVisible={exitGuard.isConfirming}
        isDestructive
        icon="trash-outline"
        title={t('bulk.discard.title')}
        message={t('bulk.discard.message')}
        confirmLabel={t('bulk.discard.confirm')}
        cancelLabel={t('bulk.discard.cancel')}
        onConfirm={exitGuard.closeScreen}
        onCancel={exitGuard.cancelExit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: {paddingVertical: SPACING.xs},
});
