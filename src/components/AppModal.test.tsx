import { act, render, screen } from '@testing-library/react-native';
import { Dialog } from './Dialog';

beforeEach(() => jest.useFakeTimers());

function Dialogs({ openTitles }) {
  return ['Palette', 'Warning'].map(title => (
    <Dialog
      key={title}
      title={title}
      isVisible={openTitles.includes(title)}
      onClose={jest.fn()}
    />
  ));
}

function getVisibleTitles() {
  return screen
    .queryAllByRole('heading')
    .map(heading => heading.props.children);
}

/** Runs an exit animation, and then the entrance animation that it allows. */
async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function openWarningOverPalette() {
  render(<Dialogs openTitles={['Palette']} />);
  await finishAnimations();
  screen.rerender(<Dialogs openTitles={['Palette', 'Warning']} />);
}

it('presents a second modal only after the first has hidden', async () => {
  await openWarningOverPalette();
  expect(getVisibleTitles()).toEqual(['Palette']);

  await finishAnimations();

  expect(getVisibleTitles()).toEqual(['Warning']);
});

it('restores the first modal when the second closes', async () => {
  await openWarningOverPalette();
  await finishAnimations();

  screen.rerender(<Dialogs openTitles={['Palette']} />);
  await finishAnimations();

  expect(getVisibleTitles()).toEqual(['Palette']);
});
