import Joi from 'joi';
import {defineCallable} from './shared/defineCallable';

export const getServerTime = defineCallable<'getServerTime'>(
  Joi.valid(null),
  async () => ({serverTimeMs: Date.now()}),
);
