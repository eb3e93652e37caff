import { calendarLinkRequestSchema, validateValue } from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import type { CalendarDependencies } from './calendar-client';
import { linkCalendar, unlinkCalendar } from './links';

/** Each link calls Google and exports every task again. */
const LINK_RATE_LIMIT = { max: 20, timeWindow: '10 minutes' };

export function registerCalendarRoutes(server: FastifyInstance, dependencies: CalendarDependencies): void {
  const linkOptions = { bodyLimit: 16 * 1024, config: { rateLimit: LINK_RATE_LIMIT } };
  server.post('/calendar/link', linkOptions, async (request, reply) => {
    await linkCalendar(dependencies, request.userId, validateValue(calendarLinkRequestSchema, request.body));
    return reply.code(204).send();
  });

  server.delete('/calendar/link', async (request, reply) => {
    await unlinkCalendar(dependencies, request.userId);
    return reply.code(204).send();
  });
}
