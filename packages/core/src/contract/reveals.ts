import { z } from 'zod';

import type { RouteTable } from './route';

export const memorySchema = z.object({ id: z.string(), title: z.string() });

export type Memory = z.infer<typeof memorySchema>;

export const revealRoutes = {} as const satisfies RouteTable;
