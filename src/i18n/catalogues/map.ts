import type { Translation } from '../translation';

export const en = {
  noMap: 'The map cannot be shown',
  noWebGl: 'This browser has WebGL turned off. Turn on graphics acceleration in its settings, or use another browser.',
  noKey: 'This copy of the app was built with no Google Maps key. Your pins are kept, and Directions still works.',
};

export const ja: Translation<typeof en> = {
  noMap: 'マップを表示できません',
  noWebGl:
    'このブラウザではWebGLが無効です。設定でグラフィックアクセラレーションを有効にするか、別のブラウザをお使いください。',
  noKey: 'このアプリはGoogleマップのキーなしでビルドされています。ピンは保存されており、経路案内も使えます。',
};
