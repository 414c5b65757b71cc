import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { packagePath } from '../packages';

export interface Token {
  kanji: string;
  kana: string;
}

/** Splits a name into words with their likeliest readings. */
export type Reader = (name: string) => Token[];

interface Tokenizer {
  tokenize(text: string): { surface_form: string; reading?: string }[];
}

interface Kuromoji {
  builder(options: { dicPath: string }): { build(done: (error: Error | null, tokenizer: Tokenizer) => void): void };
}

export async function loadReader(): Promise<Reader> {
  const kuromoji = createRequire(import.meta.url)('kuromoji') as Kuromoji;
  const builder = kuromoji.builder({ dicPath: packagePath('kuromoji', 'dict') });
  const tokenizer = await promisify(builder.build.bind(builder))();
  return (name) =>
    tokenizer.tokenize(name).map(({ surface_form: kanji, reading }) => ({ kanji, kana: reading ?? kanji }));
}
