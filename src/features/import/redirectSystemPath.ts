import { isFileUrl } from '@core/trackFile/fileUrl';

/**
 * Excludes file URLs from routing; `OpenedFilesProvider` receives them. No route takes a file
 * as a parameter, so no link can name one. Null leaves the current screen open.
 */
export function redirectSystemPath(event: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(event.path)) {
    return event.path;
  }
  return event.initial ? '/' : null;
}
