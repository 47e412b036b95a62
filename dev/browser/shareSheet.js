/** Shares a file by downloading it. */
export function createShareSheet(fileSystem) {
  return {
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = fileSystem.getUri(path);
      link.download = path.split('/').at(-1);
      link.click();
    },
  };
}
