export * from './api/changes';
export * from './api/endpoint';
export * from './api/endpoints';
export * from './api/errors';
export * as field from './api/fields';
export {
  APPOINTMENT_STATUSES,
  INVITATION_STATES,
  MEMBERSHIP_STATUSES,
  NOTIFICATION_KINDS,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  PAYOUT_STATUSES,
  STAFF_ROLES,
  USER_ROLES,
  VISIT_STATES,
} from './api/records';
export type * from './api/records';
export * as records from './api/records';
export * from './api/terms';
export { APPOINTMENT_ACTIONS } from './api/views';
export type * from './api/views';
export * as views from './api/views';
export * from './input/address';
export * from './input/money';
export * from './messages';
export * from './rules/appointment';
export * from './rules/contents';
export * from './rules/day-totals';
export * from './rules/delay';
export * from './rules/erased-names';
export * from './rules/free-time';
export * from './rules/hours';
export * from './rules/limits';
export * from './rules/membership';
export * from './rules/merging';
export * from './rules/overtime';
export * from './rules/permissions';
export * from './rules/proposals';
export * from './rules/running-membership';
export * from './rules/schedule';
export * from './rules/service-looks';
export * from './rules/slot-check';
export * from './rules/slot-search';
export * from './rules/undo';
export * from './time/dates';
export * from './time/format';
export * from './time/ranges';
export * from './time/zone';
