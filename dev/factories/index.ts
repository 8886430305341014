export * from './rows';
export * from './scenarios';
export * from './view';
