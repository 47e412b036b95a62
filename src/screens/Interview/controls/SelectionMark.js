import { Icon } from '../../../components/Icon.js';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** The circle or the box of an option; `role` is 'radio' or 'checkbox'. */
export function SelectionMark({ role, isSelected }) {
  return isSelected ? (
    <Icon name={ICONS[role].selected} size={25} color="accent" />
  ) : (
    <Icon name={ICONS[role].unselected} size={25} color="outline" />
  );
}
