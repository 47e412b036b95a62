import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { attachFile } from '../../../controllers/attachments.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { AttachmentLayout } from './attachment/AttachmentLayout.js';

function FilePreview({ attachment }) {
  const { formatBytes } = useFormatters();
  const isImage = attachment.mimeType.startsWith('image/');
  return (
    <RowGroup>
      <ListRow
        icon={isImage ? 'image-outline' : 'document-text-outline'}
        title={attachment.fileName}
        subtitle={formatBytes(attachment.sizeBytes)}
      />
    </RowGroup>
  );
}

export function FileInput({ question, input, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const source = {
    icon: 'document-attach-outline',
    label: t('interview.file.choose'),
    replaceLabel: t('interview.file.replace'),
    onPress: () => dispatch(attachFile(question.id)),
  };

  return (
    <AttachmentLayout
      question={question}
      input={input}
      error={error}
      sources={[source]}
      Preview={FilePreview}
    />
  );
}
