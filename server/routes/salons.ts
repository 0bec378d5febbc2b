import type { Route } from '../http/route';

export const salonRoutes: Route[] = [];
