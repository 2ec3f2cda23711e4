import { layOutPicture } from './pictureLayout';

const OPTIONS = { size: { width: 150, height: 170 }, isOrderReversed: false, headerVariant: null };

test.each([
  [19, 91],
  [247, 274],
  [47_023, 74_023],
])('%i and %i side by side have the same scale', (first, second) => {
  const { scale } = layOutPicture(first, { ...OPTIONS, comparedValue: second });

  expect(layOutPicture(second, { ...OPTIONS, comparedValue: first }).scale).toEqual(scale);
});

test('a place value without pieces has no column', () => {
  expect(layOutPicture(305, OPTIONS).columns).toMatchObject([{ placeValue: 2 }, { placeValue: 0 }]);
});

test('the reversed order puts the units on the left', () => {
  const [cubes, rods] = layOutPicture(47, { ...OPTIONS, isOrderReversed: true }).columns;

  expect(cubes?.placeValue).toBe(0);
  expect(cubes?.rect.x).toBeLessThan(rods?.rect.x ?? 0);
});
