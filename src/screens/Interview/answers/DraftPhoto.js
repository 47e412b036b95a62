import { getAttachmentUri } from '../../../controllers/attachments.js';
import { useThunkResult } from '../../../hooks/useThunkResult.js';
import { Photo } from './Photo.js';

/** A photo of the open interview. */
export function DraftPhoto({ attachment, isThumbnail }) {
  const { data: uri } = useThunkResult(getAttachmentUri, attachment);
  return <Photo uri={uri} isThumbnail={isThumbnail} />;
}
