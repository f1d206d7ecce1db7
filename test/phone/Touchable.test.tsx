import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '../../src/components/common/Touchable';

jest.useFakeTimers();

let onSecondPress;
const pressControl = (testID) => fireEvent.press(screen.getByTestId(testID));

beforeEach(() => {
  jest.advanceTimersByTime(1000);
  onSecondPress = jest.fn();
  render(
    <>
      <Touchable testID="first" ignoresDoubleTap />
      <Touchable testID="second" ignoresDoubleTap onPress={onSecondPress} />
      <Touchable testID="unguarded" />
    </>,
  );
  pressControl('first');
});

test('ignoresDoubleTap drops an immediate press on another guarded control', () => {
  pressControl('second');
  expect(onSecondPress).not.toHaveBeenCalled();
});

test('ignoresDoubleTap accepts a press after the timeout', () => {
  jest.advanceTimersByTime(400);
  pressControl('second');
  expect(onSecondPress).toHaveBeenCalledTimes(1);
});

test('ignoresDoubleTap accepts a press that follows an unguarded press', () => {
  pressControl('unguarded');
  pressControl('second');
  expect(onSecondPress).toHaveBeenCalledTimes(1);
});
