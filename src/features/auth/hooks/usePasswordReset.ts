import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {validateWithSchema} from '../../../shared/validateWithSchema';
import {useAppDispatch} from '../../../store/hooks';
import {sendPasswordReset} from '../../../store/session/session.thunks';
import {EMAIL_SCHEMA, getEmailErrorKey} from '../credentialSchemas';

export function usePasswordReset(initialEmail: string) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<
    'sent' | 'rateLimited' | 'unavailable' | null
  >(null);

  const form = useFormik({
    initialValues: {email: initialEmail},
    validate: values => validateWithSchema(EMAIL_SCHEMA, values),
    onSubmit: async ({email}) =>
      setResult(await dispatch(sendPasswordReset(email))),
  });
  const emailError =
    form.submitCount > 0 && form.errors.email
      ? t(getEmailErrorKey(form.errors.email))
      : null;
  const requestError =
    result && result !== 'sent' ? t(`auth.failure.${result}`) : null;

  return {
    email: form.values.email,
    errorMessage: emailError ?? requestError,
    isSent: result === 'sent',
    isSubmitting: form.isSubmitting,
    setEmail: form.handleChange('email'),
    submitForm: form.submitForm,
  };
}
