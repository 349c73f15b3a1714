import { parseInvitationCode } from './invitationCode';

test.each([
  ['a plain code', 'K7QM4XTD'],
  ['lower case', 'k7qm4xtd'],
  ['spaces', ' K7QM\u00a04X TD\n'],
  ['a dash', 'k7qm–4xtd'],
  ['invisible direction marks', '\u202aK7QM4XTD\u202c\u200e'],
  ['a web link', 'https://firnline.example/invite/K7QM4XTD?source=chat'],
  ['an app link', 'firnline://invite/k7qm4xtd/'],
  ['a link with a line break', 'https://firnline.example/invite/K7QM\r\n4XTD'],
  ['a message with a link', 'NEXT WEEK? https://firnline.example/invite/K7QM4XTD\nOr: K7QM 4XTD'],
  ['a repeated link', 'firnline://invite/K7QM4XTD <firnline://invite/K7QM4XTD>'],
  ['a message without a link', 'See you next week! My code: K7QM 4XTD.'],
])('finds the code in %s', (_description, text) => {
  expect(parseInvitationCode(text)).toBe('K7QM4XTD');
});

test.each([
  ['empty text', ''],
  ['7 characters', 'K7QM4XT'],
  ['9 characters', 'K7QM4XTDD'],
  ['a truncated link', 'https://firnline.example/invite/K7QM'],
  ['two different links', 'firnline://invite/K7QM4XTD firnline://invite/22222222'],
  ['two different codes', 'K7QM4XTD or 22222222'],
])('finds no code in %s', (_description, text) => {
  expect(parseInvitationCode(text)).toBeNull();
});

test.each(['0', 'O', '1', 'I', 'L'])('refuses a code with the character %s', (character) => {
  expect(parseInvitationCode(`K7QM4XT${character}`)).toBeNull();
});
