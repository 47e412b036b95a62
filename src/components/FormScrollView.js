import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../theme/tokens.js';
import { useFooterHeight } from './Screen.js';

/** Leaves room for a field's error message below the focused field. */
const FIELD_CLEARANCE = 2 * spacing.lg;

/** Scrolls the focused field clear of the keyboard and the screen's footer. */
export function FormScrollView(props) {
  const footerHeight = useFooterHeight();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
