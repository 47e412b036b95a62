import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import { toCalendarDate } from '../core/calendarDate.js';
import { createPickerDates } from './pickerDates.js';

/**
 * Opens the dialog once. The library's component form opens it again whenever
 * a callback prop changes, which resets the selected day.
 */
export function AndroidDatePicker(props) {
  const propsRef = useRef(props);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const { labels } = propsRef.current;
    const handleCancel = () => propsRef.current.onCancel();
    DateTimePickerAndroid.open({
      ...createPickerDates(propsRef.current),
      mode: 'date',
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (event, date) =>
        propsRef.current.onConfirm(toCalendarDate(date)),
      onDismiss: handleCancel,
      onError: handleCancel,
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
