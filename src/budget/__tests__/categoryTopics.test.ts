import { findCategoryTopic } from '../categoryTopics';

test.each([
  ['housing', ['Rent', 'Grundsteuer', 'Kaltmiete', 'Council Tax', 'Hauskredit', 'Property taxes']],
  ['utilities', ['British Gas', 'Stromabschlag', 'Muellgebuehren', 'E.ON', 'Rundfunkbeitrag']],
  ['insurance', ['Car insurance', 'Kfz-Versicherung', 'Handyversicherung', 'HUK Coburg']],
  ['transport', ['KFZ Steuer', 'Deutschlandticket Abo', 'Vehicle tax', 'Car', 'Leasingrate']],
  ['communication', ['Handy Anna', 'AT&T', '1&1', 'Kids’ phones', 'WiFi']],
  ['subscriptions', ['Netflix', 'Disney+', 'Spotify Family', 'TV licence', 'Tageszeitung']],
  ['health', ['Gym membership', 'Fitnessstudio', 'Fussballverein']],
  ['family', ['Kita Mia', 'Piano lessons', 'Musikschule']],
  ['finance', ['Autokredit', 'Student loans', 'ETF-Sparplan', '401(k)', 'Bausparvertrag']],
  [undefined, ['Parent council', 'Business cards', 'Carpet', 'Vegas', '🏠', 'x'.repeat(1000)]],
])('the topic is %s for the expenses %j', (topic, names) => {
  expect(names.map((name) => findCategoryTopic(name, 'expense'))).toEqual(names.map(() => topic));
});

test.each([
  ['work', ['Salary Tom', 'Nettogehalt']],
  ['family', ['Child benefit', 'Kindergeld', 'Universal Credit']],
  ['housing', ['Mieteinnahmen']],
  [undefined, ['Netflix']],
])('the topic is %s for the incomes %j', (topic, names) => {
  expect(names.map((name) => findCategoryTopic(name, 'income'))).toEqual(names.map(() => topic));
});
