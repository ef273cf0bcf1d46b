export * from './account';
export * from './activeJob';
export * from './auth';
export * from './common';
export * from './errors';
export * from './job';
export * from './notifications';
export * from './poster';
