export * from './account';
export * from './appointments';
export * from './changes';
