import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { createStyleHook } from '../../../theme/createStyleHook.js';
import { radius, spacing } from '../../../theme/tokens.js';

/** Shows an empty frame while `uri` is null. */
export function Photo({ uri, isThumbnail = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Image
      accessible
      role="img"
      aria-label={t('interview.photo.preview')}
      source={uri ? { uri } : undefined}
      resizeMode={isThumbnail ? 'cover' : 'contain'}
      resizeMethod="resize"
      style={[styles.frame, isThumbnail ? styles.thumbnail : styles.full]}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { aspectRatio: 4 / 3, backgroundColor: colors.neutralTint },
  full: { width: '100%', borderRadius: radius.card },
  thumbnail: { width: 112, marginTop: spacing.xs, borderRadius: radius.field },
}));
