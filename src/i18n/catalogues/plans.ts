import type { Translation } from '../translation';

export const en = { nowhere: 'This place has no pin or address to go to.' };

export const ja: Translation<typeof en> = { nowhere: 'このスポットにはピンも住所もないため、経路を表示できません。' };
