import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { attachPhoto } from '../../../controllers/attachments.js';
import { MIN_CAPTURE_BYTES } from '../../../core/index.js';
import { selectFreeBytes } from '../../../redux/deviceSlice.js';
import { DraftPhoto } from '../answers/DraftPhoto.js';
import { AttachmentLayout } from './attachment/AttachmentLayout.js';

export function PhotoInput({ question, input, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const freeBytes = useSelector(selectFreeBytes);
  const isStorageFull = freeBytes !== null && freeBytes < MIN_CAPTURE_BYTES;

  const sources = [
    {
      icon: 'camera-outline',
      label: t('interview.photo.take'),
      replaceLabel: t('interview.photo.retake'),
      isDisabled: isStorageFull,
      onPress: () => dispatch(attachPhoto(question.id, 'camera')),
    },
    {
      icon: 'images-outline',
      label: t('interview.photo.fromGallery'),
      replaceLabel: t('interview.photo.gallery'),
      isDisabled: isStorageFull,
      onPress: () => dispatch(attachPhoto(question.id, 'gallery')),
    },
  ];

  return (
    <AttachmentLayout
      question={question}
      input={input}
      error={error}
      sources={sources}
      Preview={DraftPhoto}
    />
  );
}
