import { useState } from 'react';
import { createPortal } from 'react-dom';
import { SystemDialog } from './systemUi.js';

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  labels,
  onConfirm,
  onCancel,
}) {
  const [date, setDate] = useState(value ?? '');

  return createPortal(
    <SystemDialog
      title={labels.title}
      onClose={action => (action === 'confirm' ? onConfirm(date) : onCancel())}
    >
      <input
        type="date"
        required
        aria-label={labels.title}
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
      />
      <button value="confirm">{labels.confirm}</button>
      <button formNoValidate>{labels.cancel}</button>
    </SystemDialog>,
    document.body,
  );
}
