import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {isSevere, type Severity} from '../../../domain/damageReport';
import type {Vehicle} from '../../../domain/vehicle';
import type {RootStackParamList} from '../../../shared/navigation.types';
import {useToast} from '../../../shared/toast/useToast';
import {validateWithSchema} from '../../../shared/validateWithSchema';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {
  answerInspectionItem,
  discardDamageDraft,
  submitDamageDraft,
} from '../../../store/damage/damage.thunks';
import {
  damageDraftRemoved,
  damageDraftSaved,
  selectDamageDraft,
  type DamageDraft,
} from '../../../store/damage/damageDrafts.slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectIsSupervisor} from '../../../store/session/session.slice';
import {useCloseScreen} from '../../tasks/hooks/useCloseScreen';
import {
  SUPERVISOR_REPORT_SCHEMA,
  TECHNICIAN_REPORT_SCHEMA,
} from '../damageSchemas';
import {useUnresolvedReports} from './useUnresolvedReports';

/** Choosing an area alone is no draft: it is also how existing damage is looked up. */
function hasContent({photos, severity, notes}: DamageDraft): boolean {
  return photos.length > 0 || severity !== null || notes.trim() !== '';
}

export function useReportForm(
  vehicle: Vehicle,
  {area, inspectionItem}: RootStackParamList['ReportDamage'],
) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const existingReports = useUnresolvedReports(vehicle.id);
  const storedDraft = useAppSelector(state =>
    selectDamageDraft(state, vehicle.id, inspectionItem),
  );
  const [initialValues] = useState(
    (): DamageDraft =>
      storedDraft ?? {
        reportId: createUuid(),
        vehicleId: vehicle.id,
        inspectionItem: inspectionItem ?? null,
        photos: [],
        area: area ?? null,
        severity: null,
        notes: '',
        setsDamagedState: true,
      },
  );
  const schema = isSupervisor
    ? SUPERVISOR_REPORT_SCHEMA
    : TECHNICIAN_REPORT_SCHEMA;
  const form = useFormik({
    initialValues,
    validate: values => validateWithSchema(schema, values),
    onSubmit: submitDraft,
  });
  const {values} = form;
  const canSetDamagedState =
    isSevere(values.severity) && vehicle.stateId !== 'damaged';

  async function submitDraft(draft: DamageDraft): Promise<void> {
    if (await dispatch(submitDamageDraft(draft))) {
      const {code} = vehicle;
      const sentences = [
        t(isOffline ? 'damage.form.queued' : 'damage.form.saved'),
        ...(canSetDamagedState && draft.setsDamagedState
          ? [t('damage.form.damagedStateSet', {code})]
          : []),
      ];
      showToast({message: sentences.join(' ')});
      closeScreen();
    }
  }

  function updateDraft(changes: Partial<DamageDraft>) {
    // An edit during the submission would store the submitted draft again.
    if (form.isSubmitting) {
      return;
    }
    const draft = {...values, ...changes};
    form.setValues(draft);
    dispatch(
      hasContent(draft)
        ? damageDraftSaved(draft)
        : damageDraftRemoved(draft.reportId),
    );
  }

  return {
    values,
    errors: form.submitCount > 0 ? form.errors : {},
    existingReports: existingReports.filter(({id}) => id !== values.reportId),
    canSetDamagedState,
    hasDraft: storedDraft !== undefined,
    isSeverityRequired: isSupervisor,
    isSubmitting: form.isSubmitting,
    updateDraft,
    validateForm: () => form.validateForm(),
    submitForm: form.submitForm,
    toggleSeverity(severity: Severity) {
      const isCleared = !isSupervisor && severity === values.severity;
      updateDraft({severity: isCleared ? null : severity});
    },
    discardDraft() {
      dispatch(discardDamageDraft(values));
      closeScreen();
    },
    /** Fails the checklist item with damage that is already reported. */
    linkExistingReport:
      inspectionItem &&
      ((damageReportId: string) => {
        dispatch(
          answerInspectionItem(inspectionItem, {
            result: 'failed',
            damageReportId,
          }),
        );
        closeScreen();
      }),
  };
}
