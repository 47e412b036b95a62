import { useState } from 'react';

/** Returns whether a text field is focused, and the props that track it. */
export function useFocusState() {
  const [isFocused, setIsFocused] = useState(false);
  return [
    isFocused,
    { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  ];
}
