// The third driver, nitro-sqlite, runs the same contract in Jest: src/platform/phone/database.test.ts.
import loadSqlite from '@sqlite.org/sqlite-wasm';
import { describe, expect, test } from 'vitest';
import { wasmConnection } from '../browser/wasm-connection';
import { openNodeDatabase } from '../node/database';
import { testDatabaseContract } from './database-contract';

describe("Node's driver", () => testDatabaseContract({ test, expect }, () => openNodeDatabase(':memory:')));

describe("the browser's driver", async () => {
  const sqlite = await loadSqlite();
  testDatabaseContract({ test, expect }, () => wasmConnection(sqlite, new sqlite.oo1.DB(':memory:')));
});
