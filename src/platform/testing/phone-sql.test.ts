import { globSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { phoneSqlError } from './phone-sql';

/** Every string and template in the source, and Kysely's `fn('name', …)` as the call that it becomes. */
function possibleSql(source: string): string[] {
  const found: string[] = [];
  function visit(node: ts.Node) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
      const isFunctionName = ts.isCallExpression(node.parent) && /\b(fn|agg)$/.test(node.parent.expression.getText());
      found.push(isFunctionName ? `${node.text}(` : node.text);
    }
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile('source.ts', source, ts.ScriptTarget.Latest, true));
  return found;
}

const errorsIn = (source: string) => possibleSql(source).flatMap((sql) => phoneSqlError(sql) ?? []);

test.each([
  ['sql`select SQRT(${x})`', ['no such function: SQRT']],
  ['sql`select ${x} + cos (lat)`', ['no such function: cos']],
  ["eb.fn<number>('floor', ['lat'])", ['no such function: floor']],
  ["run('create virtual table t using fts5(a)')", ['no such module: fts5']],
  ["run('CREATE VIRTUAL TABLE t USING rtree(id, a, b)')", ['no such module: rtree']],
  ["sql`select abs(${Math.sqrt(x)}), instr(a, 'cos(') from catalog(1)`", []],
])('%s gives %j', (source, errors) => {
  expect(errorsIn(source)).toEqual(errors);
});

test("the core's SQL uses nothing that the phone's SQLite lacks", () => {
  const files = globSync('src/core/**/*.ts').filter((file) => !/\.test\.|\btesting\b/.test(file));
  expect(files).not.toEqual([]);
  expect(files.flatMap((file) => errorsIn(readFileSync(file, 'utf8')).map((error) => `${file}: ${error}`))).toEqual([]);
});
