export function createImageResizer(fileSystem) {
  return {
    async resizePhoto(uri, maxEdgePx) {
      const image = await createImageBitmap(fileSystem.readBlob(uri));
      const longEdgePx = Math.max(image.width, image.height);
      const scale = Math.min(1, maxEdgePx / longEdgePx);
      const canvas = new OffscreenCanvas(
        Math.round(image.width * scale),
        Math.round(image.height * scale),
      );
      canvas
        .getContext('2d')
        .drawImage(image, 0, 0, canvas.width, canvas.height);
      const blob = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: 0.8,
      });
      return { uri: await fileSystem.writeCacheFile(blob) };
    },
  };
}
