export * from './libraries';
export * from './tokens';
