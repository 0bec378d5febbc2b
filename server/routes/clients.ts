import type { Route } from '../http/route';

export const clientRoutes: Route[] = [];
