import { randomUUID } from 'node:crypto';
import type { CalendarEvent, CalendarLinkRequest } from '@libreta/domain';
import { CalendarError, type CalendarClient, type CalendarSession } from '@libreta/server/calendar/calendar-client';

interface FakeCalendar {
  googleSub: string;
  name: string;
  /** A deleted event keeps its id, with the value null. */
  events: Map<string, CalendarEvent | null>;
}

/** A calendar in memory that records its calls. It accepts any authorization code. */
export class FakeCalendarClient implements CalendarClient {
  readonly calls: { method: string; googleSub: string; eventId?: string }[] = [];
  readonly calendars = new Map<string, FakeCalendar>();
  readonly revokedSubs = new Set<string>();

  /** The token names its user, so a link outlives a restart of the dev server. */
  async exchangeCode(_request: CalendarLinkRequest, googleSub: string): Promise<string> {
    this.calls.push({ method: 'exchangeCode', googleSub });
    this.revokedSubs.delete(googleSub);
    return JSON.stringify(googleSub);
  }

  async revokeGrant(refreshToken: string): Promise<void> {
    const googleSub = JSON.parse(refreshToken) as string;
    this.calls.push({ method: 'revokeGrant', googleSub });
    this.revokedSubs.add(googleSub);
  }

  openSession(refreshToken: string): CalendarSession {
    const googleSub = JSON.parse(refreshToken) as string;
    const { calendars } = this;
    const recordCall = (method: string, eventId?: string): void => {
      this.calls.push({ method, googleSub, eventId });
      if (this.revokedSubs.has(googleSub)) throw new CalendarError('calendar_revoked');
    };
    return {
      async createCalendar(name) {
        recordCall('createCalendar');
        const calendarId = randomUUID();
        calendars.set(calendarId, { googleSub, name, events: new Map() });
        return calendarId;
      },
      async insertEvent(calendarId, eventId, event) {
        recordCall('insertEvent', eventId);
        const events = calendars.get(calendarId)?.events;
        if (!events) throw new CalendarError('calendar_missing');
        if (events.has(eventId)) return false;
        events.set(eventId, event);
        return true;
      },
      async updateEvent(calendarId, eventId, event) {
        recordCall('updateEvent', eventId);
        const events = calendars.get(calendarId)?.events;
        if (!events?.has(eventId)) return false;
        events.set(eventId, event);
        return true;
      },
      async deleteEvent(calendarId, eventId) {
        recordCall('deleteEvent', eventId);
        const events = calendars.get(calendarId)?.events;
        if (events?.has(eventId)) events.set(eventId, null);
      },
    };
  }

  /** Returns the live events in every calendar of `googleSub`. */
  listEvents(googleSub: string): (CalendarEvent & { id: string })[] {
    return [...this.calendars.values()]
      .filter((calendar) => calendar.googleSub === googleSub)
      .flatMap(({ events }) => [...events].flatMap(([id, event]) => (event ? [{ ...event, id }] : [])));
  }
}
