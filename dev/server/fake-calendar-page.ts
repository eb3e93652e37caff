import type { CalendarEvent } from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import type { FakeCalendarClient } from '../../test/support/fake-calendar-client';

/** Under `/auth/`, because a browser navigation to any other path gets the web app. */
export const FAKE_CALENDAR_PATH = '/auth/fake-calendar';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `description` is HTML already. */
function renderEvent({ summary, description, start }: CalendarEvent): string {
  const startText =
    'date' in start ? start.date : new Date(start.dateTime).toLocaleString('sv', { timeZone: start.timeZone });
  return `<li><time>${startText.slice(0, 16)}</time> <b>${escapeHtml(summary)}</b> ${description}</li>`;
}

function renderAccount(client: FakeCalendarClient, googleSub: string): string {
  const revocationPath = `${FAKE_CALENDAR_PATH}?googleSub=${encodeURIComponent(googleSub)}`;
  const access = client.revokedSubs.has(googleSub)
    ? '<p>Access is revoked.</p>'
    : `<form method="post" enctype="text/plain" action="${escapeHtml(revocationPath)}"><button>Revoke access</button></form>`;
  return `<section aria-label="${escapeHtml(googleSub)}"><h2>${escapeHtml(googleSub)}</h2>
    <ul>${client.listEvents(googleSub).map(renderEvent).sort().join('')}</ul>${access}</section>`;
}

/** Shows the events of the fake calendar, and revokes a user's access as their Google account page would. */
export function registerFakeCalendarPage(server: FastifyInstance, client: FakeCalendarClient): void {
  server.get(FAKE_CALENDAR_PATH, (_request, reply) => {
    const accounts = [...new Set(client.calls.map(({ googleSub }) => googleSub))];
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(`<!doctype html>
      <html lang="en"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
      <title>Fake Google Calendar</title><link rel="icon" href="data:,">
      <main style="font: 16px/1.6 system-ui; max-width: 40em; margin: auto"><h1>Fake Google Calendar</h1>
      <p>Connect in Settings, save a task with its sync switch on, then reload this page. After revoking access, edit a
      synced task to get the banner. The events last until the dev server stops.</p>
      ${accounts.map((googleSub) => renderAccount(client, googleSub)).join('')}</main></html>`);
  });

  server.post<{ Querystring: { googleSub: string } }>(FAKE_CALENDAR_PATH, (request, reply) => {
    client.revokedSubs.add(request.query.googleSub);
    return reply.redirect(FAKE_CALENDAR_PATH, 303);
  });
}
