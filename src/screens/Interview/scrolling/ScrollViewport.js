import debounce from 'lodash-es/debounce.js';
import pull from 'lodash-es/pull.js';
import { createContext, useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion.js';
import { commonStyles } from '../../../theme/commonStyles.js';
import { getScrollDistance } from './getScrollDistance.js';

/** The keyboard's animation changes the layout on every frame. */
const LAYOUT_DEBOUNCE_MS = 50;

/** Provides `addTarget(target)`, which returns a function that removes it. */
export const ScrollViewportContext = createContext(null);

function measureBounds(viewRef) {
  return new Promise(resolve => {
    viewRef.current?.measureInWindow((x, y, width, height) =>
      resolve({ top: y, bottom: y + height }),
    );
  });
}

/**
 * Keeps the most recently activated `ScrollTarget` of a scroller visible, also
 * when the keyboard shrinks the scroller. `children` is a function that takes
 * the scroller's `onScroll`; `scrollTo({ offset, animated })` must be stable.
 */
export function ScrollViewport({ scrollTo, children }) {
  const isMotionReduced = useReducedMotion();
  const viewportRef = useRef(null);
  const offsetRef = useRef(0);
  const targetsRef = useRef([]);

  const scrollToTarget = useMemo(
    () =>
      debounce(async () => {
        const [target] = targetsRef.current;
        if (!target) {
          return;
        }
        const { top, bottom } = await measureBounds(target.viewRef);
        const distance = getScrollDistance(
          { top: top - target.marginTop, bottom: bottom + target.marginBottom },
          await measureBounds(viewportRef),
        );
        if (distance !== 0) {
          scrollTo({
            offset: Math.max(0, offsetRef.current + distance),
            animated: !isMotionReduced,
          });
        }
      }, LAYOUT_DEBOUNCE_MS),
    [isMotionReduced, scrollTo],
  );
  useEffect(() => scrollToTarget.cancel, [scrollToTarget]);

  const addTarget = useCallback(
    target => {
      targetsRef.current.unshift(target);
      scrollToTarget();
      return () => pull(targetsRef.current, target);
    },
    [scrollToTarget],
  );

  const recordOffset = useCallback(event => {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  }, []);

  return (
    <ScrollViewportContext value={addTarget}>
      <View
        ref={viewportRef}
        style={commonStyles.fill}
        onLayout={() => scrollToTarget()}
      >
        {children(recordOffset)}
      </View>
    </ScrollViewportContext>
  );
}
