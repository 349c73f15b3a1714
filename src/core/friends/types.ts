import type { Season } from '@core/season/season';
import type { Totals } from '@core/season/totals';
import type { LocalDate } from '@core/time/localDate';

export type Metric = keyof Totals;

export interface SharedDay extends Totals {
  localDate: LocalDate;
}

export interface SharedSeason extends Totals {
  season: Season;
  lastSkiedDate: LocalDate;
}

export type LatestDayBySeason = Partial<Record<Season, SharedDay>>;

/** A friend or the signed-in user. */
export interface Skier {
  id: string;
  displayName: string;
  /** Omits seasons without a day. */
  seasons: SharedSeason[];
}

export interface Invitation {
  code: string;
  link: string;
  /** The address that the server mailed the invitation to. */
  email: string | null;
  /** On the device clock. */
  expiresAt: number;
}

/** The server's data as of `fetchedAt`. */
export interface FriendsSnapshot {
  friends: Skier[];
  invitations: Invitation[];
  /** Has an entry for each friend whose comparison was opened on this device. */
  latestDaysByFriendId: Partial<Record<string, LatestDayBySeason>>;
  fetchedAt: number;
}
