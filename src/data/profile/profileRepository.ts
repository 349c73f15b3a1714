import type { Profile } from '@core/profile/types';
import type { ApiSchemas } from '@data/api/client';
import type { UserScope } from '@data/sync/types';

export type ProfileChanges = ApiSchemas['ProfileUpdate'];

export function writeServerProfile(
  { executor, userId }: UserScope,
  profile: Profile,
): Promise<void> {
  return executor.execute('REPLACE INTO profiles (user_id, profile_json) VALUES (?, ?)', [
    userId,
    JSON.stringify(profile),
  ]);
}

export async function readProfileChanges({ executor, userId }: UserScope): Promise<ProfileChanges> {
  const rows = await executor.queryRows<{ fieldName: string; valueJson: string }>(
    'SELECT field_name AS fieldName, value_json AS valueJson FROM profile_changes WHERE user_id = ?',
    [userId],
  );
  return Object.fromEntries(rows.map((row) => [row.fieldName, JSON.parse(row.valueJson)]));
}

/** Includes the unsynced changes. Null until the server has sent a profile. */
export async function readProfile(scope: UserScope): Promise<Profile | null> {
  // Read first: an upload that completes between the two reads moves values into the profile.
  const changes = await readProfileChanges(scope);
  const [row] = await scope.executor.queryRows<{ profileJson: string }>(
    'SELECT profile_json AS profileJson FROM profiles WHERE user_id = ?',
    [scope.userId],
  );
  return row ? { ...JSON.parse(row.profileJson), ...changes } : null;
}

/** Skips values that equal the current ones, so they cannot overwrite another device's edit. */
export async function addProfileChanges(scope: UserScope, changes: ProfileChanges): Promise<void> {
  const currentValues = new Map(Object.entries((await readProfile(scope)) ?? {}));
  for (const [fieldName, value] of Object.entries(changes)) {
    if (value !== undefined && value !== currentValues.get(fieldName)) {
      await scope.executor.execute(
        'REPLACE INTO profile_changes (user_id, field_name, value_json) VALUES (?, ?, ?)',
        [scope.userId, fieldName, JSON.stringify(value)],
      );
    }
  }
}

/** Keeps a field that has changed again since `uploadedChanges` was read. */
export async function removeProfileChanges(
  { executor, userId }: UserScope,
  uploadedChanges: ProfileChanges,
): Promise<void> {
  for (const [fieldName, value] of Object.entries(uploadedChanges)) {
    await executor.execute(
      'DELETE FROM profile_changes WHERE user_id = ? AND field_name = ? AND value_json = ?',
      [userId, fieldName, JSON.stringify(value)],
    );
  }
}
