import Joi from 'joi';
import {SEVERITIES} from '../../domain/damageReport';
import {MAX_NOTE_LENGTH, MAX_REPORT_PHOTO_COUNT} from '../../domain/limits';

const NOTE_SCHEMA = Joi.string().trim().max(MAX_NOTE_LENGTH);

export const TECHNICIAN_REPORT_SCHEMA = Joi.object({
  photos: Joi.array().min(1).max(MAX_REPORT_PHOTO_COUNT),
  area: Joi.string(),
  severity: Joi.valid(...SEVERITIES, null),
  notes: NOTE_SCHEMA.allow(''),
});

export const SUPERVISOR_REPORT_SCHEMA = TECHNICIAN_REPORT_SCHEMA.keys({
  severity: Joi.valid(...SEVERITIES),
});

export const REJECTION_SCHEMA = Joi.object({reason: NOTE_SCHEMA});
