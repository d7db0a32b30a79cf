import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Where a feature adds its routes, which are served under /api. */
export type Router = Parameters<FastifyPluginCallbackZod>[0];

export const emptyReply = z.object({});
