import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useFirstResult } from '../ui/use-first-result';
import { defineQuery, queryApi } from './queries';
import { createAccountStore } from './store';
import { defineUnsharedQuery } from './unshared-query';

defineQuery('stalled', [], () => new Promise(() => undefined));

it.each([
  ['shared', 'before', defineQuery],
  ['unshared', 'after', defineUnsharedQuery],
])(
  'with an invalidation deferred, a new %s hook starts with the value %s the write',
  async (name, expectedValue, defineHook) => {
    let storedValue = 'before';
    const useValue = defineHook(name, ['tag'], async () => storedValue);
    const store = createAccountStore({}, {});
    const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
    const readInitialValue = async () => {
      const { result, unmount } = renderHook(() => useFirstResult(useValue()), { wrapper });
      await waitFor(() => expect(result.current).toBeDefined());
      unmount();
      return result.current;
    };
    expect(await readInitialValue()).toBe('before');

    await act(async () => void store.dispatch(queryApi.endpoints.stalled.initiate()));
    storedValue = 'after';
    store.dispatch(queryApi.util.invalidateTags(['tag']));
    expect(await readInitialValue()).toBe(expectedValue);
    store.dispatch(queryApi.util.resetApiState());
  },
);
