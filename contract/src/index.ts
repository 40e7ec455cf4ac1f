// Types and pure rules only, so that zod stays out of the phone bundle. The schemas are in `./schemas`.
export * from './actions';
export * from './errors';
export * from './events';
export * from './german-time';
export * from './history';
export * from './inputs';
export * from './next-appointment';
export * from './programme-standing';
export * from './vocabulary';
export type * from './schemas/appointments';
export type * from './schemas/facility-settings';
export type * from './schemas/replies';
export type * from './schemas/sync';
