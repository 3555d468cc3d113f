export * from './api';
export * from './ledger';
export * from './plans';
export * from './settings';
export * from './snapshot';
export * from './stock';
export * from './transactions';
export * from './values';
