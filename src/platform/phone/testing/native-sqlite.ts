import type { SqlConnection, SqlValue } from '../../../core/ports';
import { openNodeDatabase } from '../../node/database';
import { phoneSqlError } from '../../testing/phone-sql';
import { folders } from './device';

const connections = new Map<string, SqlConnection>();

function connection(name: string) {
  const found = connections.get(name);
  if (!found) throw new Error(`${name} is not open`);
  return found;
}

/** nitro-sqlite's C++ side. Like it, Node's driver runs only a string's first statement, with foreign keys off. */
export const nativeSqlite = {
  open(name: string, location: string) {
    if (connections.has(name)) throw new Error(`${name} is already open`);
    connections.set(name, openNodeDatabase(`${folders.documents}/${location}/${name}`));
  },
  close(name: string) {
    void connection(name).close();
    connections.delete(name);
  },
  async executeAsync(name: string, sql: string, parameters: SqlValue[]) {
    const error = phoneSqlError(sql);
    if (error) throw new Error(error);
    // Node's own errors are not instances of the Error inside Jest's sandbox, which nitro-sqlite tests for.
    const results = await connection(name)
      .execute(sql, parameters)
      .catch((cause: Error) => Promise.reject(new Error(cause.message)));
    return { results };
  },
};
