export * from './accounts';
export * from './appointments';
export * from './memberships';
export * from './notifications';
export * from './processor';
export * from './request-keys';
export * from './salon-changes';
export * from './salons';
