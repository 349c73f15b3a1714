import { redirectSystemPath } from './redirectSystemPath';

test.each(['firnline://', 'firnline://invite/K7QM4XTD', 'firnline://auth/callback?code=a&state=b'])(
  'passes %s through',
  (path) => {
    expect(redirectSystemPath({ path, initial: true })).toBe(path);
  },
);

test('a launch with a file URL starts on the first screen', () => {
  expect(redirectSystemPath({ path: 'file:///Inbox/day.gpx', initial: true })).toBe('/');
});

test('a content URL does not navigate the running app', () => {
  expect(redirectSystemPath({ path: 'content://media/downloads/1', initial: false })).toBeNull();
});
