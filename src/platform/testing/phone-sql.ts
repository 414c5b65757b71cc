// What Node's SQLite has and nitro-sqlite's 3.49 lacks, by `pragma_function_list` and `pragma_module_list` of each.
const MISSING_FUNCTIONS = [
  'acosh?|asinh?|atan[2h]?|cosh?|sinh?|tanh?|degrees|radians|pi',
  'ceil(?:ing)?|floor|trunc|exp|ln|log(?:2|10)?|mod|pow(?:er)?|sqrt',
  'median|percentile(?:_cont|_disc)?|soundex|regexp|unistr(?:_quote)?|jsonb?_array_insert|jsonb_(?:each|tree)',
  'bm25|highlight|snippet|matchinfo|offsets|geopoly_\\w+',
].join('|');
const MISSING = new RegExp(`\\b(${MISSING_FUNCTIONS})\\s*\\(|\\busing\\s+(fts\\w+|rtree\\w*|geopoly|dbstat)\\b`, 'i');

/** SQLite's complaint about this SQL on a phone, where it would have one that Node's and the browser's would not. */
export function phoneSqlError(sql: string): string | null {
  const [, name, module] = MISSING.exec(sql.replace(/'[^']*'/g, "''")) ?? [];
  if (name) return `no such function: ${name}`;
  return module ? `no such module: ${module}` : null;
}
