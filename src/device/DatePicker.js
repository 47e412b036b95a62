import { Platform } from 'react-native';
import { AndroidDatePicker } from './AndroidDatePicker.js';
import { IosDatePicker } from './IosDatePicker.js';

/**
 * The platform's date dialog, shown while this component is mounted. `value`,
 * `minimumDate`, `maximumDate` and the argument of `onConfirm` are calendar
 * dates (`YYYY-MM-DD`).
 */
export function DatePicker(props) {
  return Platform.OS === 'ios' ? (
    <IosDatePicker {...props} />
  ) : (
    <AndroidDatePicker {...props} />
  );
}
