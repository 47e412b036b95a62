import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { loadStorageUsage } from '../../controllers/storageUsage.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useThunkResult } from '../../hooks/useThunkResult.js';

export function StorageRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes } = useFormatters();
  const { data: usage, error, reload } = useThunkResult(loadStorageUsage);

  /** Measures again on the way back, since that screen can free space. */
  function openStorage() {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      reload();
    });
    navigation.navigate('Storage');
  }

  const placeholder = error ? t('storage.loadFailed') : t('storage.measuring');
  return (
    <ListRow
      icon="server-outline"
      title={t('storage.title')}
      subtitle={
        usage
          ? [
              t('storage.used', { size: formatBytes(usage.usedBytes) }),
              usage.freeBytes !== null &&
                t('storage.free', { size: formatBytes(usage.freeBytes) }),
            ]
              .filter(Boolean)
              .join(' · ')
          : placeholder
      }
      onPress={openStorage}
    />
  );
}
