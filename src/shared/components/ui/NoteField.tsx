import {useTranslation} from 'react-i18next';
import {MAX_NOTE_LENGTH} from '../../../domain/limits';
import {Section} from '../layout/Section';
import {TextField, type TextFieldProps} from './TextField';

interface NoteFieldProps extends TextFieldProps {
  value: string;
}

/** Text over the limit is kept and flagged: `maxLength` would truncate a paste. */
export function NoteField({errorMessage, ...fieldProps}: NoteFieldProps) {
  const {t} = useTranslation();
  const {length} = fieldProps.value.trim();
  const excessCount = length - MAX_NOTE_LENGTH;

  return (
    <Section
      title={fieldProps.label}
      hint={
        length > 0
          ? t('common.characterCount', {length, maxLength: MAX_NOTE_LENGTH})
          : undefined
      }
    >
      <TextField
        {...fieldProps}
        multiline
        isLabelHidden
        errorMessage={
          excessCount > 0
            ? t('common.noteTooLong', {count: excessCount})
            : errorMessage
        }
      />
    </Section>
  );
}
