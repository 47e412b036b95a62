import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { commonStyles } from '../theme/commonStyles.js';
import { createStyleHook } from '../theme/createStyleHook.js';
import { radius, size, spacing } from '../theme/tokens.js';
import { useAppTheme } from '../theme/useAppTheme.js';
import { IconButton } from './IconButton.js';
import { IconTile } from './IconTile.js';
import { TitleBlock } from './TitleBlock.js';

const TALL_HEIGHT_RATIO = 0.8;
const BACKDROP_OPACITY = 0.6;
/** The Close button is the screen reader's way out. */
const BACKDROP_PROPS = { accessible: false, focusable: false };

const SheetContext = createContext(null);

/**
 * Returns `{ close(afterClose) }` for the enclosing sheet. `afterClose` runs
 * once the sheet has left the screen, which a picker or a share sheet needs.
 */
export function useSheet() {
  return useContext(SheetContext);
}

/**
 * A bottom sheet that is open while it is mounted; `onClose` must unmount it.
 * It fits its content, or with `isTall` has a fixed height for a SheetList.
 */
export function Sheet({ onClose, isTall = false, children, ...headingProps }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef(null);
  const afterCloseRef = useRef(null);
  const isClosingRef = useRef(false);
  // The sheet's drag gesture keeps the callbacks of the first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  const controls = useMemo(
    () => ({
      close(afterClose) {
        // A second tap while the sheet slides out does not change the choice.
        if (!isClosingRef.current) {
          afterCloseRef.current = afterClose;
          sheetRef.current.hide();
        }
      },
    }),
    [],
  );

  useEffect(() => {
    // The sheet does not detect a keyboard that was open before it.
    Keyboard.dismiss();
    sheetRef.current.show();
  }, []);

  function handleClose() {
    onCloseRef.current();
    afterCloseRef.current?.();
  }

  const content = (
    <SheetContext value={controls}>
      <SheetHeading {...headingProps} />
      {children}
    </SheetContext>
  );

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      enableGesturesInScrollView={!isTall}
      animated={!isMotionReduced}
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={BACKDROP_OPACITY}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      onBeforeClose={() => {
        isClosingRef.current = true;
      }}
      onClose={handleClose}
    >
      {/* Fabric drops a view that has only layout props, and its handler too. */}
      <View
        collapsable={false}
        style={commonStyles.shrink}
        onAccessibilityEscape={() => controls.close()}
      >
        {isTall ? (
          <View
            style={[styles.tallBody, { height: height * TALL_HEIGHT_RATIO }]}
          >
            {content}
          </View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={commonStyles.shrink}
            contentContainerStyle={styles.body}
          >
            {content}
          </ScrollView>
        )}
      </View>
    </ActionSheet>
  );
}

function SheetHeading({ title, subtitle, icon, tone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { close } = useSheet();
  return (
    <View style={styles.heading}>
      {icon ? <IconTile icon={icon} tone={tone} size="large" /> : null}
      <TitleBlock
        role="heading"
        variant="heading"
        title={title}
        subtitle={subtitle}
        style={!icon && styles.titleBesideClose}
      />
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('common.close')}
        onPress={() => close()}
        style={styles.close}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  sheet: {
    maxWidth: size.contentMaxWidth,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 0,
    backgroundColor: colors.border,
  },
  body: { padding: spacing.gutter, paddingTop: 0, gap: spacing.gap },
  tallBody: {
    flexShrink: 1,
    paddingHorizontal: spacing.gutter,
    gap: spacing.gap,
  },
  heading: { minHeight: size.touchTarget, paddingTop: 14, gap: spacing.gap },
  titleBesideClose: { paddingRight: size.touchTarget },
  close: { position: 'absolute', top: spacing.xs, right: -spacing.sm },
}));
