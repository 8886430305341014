export * from './rows';
export * from './view';
