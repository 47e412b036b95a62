/**
 * One account's attachment files. Records hold paths relative to the account's
 * directory, because the iOS container moves when the app is upgraded.
 */
export class AttachmentRepository {
  constructor(fileSystem, directoryName) {
    this.fileSystem = fileSystem;
    this.directoryName = directoryName;
  }

  getDirectory() {
    return `${this.fileSystem.documentDirectory}/attachments/${this.directoryName}`;
  }

  getPath(relativePath) {
    return `${this.getDirectory()}/${relativePath}`;
  }

  getUri(relativePath) {
    return this.fileSystem.getUri(this.getPath(relativePath));
  }

  /** Copies `sourceUri` and returns the copy's relative path. */
  async importFile(sourceUri, fileName) {
    await this.fileSystem.copyFile(sourceUri, this.getPath(fileName));
    return fileName;
  }

  hasFile(relativePath) {
    return this.fileSystem.hasFile(this.getPath(relativePath));
  }

  deleteFile(relativePath) {
    return this.fileSystem.deletePath(this.getPath(relativePath));
  }

  /** Never rejects: a file that cannot be deleted now is removed at the next startup. */
  deleteFiles(attachments) {
    return Promise.allSettled(
      attachments.map(({ relativePath }) => this.deleteFile(relativePath)),
    );
  }

  async deleteFilesExcept(relativePaths) {
    for (const { name } of await this.listFiles()) {
      if (!relativePaths.has(name)) {
        await this.deleteFile(name);
      }
    }
  }

  listFiles() {
    return this.fileSystem.listFiles(this.getDirectory());
  }
}
