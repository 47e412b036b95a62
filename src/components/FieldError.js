import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { commonStyles } from '../theme/commonStyles.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-label={message} style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="captionStrong" color="error" style={commonStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
