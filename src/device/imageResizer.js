import ImageResizer from '@bam.tech/react-native-image-resizer';

const JPEG_QUALITY = 80;
/** The library applies the EXIF orientation before this rotation. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_METADATA = false;

export const imageResizer = {
  async resizePhoto(uri, maxEdgePx) {
    const photo = await ImageResizer.createResizedImage(
      uri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri: photo.uri };
  },
};
