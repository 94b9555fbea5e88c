import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

test('shows 0 stars on a first launch', async () => {
  await renderApp();

  expect(screen.getByLabelText('Stars: 0')).toBeVisible();
});
