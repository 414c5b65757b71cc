import Flag from 'lucide-react-native/icons/flag';
import type { ComponentProps, ReactElement } from 'react';
import type { ItemDetail } from '../../core/commands/items/browse';
import { LIMITS } from '../../core/model';
import { useT } from '../../i18n';
import { ChipWrap } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Group, Section, SwitchRow } from '../../ui/Group';
import { Stack } from '../../ui/Stack';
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
      {...field}
      label={t(`item.${name}`)}
      value={value}
      onChangeText={(text) => form.change({ [name]: text })}
      error={error}
    />
  );
}

export function TitleField({ form }: { form: ItemForm }): ReactElement {
  return <TextField form={form} name="title" variant="title" labelHidden lines={1} submitBehavior="blurAndSubmit" />;
}

export function ItemFields({ item, form }: { item: ItemDetail; form: ItemForm }): ReactElement {
  const t = useT();
  const act = useAct();
  const { values, change } = form;

  async function setToVisit(toVisit: boolean): Promise<void> {
    if (!toVisit || item.toVisit || (await act((api) => api.checkFeature('toVisit'))).ok) change({ toVisit });
  }

  return (
    <>
      <Stack>
        <TextField form={form} name="shopName" />
        <TextField form={form} name="address" />
        <PinSection item={item} />
      </Stack>
      <Section title={t('item.genre')}>
        <ChipWrap>
          <GenreChips value={values.genreId} onChange={(genreId) => change({ genreId })} />
        </ChipWrap>
      </Section>
      <Section title={t('item.tags')}>
        <TagEditor value={values.tagInput} onChange={(tagInput) => change({ tagInput })} />
      </Section>
      <Group>
        <DateRow label={t('item.date')} value={values.eventDate} onChange={(eventDate) => change({ eventDate })} />
        <SwitchRow icon={Flag} title={t('item.toVisit')} value={values.toVisit} onChange={setToVisit} />
        {item.pin && <AddToPlanRow itemId={item.id} />}
      </Group>
      <TextField form={form} name="note" lines={3} />
    </>
  );
}
