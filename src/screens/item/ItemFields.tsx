import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ComponentProps, ReactElement } from 'react';
import type { ItemDetail } from '../../core/commands/items/browse';
import { LIMITS } from '../../core/model';
import { useT } from '../../i18n';
import { ChipWrap } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Group, Section, SwitchRow } from '../../ui/Group';
import { Icon, type IconShape } from '../../ui/Icon';
import { DateRow } from '../calendar/DateRow';
import { PinSection } from '../map/PinSection';
import { AddToPlanRow } from '../plans/AddToPlanRow';
import { useAct } from '../shared/act';
import { GenreChips } from '../shared/genres';
import { TagEditor } from '../shared/TagEditor';
import type { ItemForm } from './form';

interface TextProps extends Omit<ComponentProps<typeof Field>, 'label'> {
  form: ItemForm;
  name: 'title' | 'shopName' | 'address' | 'note';
}

function TextField({ form, name, ...field }: TextProps): ReactElement {
  const t = useT();
  const value = form.values[name];
  const error = value.length > LIMITS[name] ? t('common.problem.tooLong', { limit: LIMITS[name] }) : null;
  return (
    <Field
      shape="ruled"
      lines={1}
      submitBehavior="blurAndSubmit"
      {...field}
      label={t(`item.${name}`)}
      value={value}
      onChangeText={(text) => form.change({ [name]: text })}
      error={error}
    />
  );
}

export function TitleField({ form }: { form: ItemForm }): ReactElement {
  return <TextField form={form} name="title" variant="title" labelHidden />;
}

export function NoteField({ form }: { form: ItemForm }): ReactElement {
  const t = useT();
  return <TextField form={form} name="note" placeholder={t('item.noteHint')} submitBehavior="newline" />;
}

export function ItemFields({ item, form }: { item: ItemDetail; form: ItemForm }): ReactElement {
  const t = useT();
  const act = useAct();
  const { values, change } = form;

  async function setToVisit(toVisit: boolean): Promise<void> {
    if (!toVisit || item.toVisit || (await act((api) => api.checkFeature('toVisit'))).ok) change({ toVisit });
  }

  const placeLine = (name: 'shopName' | 'address', icon: IconShape): ReactElement => (
    <TextField
      form={form}
      name={name}
      variant={name === 'shopName' ? 'strong' : 'body'}
      labelHidden
      placeholder={t(`item.${name}`)}
      leading={<Icon shape={icon} size={18} tone="muted" />}
    />
  );

  return (
    <>
      <Section title={t('item.place')}>
        <PinSection item={item}>
          {placeLine('shopName', Store)}
          {placeLine('address', MapPin)}
        </PinSection>
      </Section>
      <Group>
        <DateRow label={t('item.date')} value={values.eventDate} onChange={(eventDate) => change({ eventDate })} />
        <SwitchRow icon={Flag} title={t('item.toVisit')} value={values.toVisit} onChange={setToVisit} />
        {item.pin && <AddToPlanRow itemId={item.id} />}
      </Group>
      <Section title={t('item.genre')}>
        <ChipWrap>
          <GenreChips value={values.genreId} onChange={(genreId) => change({ genreId })} />
        </ChipWrap>
      </Section>
      <Section title={t('item.tags')}>
        <TagEditor value={values.tagInput} onChange={(tagInput) => change({ tagInput })} />
      </Section>
    </>
  );
}
