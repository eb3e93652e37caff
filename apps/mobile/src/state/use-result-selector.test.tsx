import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { defineQuery, queryApi } from './queries';
import { createAccountStore } from './store';

it('renders once per result, and reports a pending rerun only to a hook that mounts during it', async () => {
  const resolveFunctions = [];
  const useValue = defineQuery('value', ['tag'], () => new Promise((resolve) => resolveFunctions.push(resolve)));
  const store = createAccountStore({}, {});
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const resolveRead = async (value) => {
    await waitFor(() => expect(resolveFunctions).toHaveLength(1));
    await act(async () => resolveFunctions.pop()(value));
  };
  const results = [];
  renderHook(() => results.push(useValue()), { wrapper });

  await resolveRead('first');
  await act(() => new Promise((resolve) => setTimeout(resolve, 5)));
  await act(async () => store.dispatch(queryApi.util.invalidateTags(['tag'])));
  expect(renderHook(() => useValue(), { wrapper }).result.current).toMatchObject({ data: 'first', isFetching: true });
  await resolveRead('second');

  expect(results.map(({ data, isFetching }) => [data, isFetching])).toEqual([
    [undefined, true],
    ['first', false],
    ['second', false],
  ]);
  await act(async () => store.dispatch(queryApi.util.resetApiState()));
});
