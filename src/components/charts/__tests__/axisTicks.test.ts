import { listAxisTicks } from '../axisTicks';

test.each([
  [
    [1000, 3000],
    [3000, 2000, 1000, 0],
  ],
  [
    [2200, 5618],
    [6000, 4000, 2000, 0],
  ],
  [
    [-120, 1140],
    [1500, 1000, 500, 0, -500],
  ],
  [[0.04], [1, 0]],
  [[0], [0]],
])('the amounts %j get the ticks %j', (amounts, expected) => {
  const ticks = listAxisTicks(amounts.map((amount) => amount * 100));
  expect(ticks.map((cents) => cents / 100)).toEqual(expected);
});
