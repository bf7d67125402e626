import Joi from 'joi';

export const EMAIL_SCHEMA = Joi.object({
  email: Joi.string()
    .trim()
    .email({tlds: {allow: false}})
    .required(),
});

export const CREDENTIALS_SCHEMA = EMAIL_SCHEMA.keys({
  password: Joi.string().required(),
});

export function getEmailErrorKey(errorType: string) {
  return errorType === 'string.empty'
    ? 'auth.emailRequired'
    : 'auth.emailInvalid';
}
