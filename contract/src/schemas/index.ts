export * from './appointments';
export * from './facility';
export * from './facility-settings';
export * from './fields';
export * from './records';
export * from './replies';
export * from './requests';
export * from './sync';
