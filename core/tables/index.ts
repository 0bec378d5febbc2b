// Exported apart from the rest of core: only the server reads and writes tables.
export * from './booking-line';
export {
  readClientLine,
  type ClientLine,
  type Line,
  type Person,
} from './client-line';
export { writeRows, type Row } from './csv';
export { orderShownBy, readDate, type DateOrder } from './dates';
export { headingOf } from './headings';
export * from './line-problems';
export * from './table';
export { statusWords, yesOrNo } from './words';
