import { decodeHTMLStrict } from 'entities/decode';

const BREAK = /<(?:br|p|div|li|tr|h[1-6])\b[^<>]*>/gi;
const LINK = /<a\s[^<>]{0,200}?href=["'](https?:[^"'<>]+)["'][^<>]*>([^<>]*)/gi;
const TAG = /<\/?[a-z][a-z\d]*(?:\s[^<>]*)?\/?>/gi;

/** A description that map apps show as HTML, as plain text that keeps its links. */
export function plainText(html: string): string {
  if (!/[<&]/.test(html)) return html;
  const spelledOut = html.replace(LINK, (_, href: string, label: string) =>
    label.trim() === href ? href : `${label} ${href} `,
  );
  return decodeHTMLStrict(spelledOut.replace(BREAK, '\n').replace(TAG, ''));
}
