import { NativeModules } from 'react-native';

test('asks the native module for a JPEG that is not enlarged and has no metadata', async () => {
  let nativeRequest;
  NativeModules.ImageResizer = {
    async createResizedImage(uri, width, height, format, ...options) {
      const [, mode, onlyScaleDown, , , keepMeta] = options;
      nativeRequest = { width, height, format, mode, onlyScaleDown, keepMeta };
      return { uri: `${uri}.jpg`, size: 1 };
    },
  };
  // The library reads its native module while it loads.
  const { imageResizer } = require('./imageResizer.js');

  const photo = await imageResizer.resizePhoto('file:///cache/a', 2048);

  expect(photo).toEqual({ uri: 'file:///cache/a.jpg' });
  expect(nativeRequest).toEqual({
    width: 2048,
    height: 2048,
    format: 'JPEG',
    mode: 'contain',
    onlyScaleDown: true,
    keepMeta: false,
  });
});
