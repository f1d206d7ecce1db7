import { readdirSync, readFileSync } from 'node:fs';

import { fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform, TextInput } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';

import * as app from './driver';
import { asyncStorage } from './fakes/asyncStorage';
import { disk } from './fakes/fileSystem';
import { delayResponse, system } from './fakes/system';
import * as legend from '../../src/budget/legend';
import { cost, household, income } from '../builders';

const SALARY_AND_RENT = household([income('Salary', 3000), cost('Rent', 1000)]);

/** A German household in francs, with Pro and the app lock. */
async function launchWithVersion1Data() {
  jest.setSystemTime(new Date('2027-04-07T18:00'));
  const rows = JSON.parse(readFileSync('test/fixtures/v1/stored.json', 'utf8'));
  for (const [key, value] of Object.entries(rows)) await asyncStorage.setItem(key, value);
  await app.launch();
}

test('every screen renders', async () => {
  const renderedFileNames = new Set();
  const recordScreens = () =>
    screen.UNSAFE_root.findAll(({ type }) => renderedFileNames.add(`${type.name}.tsx`));

  /** Opens a screen by `testID`, then each of `children` from there, and goes back. */
  async function visitScreen([testID, ...children]) {
    await app.tap(testID);
    recordScreens();
    for (const child of children) await visitScreen(child);
    await app.tap('back');
  }

  async function visitTab(name, ...screens) {
    await app.tap(`tab-${name}`);
    for (const path of screens) await visitScreen(path);
  }

  await app.launch();
  system.responses.documentPicker = Buffer.from('Müllabfuhr;12,50', 'latin1');
  await visitScreen(['onboarding-import']);

  await app.killProcess();
  asyncStorage.rows.clear();
  disk.files.set('documents/has-data', new Uint8Array());
  await app.launch();
  recordScreens();

  await app.killProcess();
  system.responses.authenticationPrompt = 'user_cancel';
  await launchWithVersion1Data();
  recordScreens();
  system.responses.authenticationPrompt = 'success';
  await app.tap('lock-unlock');

  await app.tap('entry-row', 'Hay');
  recordScreens();
  await app.tap('back');
  await visitTab('home', ['before-payday'], ['set-aside'], ['settlement-row']);
  await visitScreen(['legend-row', ['entry-row']]);
  await app.tapEach('month-next', 'month-next');
  await visitScreen(['deleted-entries']);
  await visitTab(
    'items',
    ['item-row', ['item-history'], ['item-contract'], ['item-lifecycle']],
    ['items-setup'],
  );
  await visitTab('analytics', ['all-months']);
  await visitTab(
    'more',
    ['more-categories', ['category-row'], ['category-items']],
    ['more-fairsplit', ['shared-items']],
    ['more-scenarios', ['scenario-row', ['scenario-compare'], ['add-scenario-item']]],
    ['more-licences', ['licence-row']],
    ['more-people'],
    ['more-data'],
    ['more-themes'],
    ['more-currency'],
  );

  const fileNames = readdirSync('src/screens', { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
  expect(fileNames.filter((name) => !renderedFileNames.has(name))).toEqual([]);
});

test('data of format version 1 opens with the same total', async () => {
  await launchWithVersion1Data();
  expect(app.get('available-amount')).toHaveTextContent('2.720,00 CHF');
});

test('after a render error, recovery retries with the data intact', async () => {
  console.error.mockImplementation(() => undefined);
  const buildLegend = jest.spyOn(legend, 'buildLegend').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await app.launchWith(SALARY_AND_RENT);
  buildLegend.mockRestore();
  console.error.mockClear();
  await app.tap('recovery-retry');
  expect(app.get('available-amount')).toHaveTextContent('€2,000.00');
});

test.each([
  ['Windows-1252', Buffer.from('Müllabfuhr;12,50 \x80', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFMüllabfuhr;12,50 €', 'utf16le')],
])("a list in %s is read although the phone's TextDecoder lacks it", async (_, bytes) => {
  await app.launch();
  system.responses.documentPicker = bytes;
  await app.tap('onboarding-import');
  expect(app.get('spreadsheet-row')).toHaveTextContent(/Müllabfuhr.*€12\.50/);
});

describe('the save sheet for a rent rise', () => {
  const MONTH_LABELS = ['February 2027', 'March 2027'];

  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-03-07T18:00'));
    await app.launchWith(SALARY_AND_RENT);
    await app.openItem('Rent');
    await app.typeText('item-amount', '1100');
    await app.tap('item-save');
  });

  test("starts with this month's payment by default", async () => {
    await app.tap('sheet-submit');
    const totals = await app.listExpenseTotals(MONTH_LABELS);
    expect(totals).toEqual(['€1,000.00', '€1,100.00']);
  });

  test('changes the past months for a correction', async () => {
    await app.tapEach('scope-correction', 'sheet-submit');
    const totals = await app.listExpenseTotals(MONTH_LABELS);
    expect(totals).toEqual(['€1,100.00', '€1,100.00']);
  });

  test('returns to the form with its input when it is closed', async () => {
    await app.pressButton('Close');
    expect(app.get('item-amount')).toHaveDisplayValue('1100');
  });
});

describe('leaving a form with unsaved input', () => {
  beforeEach(async () => {
    await app.launchWith(SALARY_AND_RENT);
    await app.openItem('Rent');
    await app.typeText('item-amount', '1100');
    await app.tap('back');
  });

  test('"Discard" leaves the item unchanged', async () => {
    await app.pressButton('Discard');
    expect(await app.listExpenseTotals(['February 2027'])).toEqual(['€1,000.00']);
  });

  test('"Keep editing" keeps the input', async () => {
    await app.pressButton('Keep editing');
    expect(app.get('item-amount')).toHaveDisplayValue('1100');
  });
});

if (Platform.OS === 'ios') {
  describe('swiping back from the editor', () => {
    async function swipeBack() {
      const handler = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);
      for (const state of [State.ACTIVE, State.END]) {
        const nativeEvent = { state, translationX: 700, velocityX: 1000 };
        await app.emitEvent(() => handler.props.onHandlerStateChange({ nativeEvent }));
      }
    }

    beforeEach(async () => {
      await app.launchWith(SALARY_AND_RENT);
      await app.openItem('Rent');
    });

    test('leaves an unchanged form', async () => {
      await swipeBack();
      expect(app.queryAll('item-amount')).toHaveLength(0);
    });

    test('asks before it discards input', async () => {
      await app.typeText('item-amount', '1100');
      await swipeBack();
      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('does not raise the keyboard under that question', async () => {
      await app.typeText('item-amount', '1100');
      const input = { blur: jest.fn(), focus: jest.fn() };
      const spy = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
      await swipeBack();
      spy.mockRestore();
      expect(input.focus).not.toHaveBeenCalled();
    });
  });
}

test('leaving a form dismisses the keyboard', async () => {
  await app.launchWith(SALARY_AND_RENT);
  await app.tap('add-item');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await app.saveNewItem('Gym', '29');
  expect(dismiss).toHaveBeenCalled();
});

describe('Undo', () => {
  beforeEach(() => app.launchWith(SALARY_AND_RENT));

  test('restores a deleted entry', async () => {
    await app.tap('entry-row', 'Rent');
    await app.tap('entry-delete');
    expect(app.get('available-amount')).toHaveTextContent('€3,000.00');
    await app.pressButton('Undo');
    expect(app.get('available-amount')).toHaveTextContent('€2,000.00');
  });

  test('is stored', async () => {
    await app.addCost('Gym', '30');
    await app.pressButton('Undo');
    await app.killAndRelaunch();
    expect(app.get('available-amount')).toHaveTextContent('€2,000.00');
  });
});

describe('a kill and relaunch', () => {
  test('keeps the income of the first launch', async () => {
    await app.launch();
    await app.typeText('onboarding-amount', '3000');
    await app.tap('onboarding-start');
    await app.killAndRelaunch();
    expect(app.get('available-amount')).toHaveTextContent('€3,000.00');
  });

  test('keeps a saved item', async () => {
    await app.launchWith(SALARY_AND_RENT);
    await app.addCost('Gym', '30');
    await app.killAndRelaunch();
    expect(app.get('available-amount')).toHaveTextContent('€1,970.00');
  });
});

describe('resuming past midnight', () => {
  test("counts yesterday's bill as paid", async () => {
    await app.launchWith(household([cost('Gym', 30, { startDate: '2027-01-07' })]));
    expect(app.get('before-payday')).toHaveTextContent(/€30\.00/);
    await app.resumeAt('2027-01-08T00:01');
    expect(app.get('before-payday')).toHaveTextContent(/€0\.00/);
  });

  test('shows the new month', async () => {
    jest.setSystemTime(new Date('2027-01-31T23:50'));
    await app.launchWith(SALARY_AND_RENT);
    await app.resumeAt('2027-02-01T00:01');
    expect(app.get('month-title')).toHaveTextContent('February 2027');
  });

  test('shows the new month in a tab that was paused', async () => {
    jest.setSystemTime(new Date('2027-01-31T23:50'));
    await app.launchWith(SALARY_AND_RENT);
    await app.tap('tab-more');
    await app.resumeAt('2027-02-01T00:01');
    await app.tap('tab-home');
    expect(app.get('month-title')).toHaveTextContent('February 2027');
  });
});

describe('a paused tab', () => {
  const findHiddenGymRow = () =>
    screen
      .queryAllByTestId('entry-row', { includeHiddenElements: true })
      .find((row) => within(row).queryByText('Gym', { includeHiddenElements: true }));

  beforeEach(async () => {
    await app.launchWith(SALARY_AND_RENT);
    await app.tap('tab-items');
    await app.addCost('Gym', '30');
  });

  test('does not render a new item', () => {
    expect(findHiddenGymRow()).toBeUndefined();
  });

  test('renders it as soon as its button is touched', async () => {
    await app.emitEvent(() => fireEvent(app.get('tab-home'), 'pressIn'));
    expect(findHiddenGymRow()).toBeDefined();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);

    beforeEach(async () => {
      exitApp.mockClear();
      await app.launchWith(SALARY_AND_RENT, { lockEnabled: true });
    });

    test('exits from Home', async () => {
      await app.pressBackButton();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    test('leads from a screen of More to its menu, and then to Home', async () => {
      await app.tapEach('tab-more', 'more-data');
      await app.pressBackButton();
      expect(app.get('more-data')).toBeOnTheScreen();
      await app.pressBackButton();
      expect(app.get('available-amount')).toBeOnTheScreen();
    });

    test('closes a sheet but not the screen under it', async () => {
      await app.tapEach('add-item', 'item-repeats');
      await app.pressBackButton();
      expect(app.get('item-name')).toBeOnTheScreen();
    });

    test('asks before it discards input', async () => {
      await app.tap('add-item');
      await app.typeText('item-name', 'Gym');
      await app.pressBackButton();
      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('exits from the lock screen, also if a sheet has opened under it', async () => {
      const respond = delayResponse('documentPicker');
      await app.tapEach('tab-more', 'more-data', 'data-import');
      system.responses.authenticationPrompt = 'user_cancel';
      await app.resumeAfter(120_000);
      await app.emitEvent(() => respond(readFileSync('test/fixtures/v1/plain.json')));
      await app.pressBackButton();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
