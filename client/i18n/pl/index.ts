export { account } from './account';
export { auth } from './auth';
export { calendar } from './calendar';
export { clients } from './clients';
export { common } from './common';
export { customer } from './customer';
export { memberships } from './memberships';
export { salon } from './salon';
