const GROUP_LENGTH = 4;
/** Mirrors CODE_ALPHABET in server/firnline/friends/codes.py: no 0, O, 1, I or L. */
const GROUP = `[2-9A-HJKMNP-Z]{${GROUP_LENGTH}}`;
const CODE_PATTERN = new RegExp(`^${GROUP}${GROUP}$`);
const LINK_PATTERN = new RegExp(`/INVITE/(${GROUP})(${GROUP})`, 'g');
/** Upper case only, because two lower-case words such as "next week" would match too. */
const EMBEDDED_CODE_PATTERN = new RegExp(`\\b(${GROUP})[\\s-]?(${GROUP})\\b`, 'g');
/** Whitespace, dashes, and the invisible formatting characters that messengers insert. */
const SEPARATOR_PATTERN = /[\s\u200B-\u2015\u202A-\u202E\u2060-\u2069-]/g;

function findCodes(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match.slice(1).join('')))];
}

/** Accepts a code, a link, or a message with either. Null unless `text` has exactly one code. */
export function parseInvitationCode(text: string): string | null {
  const compactText = text.replace(SEPARATOR_PATTERN, '').toUpperCase();
  if (CODE_PATTERN.test(compactText)) {
    return compactText;
  }
  const linkCodes = findCodes(compactText, LINK_PATTERN);
  const [code = null, ...otherCodes] =
    linkCodes.length > 0 ? linkCodes : findCodes(text, EMBEDDED_CODE_PATTERN);
  return otherCodes.length === 0 ? code : null;
}

/** `K7QM 4XTD` */
export function formatInvitationCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}
