import type { RouteTable } from './route';

export const insightRoutes = {} as const satisfies RouteTable;
