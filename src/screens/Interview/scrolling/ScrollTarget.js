import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { spacing } from '../../../theme/tokens.js';
import { ScrollViewportContext } from './ScrollViewport.js';

/**
 * A view that scrolls into the enclosing `ScrollViewport` when it becomes
 * active, and again when `trigger` changes. The margins are the space to show
 * around it.
 */
export function ScrollTarget({
  isActive = true,
  trigger,
  marginTop = spacing.sm,
  marginBottom = spacing.gutter,
  ...viewProps
}) {
  const addTarget = useContext(ScrollViewportContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (isActive) {
      return addTarget({ viewRef, marginTop, marginBottom });
    }
  }, [addTarget, isActive, marginBottom, marginTop, trigger]);

  return <View ref={viewRef} collapsable={false} {...viewProps} />;
}
