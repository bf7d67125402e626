import Joi from 'joi';
import {defineCallable} from './common/defineCallable';

export const getServerTime = defineCallable<'getServerTime'>(
  Joi.valid(null),
  async () => ({serverTimeMs: Date.now()}),
);
