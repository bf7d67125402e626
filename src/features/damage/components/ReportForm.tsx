import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {isSevere, type Severity} from '../../../domain/damageReport';
import {MAX_REPORT_PHOTO_COUNT} from '../../../domain/limits';
import type {Vehicle} from '../../../domain/vehicle';
import {
  Button,
  FieldError,
  NoteField,
  Screen,
  ScreenHeader,
  Section,
  SwitchCard,
} from '../../../shared/components';
import {STATE_ICONS} from '../../../shared/icons';
import type {RootStackParamList} from '../../../shared/navigation.types';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {PhotoPicker} from '../../photos/components/PhotoPicker';
import {useReportForm} from '../hooks/useReportForm';
import {AreaField} from './AreaField';
import {DiscardDraftButton} from './DiscardDraftButton';
import {SeverityField} from './SeverityField';

interface ReportFormProps {
  vehicle: Vehicle;
  params: RootStackParamList['ReportDamage'];
}

export function ReportForm({vehicle, params}: ReportFormProps) {
  const {t} = useTranslation();
  const form = useReportForm(vehicle, params);
  const {values, errors, updateDraft} = form;
  const scrollView = useRef<ScrollView>(null);
  const [isImporting, setIsImporting] = useState(false);

  async function submitOrShowError() {
    const {photos, area, severity, notes} = await form.validateForm();
    await form.submitForm();
    if (photos || area) {
      scrollView.current?.scrollTo({y: 0});
    } else if (severity || notes) {
      scrollView.current?.scrollToEnd();
    }
  }

  function handleSeverityChange(severity: Severity) {
    form.toggleSeverity(severity);
    // Reveals the switch that appears below, because it is on by default.
    if (isSevere(severity) && !isSevere(values.severity)) {
      scrollView.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      scrollViewRef={scrollView}
      header={
        <ScreenHeader
          leading="close"
          title={t('damage.reportDamage')}
          subtitle={`${vehicle.code} · ${t(`domain.vehicleType.${vehicle.type}`)}`}
          actions={
            form.hasDraft && (
              <DiscardDraftButton
                isDisabled={isImporting || form.isSubmitting}
                onDiscard={form.discardDraft}
              />
            )
          }
        />
      }
      banner={<OfflineBanner />}
      footer={
        <Button
          label={t('damage.form.submit')}
          isDisabled={isImporting}
          isLoading={form.isSubmitting}
          onPress={submitOrShowError}
        />
      }
    >
      <Section
        title={t('damage.form.photos')}
        hint={t('photos.count', {
          photoCount: values.photos.length,
          maxCount: MAX_REPORT_PHOTO_COUNT,
        })}
      >
        <PhotoPicker
          photos={values.photos}
          maxCount={MAX_REPORT_PHOTO_COUNT}
          onChange={photos => updateDraft({photos})}
          onBusyChange={setIsImporting}
        />
        <FieldError message={errors.photos && t('damage.form.photoRequired')} />
      </Section>
      <AreaField
        vehicleType={vehicle.type}
        value={values.area}
        existingReports={form.existingReports}
        errorMessage={errors.area && t('damage.form.areaRequired')}
        onChange={area => updateDraft({area})}
        onUseReport={form.linkExistingReport}
      />
      <SeverityField
        value={values.severity}
        isRequired={form.isSeverityRequired}
        errorMessage={errors.severity && t('damage.form.severityRequired')}
        onChange={handleSeverityChange}
      />
      {form.canSetDamagedState && (
        <SwitchCard
          icon={STATE_ICONS.damaged}
          tone="problem"
          title={t('damage.form.setDamaged')}
          subtitle={t('damage.form.setDamagedHint')}
          isOn={values.setsDamagedState}
          onChange={setsDamagedState => updateDraft({setsDamagedState})}
        />
      )}
      <NoteField
        label={t('damage.notes')}
        placeholder={t('damage.form.notesPlaceholder')}
        value={values.notes}
        onChangeText={notes => updateDraft({notes})}
      />
    </Screen>
  );
}
