import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '../i18n';
import { ErrorBoundary } from './ErrorBoundary';

it('remounts children that failed to render when Retry is pressed', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
