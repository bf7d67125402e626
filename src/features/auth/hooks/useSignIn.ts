import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SignInFailureReason} from '../../../services/firebase/backend.types';
import {validateWithSchema} from '../../../shared/validateWithSchema';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectSignOutReason} from '../../../store/session/session.slice';
import {signIn} from '../../../store/session/session.thunks';
import {CREDENTIALS_SCHEMA, getEmailErrorKey} from '../credentialSchemas';

export function useSignIn() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const signOutReason = useAppSelector(selectSignOutReason);
  const [failureReason, setFailureReason] =
    useState<SignInFailureReason | null>(null);

  const form = useFormik({
    initialValues: {email: '', password: ''},
    validate: values => validateWithSchema(CREDENTIALS_SCHEMA, values),
    async onSubmit({email, password}) {
      setFailureReason(null);
      const result = await dispatch(signIn(email, password));
      if (result.status === 'failed') {
        setFailureReason(result.reason);
      }
    },
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  return {
    ...form.values,
    emailError: errors.email && t(getEmailErrorKey(errors.email)),
    passwordError: errors.password && t('auth.passwordRequired'),
    failureMessage: failureReason && t(`auth.failure.${failureReason}`),
    signOutMessage:
      signOutReason && form.submitCount === 0
        ? t(`auth.signedOut.${signOutReason}`)
        : null,
    isSubmitting: form.isSubmitting,
    setEmail: form.handleChange('email'),
    setPassword: form.handleChange('password'),
    submitForm: form.submitForm,
  };
}
