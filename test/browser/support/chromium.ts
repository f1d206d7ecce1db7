import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath)
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program file.');

export const launchOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
  timezoneId: 'Europe/Berlin',
};
