import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { setKeyboardHeight } from '../../../../../test/native/fake-keyboard';
import { createApiUser, renderApp } from '../../../../../test/native/render-app';

function listAncestorPaddings(element) {
  return element
    ? [StyleSheet.flatten(element.props.style)?.paddingBottom, ...listAncestorPaddings(element.parent)]
    : [];
}

it('logs a searched food and edits its weight', async () => {
  const user = await createApiUser();
  await user.buildFoodIndex();
  renderApp(user, '/meals');
  fireEvent.press(await screen.findByLabelText('Add food: Lunch'));
  fireEvent.changeText(await screen.findByLabelText('Search foods'), 'manzana');
  fireEvent.press(await screen.findByText('Apple'));
  fireEvent.press(await screen.findByText('Save · 94 kcal'));
  await waitFor(() => expect(screen.getByTestId('day-calories')).toHaveTextContent('94 kcal'));

  fireEvent.press(screen.getByText('Apple'));
  fireEvent.changeText(await screen.findByLabelText('Grams'), '100');
  fireEvent.press(await screen.findByText('Save · 52 kcal'));
  await waitFor(() => expect(screen.getByTestId('day-calories')).toHaveTextContent('52 kcal'));
});

it('keeps Save above a keyboard that the search left open', async () => {
  renderApp(await createApiUser(), '/meals/new');
  fireEvent.changeText(await screen.findByLabelText('Search foods'), 'guiso');
  setKeyboardHeight(300);
  fireEvent.press(screen.getByText('Enter manually'));
  expect(listAncestorPaddings(await screen.findByText('Save'))).toContain(300);
  setKeyboardHeight(0);
  expect(listAncestorPaddings(screen.getByText('Save'))).not.toContain(300);
});
