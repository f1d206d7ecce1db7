import { expect, test } from './support/test';

test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

test.beforeEach(async ({ app }) => {
  await app.start('?fontScale=2');
  await app.tap('add-item');
});

test('at double text size, paired fields each take the full width', async ({ app }) => {
  expect((await app.get('item-start').boundingBox()).width).toBe(288);
});

test('at double text size, Save has the footer to itself', async ({ app }) => {
  expect((await app.get('item-save').boundingBox()).width).toBe(288);
});

test('at double text size, "Save and add another" ends the form', async ({ app }) => {
  await app.fillItem({ name: 'Miete', amount: '900' });
  await app.tap('item-save-another');
  await expect(app.get('notice')).toContainText('„Miete“ hinzugefügt');
});
