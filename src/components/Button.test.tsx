import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';

it.each([
  [{}, 1],
  [{ isBusy: true }, 0],
  [{ isDisabled: true }, 0],
])('with %j, a press calls onPress %d times', async (props, callCount) => {
  const onPress = jest.fn();
  render(<Button label="Enrol" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Enrol' }));

  expect(onPress).toHaveBeenCalledTimes(callCount);
});
