import { hosts, parametersOf, splitLink, type LinkParts } from './parts';

/** Consent pages and click counters, which carry the real link in a parameter. */
const WRAPPERS = [
  { hosts: hosts('consent.google.* consent.youtube.com'), path: /^/, names: ['continue'] },
  { hosts: hosts('google.*'), path: /^\/(?:url|sorry\/index)$/, names: ['continue', 'url', 'q'] },
  { hosts: hosts('maps.app.goo.gl'), path: /^\/?$/, names: ['link'] },
  { hosts: hosts('*.youtube.com'), path: /^\/redirect$/, names: ['q'] },
  {
    hosts: hosts('l.facebook.com lm.facebook.com l.instagram.com l.threads.com l.threads.net'),
    path: /^/,
    names: ['u'],
  },
  { hosts: hosts('hb.afl.rakuten.co.jp'), path: /^/, names: ['pc'] },
];
const CARRIES_A_LINK = /=https?(?::|%3A)/i;
const MAX_NESTING = 3;

function wrappedIn({ host, path, query }: LinkParts): LinkParts | null {
  if (!CARRIES_A_LINK.test(query)) return null;
  const wrapper = WRAPPERS.find((each) => each.hosts.test(host) && each.path.test(path));
  const inner = wrapper && splitLink(parametersOf(query)(...wrapper.names));
  return inner?.scheme === 'web' ? inner : null;
}

/** The parts of the link that this one leads to, as far as can be told without a request. */
export function targetOf(link: string): LinkParts | null {
  let parts = splitLink(link);
  for (let depth = 0; parts && depth < MAX_NESTING; depth++) {
    const inner = wrappedIn(parts);
    if (!inner) break;
    parts = inner;
  }
  return parts;
}
