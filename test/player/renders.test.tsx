import { recordRenders } from './renderRecorder';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton, runTimers } from '../appSteps';
import { chooseOption, startExam } from './playerSteps';

beforeEach(() => {
  jest.useFakeTimers();
  // A wide window keeps the whole palette mounted.
  Dimensions.set({
    window: { width: 1280, height: 800, scale: 1, fontScale: 1 },
  });
});

async function countRendersOfChoice(questionCount) {
  await startExam({
    exam: { paper: { sections: [{ questions: questionCount }] } },
  });
  await runTimers(2000);
  const paths = await recordRenders(() => chooseOption('B'));
  screen.unmount();
  return {
    componentCount: paths.length,
    paletteCellCount: paths.filter(path => path.at(-1) === 'PaletteCell')
      .length,
  };
}

it('re-renders only the timer on a tick', async () => {
  await startExam();
  await runTimers(2000);

  const paths = await recordRenders(() => runTimers(1000));

  expect(paths.filter(path => path.at(-1) === 'Timer')).toHaveLength(1);
  expect(paths.filter(path => !path.includes('Timer'))).toEqual([]);
});

it('renders as many components for a choice with 200 questions as with 10', async () => {
  const shortPaperCounts = await countRendersOfChoice(10);

  const longPaperCounts = await countRendersOfChoice(200);

  expect(longPaperCounts).toEqual({
    componentCount: shortPaperCounts.componentCount,
    paletteCellCount: 1,
  });
});

it('opens the palette without rendering a cell or the question again', async () => {
  Dimensions.set({
    window: { width: 390, height: 844, scale: 1, fontScale: 1 },
  });
  await startExam();
  await runTimers(2000);

  const paths = await recordRenders(() => pressButton('All questions'));

  expect(paths.filter(path => path.at(-1) === 'PaletteCell')).toEqual([]);
  expect(paths.filter(path => path.includes('CurrentQuestion'))).toEqual([]);
});

it('opens the next question without rendering it again', async () => {
  await startExam({ exam: { paper: { sections: [{ questions: 2 }] } } });
  await runTimers(2000);

  const paths = await recordRenders(() => pressButton('Next'));

  expect(screen.getByText('What is 2 + 10?')).toBeOnTheScreen();
  expect(paths.filter(path => path.includes('QuestionView'))).toEqual([]);
});
