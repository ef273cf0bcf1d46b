export * from './activeJob';
export * from './evidence';
export * from './notices';
