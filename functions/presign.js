// Shared with admin/. Imports no Firebase package.
import { AwsV4Signer } from 'aws4fetch';

/** The store checks the expiry when a request starts, not when it ends. */
const URL_LIFETIME_SECONDS = 15 * 60;

const SETTING_NAMES = [
  'MEDIA_BUCKET_URL',
  'MEDIA_REGION',
  'MEDIA_ACCESS_KEY_ID',
  'MEDIA_SECRET_ACCESS_KEY',
];

/** Reads the address and keys of the S3-compatible store from `environment`. */
export function readMediaStoreSettings(environment) {
  const missingNames = SETTING_NAMES.filter(name => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `The media store is not configured: set ${missingNames.join(', ')}.`,
    );
  }
  return {
    bucketUrl: environment.MEDIA_BUCKET_URL.replace(/\/+$/, ''),
    region: environment.MEDIA_REGION,
    accessKeyId: environment.MEDIA_ACCESS_KEY_ID,
    secretAccessKey: environment.MEDIA_SECRET_ACCESS_KEY,
  };
}

async function presignUrl({ bucketUrl, ...credentials }, remoteKey, request) {
  const segments = remoteKey.split('/');
  if (segments.some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`remoteKey "${remoteKey}" has an empty or dot segment.`);
  }
  const objectPath = segments.map(encodeURIComponent).join('/');
  const signer = new AwsV4Signer({
    ...credentials,
    ...request,
    url: `${bucketUrl}/${objectPath}?X-Amz-Expires=${URL_LIFETIME_SECONDS}`,
    service: 's3',
    signQuery: true,
    allHeaders: true,
  });
  const { url } = await signer.sign();
  return url.toString();
}

/** Returns a URL that accepts a PUT of exactly this content type and length. */
export function presignUpload(settings, { remoteKey, mimeType, sizeBytes }) {
  return presignUrl(settings, remoteKey, {
    method: 'PUT',
    headers: { 'Content-Type': mimeType, 'Content-Length': String(sizeBytes) },
  });
}

export function presignDownload(settings, remoteKey) {
  return presignUrl(settings, remoteKey, { method: 'GET' });
}
