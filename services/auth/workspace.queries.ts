import { preferences as preferencesCollection } from '@/domain/collections/organisation';
import type { FieldsOf, Organisation, PhoneLine, User } from '@/domain/documents';
import { defineQuery } from '@/services/store/defineQuery';

/** The small, rarely changing data that nearly every screen needs. */
export interface Workspace {
  organisation: Organisation;
  user: User;
  preferences: FieldsOf<'preferences'>;
  /** Every user, deactivated ones included, by name. */
  users: User[];
  /** Every line of the organisation, oldest first. */
  lines: PhoneLine[];
  /** The lines assigned to `user`. */
  myLines: PhoneLine[];
}

/** Null until the organisation and the user have been synced. */
export const workspaceQuery = defineQuery({
  name: 'workspace',
  tables: ['organisations', 'users', 'preferences', 'phone_lines', 'line_assignments'],
  async run({ store, userId, orgId }): Promise<Workspace | null> {
    const organisation = await store.get('organisations', orgId);
    const users = await store.list('users', `ORDER BY data ->> 'name' COLLATE NOCASE`);
    const user = users.find(({ id }) => id === userId);
    if (!organisation || !user) return null;

    const preferences = preferencesCollection.fields.parse(
      (await store.get('preferences', userId)) ?? { user_id: userId },
    );
    const lines = await store.list(
      'phone_lines',
      `ORDER BY data ->> 'created_at', data ->> 'label'`,
    );
    const assignments = await store.list('line_assignments', `WHERE data ->> 'user_id' = ?`, [
      userId,
    ]);
    const myLines = lines.filter((line) => assignments.some(({ line_id }) => line_id === line.id));
    return { organisation, user, preferences, users, lines, myLines };
  },
});
