import type { Line } from './lines';

const LINES_OF_ASIDE = 4;

const ELSEWHERE =
  /姉妹店|系列店|他店舗|ファンレター|プレゼント.{0,8}(?:宛|送)|宛先|送り先|送付先|運営会社|本社|事務所|販売元|製造[者元]|返品|お仕事の?(?:ご?依頼|ご?相談)|販売(?:者|業者)|出荷[元場]|発送元|特定商取引|株式会社|business (?:[ei]nquir|mail|address)|pr (?:packages|mail)|send (?:stuff|us|things)|\b(?:llc|inc|ltd|gmbh)\b|旧住所|旧店舗|移転前|営業を終了|閉店(?:し|いた)|(?:che(?:que|ck)s?|donations?|letters|mail|post|write|parcels|packages) to\b|company (?:no|number)|vat (?:no|number)|all rights reserved|©|お手紙|ご支援|支援物資|寄付|お問い?合わ?せ先|returns? (?:to|address|dept)|head ?(?:office|quarters)|warehouse address|fan ?mail|p\.? ?o\.? box|send (?:me )?(?:mail|letters)|mailing address|registered office|sister (?:restaurant|shop|site)/i;

/** Drops the lines about a sister branch, an office or where to send fan mail. */
export function withoutAsides(lines: Line[]): Line[] {
  let remaining = 0;
  return lines.flatMap((line) => {
    const aside = line.address || line.text.length < 60 ? ELSEWHERE.exec(line.text) : null;
    if (line.address && aside && remaining <= 0) {
      const isAfterthought = aside.index > line.address.before.length && !/終了|閉店|出荷/.test(aside[0]);
      return isAfterthought ? line : { ...line, text: '', address: null };
    }
    if (line.field === 'aside' || (aside && !line.text.includes('。'))) {
      remaining = line.address ? 0 : LINES_OF_ASIDE;
      return [];
    }
    const opensBlock = line.mark === 'pin' && remaining < LINES_OF_ASIDE - 1;
    if (!line.text || opensBlock || line.field === 'name' || line.field === 'heading') remaining = 0;
    return remaining-- > 0 ? [] : line;
  });
}
