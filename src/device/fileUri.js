const FILE_SCHEME = 'file://';

export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The fs library strips the scheme of a URI but does not percent-decode it. */
export function convertToPath(pathOrUri) {
  return pathOrUri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(pathOrUri.slice(FILE_SCHEME.length))
    : pathOrUri;
}
