export * from './fleet';
export * from './jobForm';
export * from './place';
export * from './posted';
export * from './transfer';
