import { readSharedText, type SharedLink } from '../links/shared-text';

export interface Pasted {
  links: SharedLink[];
  linklessLines: string[];
  /** The lines with no link are kept as the link's text. Otherwise they are not saved. */
  linesKept: boolean;
}

/** Round one link, other lines are its caption, as in a share. In a list of links they are mistakes. */
export function readPasted(text: string): Pasted {
  const whole = readSharedText(text);
  if (whole.links.length === 1) return { ...whole, linesKept: true };
  const linkless = new Set(whole.linklessLines);
  const linkLines = text.split(/[\r\n]+/).filter((line) => !linkless.has(line.trim()));
  return { ...whole, links: readSharedText(linkLines.join('\n')).links, linesKept: false };
}
