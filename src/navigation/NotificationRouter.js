import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import {
  notificationTargetCleared,
  selectNotificationTarget,
} from '../redux/deviceSlice.js';
import { selectInterviewStatus } from '../redux/interviewSelectors.js';

function getTargetRoute({ type, id }) {
  return type === 'assignment'
    ? { name: 'SurveyDetail', params: { surveyId: id } }
    : { name: 'Progress' };
}

/**
 * Opens the screen of a tapped notification. It is mounted with the first
 * signed-in route, so a tap that launches the app waits in the store until
 * then. A tap during an interview only brings the app forward.
 */
export function NotificationRouter() {
  const navigation = useNavigation();
  const store = useStore();
  const target = useSelector(selectNotificationTarget);

  useEffect(() => {
    if (!target) {
      return;
    }
    store.dispatch(notificationTargetCleared());
    if (selectInterviewStatus(store.getState()) === 'closed') {
      const [firstRoute] = navigation.getState().routes;
      navigation.reset({
        index: 1,
        routes: [firstRoute, getTargetRoute(target)],
      });
    }
  }, [navigation, store, target]);

  return null;
}
