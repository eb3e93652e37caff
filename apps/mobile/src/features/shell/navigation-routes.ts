interface RouteState {
  index?: number;
  routes: readonly { name: string; params?: object; state?: RouteState }[];
}

const PARENT_SECTIONS = [
  'budgets',
  'categories',
  'data',
  'debts',
  'groups',
  'meals',
  'notes',
  'recurring',
  'settings',
  'tasks',
  'walks',
];

export function isFormRoute({ name }: { name: string }): boolean {
  return name.startsWith('(forms)/');
}

/** Returns the first segment of the path of the top screen that is not a form, such as `/groups`. */
export function getSectionPath({ routes, index = routes.length - 1 }: RouteState): string {
  const route = routes.slice(0, index + 1).findLast((candidate) => !isFormRoute(candidate));
  if (route?.state) return getSectionPath(route.state);
  // A navigator has no state until it first navigates; `params.screen` names the screen that it started on.
  const name = route?.name === '(tabs)' ? (route.params as { screen?: string } | undefined)?.screen : route?.name;
  return !name || name === 'index' ? '/' : `/${name.split('/')[0]}`;
}

/** Returns the path of the screen that lists or contains the one at `pathname`. */
export function getParentPath(pathname: string): string {
  const [section = '', id, subpage] = pathname.split('/').slice(1);
  if (section === 'join') return '/groups';
  if (!id) return '/';
  if (section === 'groups' && subpage) return `/groups/${id}`;
  if (section === 'movements' || section === 'transfers') return id === 'new' ? '/' : '/movements';
  return PARENT_SECTIONS.includes(section) ? `/${section}` : '/';
}
