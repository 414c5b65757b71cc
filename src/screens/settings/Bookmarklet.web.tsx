import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Section } from '../../ui/Group';
import { Text } from '../../ui/Text';
import { radius, space, useColours } from '../../ui/theme';

const script = (): string =>
  `javascript:void(open('${location.origin}/share?'+new URLSearchParams({url:location.href,title:document.title,text:getSelection()}),'_blank','noopener'))`;

export function Bookmarklet(): ReactElement {
  const t = useT();
  const { accent, accentSoft } = useColours();
  const style = {
    alignSelf: 'flex-start',
    padding: `${space.md}px ${space.lg}px`,
    border: `1px dashed ${accent}`,
    borderRadius: radius.pill,
    background: accentSoft,
    textDecoration: 'none',
    cursor: 'grab',
  };
  return (
    <Section title={t('settings.bookmarklet.title')}>
      <Text variant="caption" tone="muted">
        {t('settings.bookmarklet.text')}
      </Text>
      {/* React refuses to render a javascript: address, so it is set on the element. It is for dragging, not clicking. */}
      <a ref={(link) => link?.setAttribute('href', script())} onClick={(event) => event.preventDefault()} style={style}>
        <Text variant="label" tone="accent">
          {t('settings.bookmarklet.link')}
        </Text>
      </a>
    </Section>
  );
}
