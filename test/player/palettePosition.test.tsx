import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { startMock } from './playerSteps';

beforeEach(() => jest.useFakeTimers());

it.each([
  { width: 390, height: 844, fontScale: 1, cellCount: 0 },
  { width: 844, height: 390, fontScale: 1, cellCount: 0 },
  { width: 768, height: 1024, fontScale: 2, cellCount: 0 },
  { width: 768, height: 1024, fontScale: 1, cellCount: 10 },
  { width: 1280, height: 800, fontScale: 1, cellCount: 10 },
])(
  'shows $cellCount palette cells with the question at $width by $height and font scale $fontScale',
  async ({ cellCount, ...window }) => {
    Dimensions.set({ window: { ...window, scale: 1 } });

    await startMock();

    expect(
      screen.queryAllByRole('button', { name: /^Question \d+,/ }),
    ).toHaveLength(cellCount);
  },
);
