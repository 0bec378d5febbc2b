export { clients } from './clients';
export { mentions } from './mentions';
export { merging } from './merging';
export { tables } from './tables';
