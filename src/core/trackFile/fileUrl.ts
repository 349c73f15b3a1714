const FILE_URL_PATTERN = /^(file|content):/i;
/** A numeric prefix selects an Android user profile. */
const CONTENT_AUTHORITY_PATTERN = /^content:\/\/(?:\d+@)?([\w.-]+)\//;
/** A separator, or a name of only dots. Either can be percent-encoded. */
const PATH_TRAVERSAL_PATTERN = /[/\\?#\t\r\n]|%2f|^(\.|%2e)*$/i;

export interface AppSandbox {
  applicationId: string;
  /** The parent of the app's document directory, with a trailing slash. */
  containerUrl: string;
}

export function isFileUrl(url: string): boolean {
  return FILE_URL_PATTERN.test(url);
}

/** On iOS, `/var` is a symbolic link to `/private/var`. */
function removePrivatePrefix(url: string): string {
  return url.replace(/^file:\/\/\/private\//, 'file:///');
}

/**
 * Any app can send a URL, so only two kinds are read: a document of another app's content provider
 * on Android, and a copy that iOS has placed in one of the app's inbox directories.
 */
export function isSharedFileUrl(url: string, { applicationId, containerUrl }: AppSandbox): boolean {
  const authority = CONTENT_AUTHORITY_PATTERN.exec(url)?.[1];
  if (authority !== undefined) {
    return !authority.startsWith(applicationId);
  }
  const fileUrl = removePrivatePrefix(url.trimEnd());
  return ['Documents/Inbox/', `tmp/${applicationId}-Inbox/`]
    .map((inboxPath) => removePrivatePrefix(containerUrl) + inboxPath)
    .some(
      (inboxUrl) =>
        fileUrl.startsWith(inboxUrl) &&
        !PATH_TRAVERSAL_PATTERN.test(fileUrl.slice(inboxUrl.length)),
    );
}
