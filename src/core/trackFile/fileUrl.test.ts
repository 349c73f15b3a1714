import { isSharedFileUrl } from './fileUrl';

const CONTAINER_PATH = '/var/mobile/Containers/Data/Application/A1/';
const SANDBOX = { applicationId: 'app.firnline', containerUrl: `file://${CONTAINER_PATH}` };
const INBOX_URL = `${SANDBOX.containerUrl}Documents/Inbox/`;

test.each([
  `${INBOX_URL}Powder%20day.gpx`,
  `file:///private${CONTAINER_PATH}Documents/Inbox/day.slopes`,
  `file:///private${CONTAINER_PATH}tmp/app.firnline-Inbox/day.skiz`,
  'content://media/external/downloads/123',
  'content://10@com.android.externalstorage.documents/document/primary%3ADownload%2Fday.gpx',
])('accepts the shared file %s', (url) => {
  expect(isSharedFileUrl(url, SANDBOX)).toBe(true);
});

test.each([
  `${SANDBOX.containerUrl}Documents/SQLite/firnline.db`,
  'file:///data/user/0/app.firnline/cache/exports/day.gpx',
])('refuses the private file %s', (url) => {
  expect(isSharedFileUrl(url, SANDBOX)).toBe(false);
});

test.each(['', '..', '%2e%2E', '../day.gpx', '..%2Fday.gpx', '..\\day.gpx', '..?day.gpx', '.\t.'])(
  'refuses the inbox path %j',
  (path) => {
    expect(isSharedFileUrl(INBOX_URL + path, SANDBOX)).toBe(false);
  },
);

test.each([
  'app.firnline.SharingFileProvider',
  '0@app.firnline.FileSystemFileProvider',
  '%61pp.firnline.FileSystemFileProvider',
])("refuses the app's own content provider as %s", (authority) => {
  expect(isSharedFileUrl(`content://${authority}/exports/day.gpx`, SANDBOX)).toBe(false);
});
