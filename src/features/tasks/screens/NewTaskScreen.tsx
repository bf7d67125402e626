import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {Button, Screen, ScreenHeader} from '../../../shared/components';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {VehicleNotFoundScreen} from '../../vehicles/screens/VehicleNotFoundScreen';
import {ActionCallout} from '../components/ActionCallout';
import {LinkedReportCard} from '../components/LinkedReportCard';
import {TaskFields} from '../components/TaskFields';
import {useNewTask} from '../hooks/useNewTask';
import {useOpenTaskDetail} from '../hooks/useOpenTaskDetail';

export function NewTaskScreen({route: {params}}: RootScreenProps<'NewTask'>) {
  const {t} = useTranslation();
  const {vehicle, form, duplicateTask} = useNewTask(params);
  const openTaskDetail = useOpenTaskDetail();
  const scrollView = useRef<ScrollView>(null);

  /** The category is the first field; the others that can be invalid are the last. */
  async function handleSubmit() {
    const errors = await form.validateForm();
    if (errors.category) {
      scrollView.current?.scrollTo({y: 0});
    } else if (errors.due || errors.note) {
      scrollView.current?.scrollToEnd();
    }
    await form.submitForm();
  }

  if (!vehicle) {
    return <VehicleNotFoundScreen />;
  }
  return (
    <Screen
      scrollViewRef={scrollView}
      header={
        <ScreenHeader
          leading="close"
          title={t('tasks.form.title')}
          subtitle={`${vehicle.code} · ${t(`domain.vehicleType.${vehicle.type}`)}`}
        />
      }
      banner={<OfflineBanner />}
      footer={<Button label={t('tasks.form.submit')} onPress={handleSubmit} />}
    >
      {params.damageReportId ? (
        <LinkedReportCard reportId={params.damageReportId} />
      ) : null}
      <TaskFields
        form={form}
        vehicleType={vehicle.type}
        categoryNotice={
          duplicateTask && (
            <ActionCallout
              icon="copy-outline"
              message={t('tasks.form.duplicate', {
                code: vehicle.code,
                category: t(`domain.taskCategory.${duplicateTask.category}`),
              })}
              actionLabel={t('tasks.form.viewDuplicate')}
              onAction={() => openTaskDetail(duplicateTask.id)}
            />
          )
        }
      />
    </Screen>
  );
}
