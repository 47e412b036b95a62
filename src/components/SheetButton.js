import { Button } from './Button.js';
import { useSheet } from './Sheet.js';

/** A Button that closes its sheet, and then calls `onPress` if it is given. */
export function SheetButton({ onPress, ...props }) {
  const { close } = useSheet();
  return <Button {...props} onPress={() => close(onPress)} />;
}
