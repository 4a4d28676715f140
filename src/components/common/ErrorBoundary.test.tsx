import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

function renderFailingChild() {
  const failure = { isActive: true };
  function Child() {
    if (failure.isActive) throw new Error('Render failed.');
    return <Text>Projects</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return failure;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

test('a render error shows the fallback screen', () => {
  renderFailingChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('retrying renders the children again', () => {
  const failure = renderFailingChild();
  failure.isActive = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
