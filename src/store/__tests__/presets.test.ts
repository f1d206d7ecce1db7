import { cost, household, TODAY } from '../../../test/builders';
import { PRESET_REGIONS } from '../../constants/presets';
import { selectUnusedPresets } from '../selectors/presets';

function listNames(regionCode, language = 'en', items = []) {
  const tables = household(items);
  const settings = { ...tables.settings, language };
  const state = { ...tables, settings, locale: { regionCode }, session: { today: TODAY } };
  return selectUnusedPresets(state).map(({ name }) => name);
}

test.each([
  ['US', 'en', ['Renters insurance', 'Student loan'], 'TV licence'],
  ['GB', 'en', ['Council tax', 'TV licence'], 'Renters insurance'],
  ['DE', 'de', ['Rundfunkbeitrag', 'Kindergeld'], 'Serafe'],
  ['DE', 'en', ['Broadcasting fee', 'Deutschlandticket'], 'Council tax'],
  ['CH', 'de', ['Krankenkasse', 'Serafe'], 'Deutschlandticket'],
  [null, 'en', ['Rent', 'Car insurance'], 'TV licence'],
])('region %s in %s offers %j but not %s', (regionCode, language, included, excluded) => {
  const names = listNames(regionCode, language);
  expect(names).toEqual(expect.arrayContaining(included));
  expect(names).not.toContain(excluded);
});

test.each(PRESET_REGIONS)('region %s has no duplicate German name', (regionCode) => {
  const names = listNames(regionCode, 'de');
  expect([...new Set(names)]).toEqual(names);
});

test('a preset whose name an item has is not offered', () => {
  expect(listNames('GB', 'en', [cost('RENT', 900)])).not.toContain('Rent');
});
