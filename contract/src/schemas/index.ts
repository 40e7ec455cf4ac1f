export * from './facility';
export * from './fields';
export * from './records';
export * from './replies';
export * from './requests';
