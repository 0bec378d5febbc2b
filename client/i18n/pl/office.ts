export { clients } from './clients';
export { mentions } from './mentions';
export { merging } from './merging';
export { salon } from './salon';
export { tables } from './tables';
