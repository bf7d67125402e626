import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '../../../shared/components';

export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      {...fieldProps}
    />
  );
}
