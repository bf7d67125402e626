export * from '../functions/src';
