import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Dimensions, Platform, ScrollView, TextInput } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { setAppState } from './fakes/system';
import { feedback } from '../../device/feedback';
import { GradientSlider } from '../../src/components/colors/GradientSlider';
import { Button } from '../../src/components/common/Button';
import { Coverable } from '../../src/components/common/Coverable';
import { FieldSequence } from '../../src/components/common/FieldSequence';
import { Overlay } from '../../src/components/common/Overlay';
import { OverlayHost, usePresent } from '../../src/components/common/OverlayHost';
import { PressGuard } from '../../src/components/common/PressGuard';
import { Sheet } from '../../src/components/common/Sheet';
import { TextField } from '../../src/components/common/TextField';
import { Touchable } from '../../src/components/common/Touchable';
import { FeedbackContext } from '../../src/components/common/useFeedback';
import { ACCENTS, buildTheme } from '../../src/constants/themes';
import { ServicesContext } from '../../src/hooks/useServices';
import { useUnlockPrompt } from '../../src/hooks/useUnlockPrompt';

jest.useFakeTimers();

const theme = buildTheme(ACCENTS[0], 'light');
const services = { clock: { now: () => new Date() } };
const advanceTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function wrapper({ children }) {
  return (
    <ServicesContext value={services}>
      <FeedbackContext value={feedback}>
        <ThemeProvider theme={theme}>{children}</ThemeProvider>
      </FeedbackContext>
    </ServicesContext>
  );
}

test.each([
  [300, 1],
  [350, 0],
])('after %i ms, %i press guard remains', async (elapsedMs, expectedCount) => {
  render(<PressGuard />);
  await advanceTime(elapsedMs);
  expect(screen.queryAllByTestId('press-guard')).toHaveLength(expectedCount);
});

test("an overlay's content mounts under a press guard of its own", async () => {
  render(
    <Overlay>
      <Touchable />
    </Overlay>,
    { wrapper },
  );
  await advanceTime(50);
  expect(screen.getByTestId('press-guard')).toBeOnTheScreen();
});

describe('an overlay that has just been closed', () => {
  const queryAnswer = () => screen.queryByTestId('answer', { includeHiddenElements: true });
  let onAnswer;

  function OpenButton() {
    const present = usePresent();
    const renderAnswer = (close) => <Touchable testID="answer" onPress={() => close(onAnswer())} />;
    return <Touchable testID="open" onPress={() => void present(renderAnswer)} />;
  }

  beforeEach(async () => {
    onAnswer = jest.fn();
    render(
      <OverlayHost>
        <OpenButton />
      </OverlayHost>,
      { wrapper },
    );
    fireEvent.press(screen.getByTestId('open'));
    await advanceTime(50);
    fireEvent.press(queryAnswer());
  });

  test('stays mounted during its exit animation', async () => {
    await advanceTime(200);
    expect(queryAnswer()).not.toBeNull();
  });

  test('is unmounted after it', async () => {
    await advanceTime(300);
    expect(queryAnswer()).toBeNull();
  });

  test('ignores a second press', () => {
    fireEvent.press(queryAnswer());
    expect(onAnswer).toHaveBeenCalledTimes(1);
  });

  test('no longer hides the screen from a screen reader', () => {
    expect(screen.getByTestId('open')).toBeOnTheScreen();
  });
});

test('a press that arrives after its control was covered is ignored', () => {
  const onPress = jest.fn();
  render(
    <Coverable isCovered>
      <Touchable onPress={onPress} />
    </Coverable>,
    { wrapper },
  );
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test.each([
    [undefined, 0],
    [{ borderWidth: 2 }, 2],
    [{ borderWidth: 2, borderTopWidth: 1 }, 1],
  ])('a control with the style %j has an explicit top border of %i', (style, borderTopWidth) => {
    render(<Touchable style={style} />, { wrapper });
    expect(screen.getByRole('button')).toHaveStyle({ borderTopWidth });
  });
}

test('an enabled button says so explicitly', () => {
  render(<Button label="Add" disabled={false} />, { wrapper });
  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
});

test.each([
  ['increment', 50, 55],
  ['increment', 98, 100],
  ['decrement', 2, 0],
])("a screen reader's %s moves a slider from %i to %i", (actionName, value, expected) => {
  const onChange = jest.fn();
  const props = { label: 'Lightness', value, max: 100, getColor: () => '#808080', onChange };
  render(<GradientSlider {...props} />, { wrapper });
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a selection plays a haptic', () => {
  render(<Touchable role="radio" />, { wrapper });
  fireEvent.press(screen.getByRole('radio'));
  expect(Platform.OS === 'ios' ? selectionAsync : performAndroidHapticsAsync).toHaveBeenCalled();
});

test('a covered sheet ignores a request to close', () => {
  const onClose = jest.fn();
  render(
    <Coverable isCovered>
      <Sheet title="Question" onClose={onClose} />
    </Coverable>,
    { wrapper },
  );
  fireEvent(screen.getByLabelText('Question'), 'accessibilityEscape');
  expect(onClose).not.toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0],
])('with isCovered %s, a field takes the focus %i times', async (isCovered, expectedCount) => {
  const { focus } = TextInput.prototype;
  focus.mockClear();
  render(
    <Coverable isCovered={isCovered}>
      <TextField label="Name" autoFocus />
    </Coverable>,
    { wrapper },
  );
  await advanceTime(300);
  expect(focus).toHaveBeenCalledTimes(expectedCount);
});

test('every field but the last has a Next key', () => {
  render(
    <FieldSequence>
      <TextField label="Field 1" />
      <TextField label="Field 2" inputMode="decimal" />
    </FieldSequence>,
    { wrapper },
  );
  const hints = screen.getAllByLabelText(/Field/).map(({ props }) => props.enterKeyHint);
  expect(hints).toEqual(['next', 'done']);
});

test("a number pad's button has a label that suits both Next and Done", () => {
  render(<TextField label="Amount" inputMode="decimal" />, { wrapper });
  expect(screen.getByLabelText('Amount')).toHaveProp('inputAccessoryViewButtonLabel', 'OK');
});

test("a sheet's answers scroll at the largest text size", () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3.57 } });
  render(<Sheet title="Question" footer={<Touchable testID="answer" />} />, { wrapper });
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByTestId('answer')).not.toBeNull();
});

describe('after a cancelled unlock prompt', () => {
  async function countPrompts(backgroundMs) {
    const prompt = jest.fn(async () => undefined);
    renderHook(() => useUnlockPrompt(prompt), { wrapper });
    setAppState('background');
    await advanceTime(backgroundMs);
    setAppState('active');
    return prompt.mock.calls.length;
  }

  test('returning to the app prompts again', async () => {
    expect(await countPrompts(5000)).toBe(2);
  });

  test('the resume that the prompt itself causes does not', async () => {
    expect(await countPrompts(100)).toBe(1);
  });
});
