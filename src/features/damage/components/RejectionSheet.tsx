import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  NoteField,
  Sheet,
} from '../../../shared/components';
import {validateWithSchema} from '../../../shared/validateWithSchema';
import {REJECTION_SCHEMA} from '../damageSchemas';

const QUICK_REASONS = ['duplicate', 'wear', 'unclear', 'wrongVehicle'] as const;

interface RejectionSheetProps {
  /** Keep the sheet mounted while hidden, so that it keeps the typed reason. */
  isVisible: boolean;
  onReject(reason: string): Promise<void>;
  onClose(): void;
}

export function RejectionSheet({
  isVisible,
  onReject,
  onClose,
}: RejectionSheetProps) {
  const {t} = useTranslation();
  const form = useFormik({
    initialValues: {reason: ''},
    validate: values => validateWithSchema(REJECTION_SCHEMA, values),
    onSubmit: values => onReject(values.reason.trim()),
  });
  const {reason} = form.values;
  const hasError = form.submitCount > 0 && form.errors.reason !== undefined;

  function toggleSentence(sentence: string) {
    const text = reason.includes(sentence)
      ? reason.replace(`${sentence} `, '').replace(sentence, '')
      : `${reason.trim()} ${sentence} `;
    form.setFieldValue('reason', text.trimStart());
  }

  function renderQuickReason(key: (typeof QUICK_REASONS)[number]) {
    const label = t(`damage.review.quickReason.${key}`);
    return (
      <Chip
        key={key}
        label={label}
        isSelected={reason.includes(`${label}.`)}
        onPress={() => toggleSentence(`${label}.`)}
      />
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('damage.review.rejectTitle')}
      subtitle={t('damage.review.rejectSubtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('damage.review.confirmReject')}
          variant="danger"
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ChipRow>{QUICK_REASONS.map(renderQuickReason)}</ChipRow>
      <NoteField
        label={t('damage.review.reason')}
        value={reason}
        errorMessage={hasError ? t('damage.review.reasonRequired') : null}
        onChangeText={form.handleChange('reason')}
      />
    </Sheet>
  );
}
