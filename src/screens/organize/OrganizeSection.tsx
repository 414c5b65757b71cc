import type { ItemDetail } from '../../core/commands/items/browse';
import type { ItemForm } from '../item/form';

export const OrganizeSection: (props: { item: ItemDetail; form: ItemForm }) => null = () => null;
