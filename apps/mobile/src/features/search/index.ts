export { useSearchShortcut } from './keyboard';
export { SearchLink } from './search-link';
export { SearchScreen } from './search-screen';
