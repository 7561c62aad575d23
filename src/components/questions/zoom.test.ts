import { INITIAL_VIEWPORT, transformViewport } from './zoom';

const size = { width: 200, height: 100 };

it.each([
  [0.5, 1],
  [2, 2],
  [8, 5],
])('turns a zoom by %d into a scale of %d', (scale, expectedScale) => {
  const change = { scale, x: 0, y: 0 };

  expect(transformViewport(INITIAL_VIEWPORT, change, size).scale).toBe(
    expectedScale,
  );
});

it('stops a drag at the edges of the zoomed content', () => {
  const viewport = { scale: 2, x: 0, y: 0 };

  expect(
    transformViewport(viewport, { scale: 1, x: 500, y: -500 }, size),
  ).toEqual({ scale: 2, x: 100, y: -50 });
});
