import { expect, it } from 'vitest';
import { APP_ROUTES } from '../../../../../test/support/app-routes';
import { getParentPath } from './navigation-routes';

it.each([
  ['/groups/1/expenses/2', '/groups/1'],
  ['/groups/1', '/groups'],
  ['/join', '/groups'],
  ['/settings/sync', '/settings'],
  ['/transfers/1', '/movements'],
  ['/movements/new', '/'],
  ['/budgets', '/'],
  ['/no/such/page', '/'],
])('the parent of %s is %s', (pathname, expectedPath) => {
  expect(getParentPath(pathname)).toBe(expectedPath);
});

it('gives every nested route a parent that exists, except the forms that Home opens', () => {
  const pathnames = APP_ROUTES.map(([route]) => route.split('?')[0]).filter((pathname) => pathname !== '/');
  const nestedPathnames = pathnames.filter((pathname) => pathname.lastIndexOf('/') > 0);
  expect(new Set(nestedPathnames.filter((pathname) => !pathnames.includes(getParentPath(pathname))))).toEqual(
    new Set(['/movements/new', '/transfers/new']),
  );
});
