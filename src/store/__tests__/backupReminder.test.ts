import { cost, couple, household } from '../../../test/builders';
import { createFastCrypto, fakeServices } from '../../../test/fakes/services';
import { runAppWith } from '../../../test/runningApp';
import { listBackups } from '../../services/backup/deviceBackups';
import { selectBackupReminder } from '../selectors/backups';
import { deviceSettingsChanged } from '../slices/deviceSlice';
import { dayBegan } from '../slices/sessionSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { createManualBackup, exportHousehold, shareBackup } from '../thunks/backups';
import { importHousehold } from '../thunks/importing';
import { saveItem } from '../thunks/items';

const PASSPHRASE = 'a long passphrase';
const rejectCall = () => Promise.reject(new Error('I/O error'));
let app;

// The household's only item was created on 1 January, and today is 7 January.
beforeEach(async () => {
  const services = fakeServices({ crypto: createFastCrypto() });
  app = await runAppWith(household([cost('Rent', 900)]), {}, services);
});

function setToday(day) {
  app.services.clock.time = `${day}T12:00`;
  app.dispatch(dayBegan(day));
}

function getReminderOn(day) {
  setToday(day);
  return selectBackupReminder(app.state());
}

test('the reminder appears when the household is 7 days old', () => {
  expect(['2027-01-07', '2027-01-08'].map(getReminderOn)).toEqual([undefined, 'noCopy']);
});

test('a change does not postpone the first reminder', () => {
  app.dispatch(saveItem(cost('Gym', 30)));
  expect(getReminderOn('2027-01-08')).toBe('noCopy');
});

test('an empty household has no reminder', async () => {
  app = await runAppWith(household());
  expect(getReminderOn('2029-01-01')).toBeUndefined();
});

test('a snooze lasts 30 days', () => {
  app.dispatch(deviceSettingsChanged({ backupReminderSnoozedOn: '2027-01-08' }));
  expect(['2027-02-06', '2027-02-07'].map(getReminderOn)).toEqual([undefined, 'noCopy']);
});

test('a snooze that a wrong clock recorded has no effect', () => {
  app.dispatch(deviceSettingsChanged({ backupReminderSnoozedOn: '2028-06-01' }));
  expect(getReminderOn('2027-02-01')).toBe('noCopy');
});

test('a backup on the device is not an external copy', async () => {
  await app.dispatch(createManualBackup(PASSPHRASE, 'device'));
  expect(getReminderOn('2027-02-01')).toBe('noCopy');
});

test('a backup that falls back from the cloud drive is not an external copy', async () => {
  app.services.cloudDrive.write = rejectCall;
  expect(await app.dispatch(createManualBackup(PASSPHRASE, 'cloud'))).toBe('cloudUnavailable');
  expect(getReminderOn('2027-02-01')).toBe('noCopy');
});

test('an export whose share fails is not an external copy', async () => {
  app.services.files.share = rejectCall;
  await expect(app.dispatch(exportHousehold())).rejects.toMatchObject({ code: 'shareFailed' });
  expect(getReminderOn('2027-02-01')).toBe('noCopy');
});

test('an exported household that does not change has no reminder', async () => {
  await app.dispatch(exportHousehold());
  app.dispatch(settingsChanged({ appearance: 'dark' }));
  app = await app.relaunch();
  expect(getReminderOn('2029-01-01')).toBeUndefined();
});

test('the reminder returns 90 days after the first change that has no copy', async () => {
  await app.dispatch(createManualBackup(PASSPHRASE, 'cloud'));
  setToday('2027-03-01');
  app.dispatch(saveItem(cost('Gym', 30)));
  setToday('2027-04-01');
  app.dispatch(saveItem(cost('Phone', 20)));
  app = await app.relaunch();
  expect(['2027-05-29', '2027-05-30'].map(getReminderOn)).toEqual([undefined, 'outdatedCopy']);
});

test('sending an old backup does not cover later changes', async () => {
  await app.dispatch(createManualBackup(PASSPHRASE, 'device'));
  setToday('2027-02-01');
  app.dispatch(saveItem(cost('Gym', 30)));
  setToday('2027-08-01');
  await app.dispatch(shareBackup((await listBackups(app.services))[0]));
  expect(selectBackupReminder(app.state())).toBe('outdatedCopy');
});

test('an imported household gets its own reminder after 7 days', async () => {
  await app.dispatch(exportHousehold());
  await app.dispatch(importHousehold(couple()));
  expect(['2027-01-13', '2027-01-14'].map(getReminderOn)).toEqual([undefined, 'noCopy']);
});
