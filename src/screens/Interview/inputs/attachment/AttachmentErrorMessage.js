import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../../components/Banner.js';
import { openPermissionSettings } from '../../../../controllers/permissions.js';
import { InputError } from '../../controls/InputError.js';
import { ScrollTarget } from '../../scrolling/ScrollTarget.js';

export function AttachmentErrorMessage({ question, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (error?.code !== 'camera-denied') {
    return <InputError question={question} error={error} />;
  }
  return (
    <ScrollTarget trigger={error}>
      <Banner
        isAnnounced
        tone="warning"
        icon="camera-outline"
        title={t('interview.photo.cameraDeniedTitle')}
        message={t('interview.photo.cameraDeniedMessage')}
        action={{
          label: t('interview.photo.openSettings'),
          onPress: () => dispatch(openPermissionSettings('camera')),
        }}
      />
    </ScrollTarget>
  );
}
