import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** A few towns in Geolonia's layout, at invented points, by path. */
export const SAMPLE_FILES: Record<string, unknown> = {
  'api/ja.json': { 東京都: ['渋谷区', '西多摩郡檜原村'] },
  'api/ja/東京都/渋谷区.json': [
    { town: '神宮前一丁目', koaza: '', lat: 35.671, lng: 139.704 },
    { town: '神宮前二丁目', koaza: '', lat: 35.674, lng: 139.711 },
    { town: '宇田川町', koaza: '', lat: 35.662, lng: 139.698 },
    { town: '鶯谷町', koaza: '', lat: null, lng: null },
  ],
  'api/ja/東京都/西多摩郡檜原村.json': [
    { town: '大字見本', lat: 35.72, lng: 139.14 },
    { town: '大字見本', koaza: '奥ノ沢', lat: 35.75, lng: 139.1 },
  ],
};

export function writeSampleTowns(folder: string): void {
  for (const [path, content] of Object.entries(SAMPLE_FILES)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), JSON.stringify(content));
  }
}
