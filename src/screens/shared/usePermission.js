import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../components/toast.js';
import {
  openPermissionSettings,
  requestPermission,
} from '../../controllers/permissions.js';
import { selectPermissions } from '../../redux/deviceSlice.js';

export const PERMISSION_ICONS = {
  location: 'location-outline',
  notifications: 'notifications-outline',
};

/** `name` is 'location' or 'notifications'. */
export function usePermission(name) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(state => selectPermissions(state)[name]);
  const showFailure = () => showToast(t('permissions.failed'), 'error');
  return {
    status,
    isGranted: status === 'allowed' || status === 'approximate',
    request: () => dispatch(requestPermission(name)).catch(showFailure),
    openSettings: () =>
      dispatch(openPermissionSettings(name)).catch(showFailure),
  };
}
