import { randomUUID } from 'node:crypto';

/** The body with which the Calendar API reports an error. */
export function buildApiError(statusCode, reason) {
  return { error: { code: statusCode, message: reason, errors: [{ domain: 'global', reason, message: reason }] } };
}

function sendApiError(reply, statusCode, reason) {
  return reply.code(statusCode).send(buildApiError(statusCode, reason));
}

function hasValidTimes({ start, end }) {
  return start.date ? end.date > start.date : Date.parse(end.dateTime) > Date.parse(start.dateTime);
}

/** The Calendar API v3 routes that the server calls. `calendars` maps each calendar id to its events by id. */
export async function registerCalendarApi(api, { calendars, accessTokens }) {
  api.addHook('preHandler', async (request, reply) => {
    const accessToken = request.headers.authorization?.replace('Bearer ', '');
    if (!accessTokens.has(accessToken)) return sendApiError(reply, 401, 'authError');
    if (request.body?.start && !hasValidTimes(request.body)) return sendApiError(reply, 400, 'timeRangeEmpty');
  });

  api.post('/calendars', ({ body }) => {
    const id = `${randomUUID()}@group.calendar.google.com`;
    calendars.set(id, new Map());
    return { ...body, id };
  });

  api.post('/calendars/:calendarId/events', ({ params, body }, reply) => {
    const events = calendars.get(params.calendarId);
    if (!events) return sendApiError(reply, 404, 'notFound');
    if (!/^[a-v0-9]{5,1024}$/.test(body.id)) return sendApiError(reply, 400, 'invalid');
    if (events.has(body.id)) return sendApiError(reply, 409, 'duplicate');
    return events.set(body.id, { status: 'confirmed', ...body }).get(body.id);
  });

  api.put('/calendars/:calendarId/events/:id', ({ params: { calendarId, id }, body }, reply) => {
    const events = calendars.get(calendarId);
    if (!events?.has(id)) return sendApiError(reply, 404, 'notFound');
    return events.set(id, { status: events.get(id).status, ...body, id }).get(id);
  });

  api.delete('/calendars/:calendarId/events/:id', ({ params }, reply) => {
    const event = calendars.get(params.calendarId)?.get(params.id);
    if (!event) return sendApiError(reply, 404, 'notFound');
    if (event.status === 'cancelled') return sendApiError(reply, 410, 'deleted');
    event.status = 'cancelled';
    return reply.code(204).send();
  });
}
