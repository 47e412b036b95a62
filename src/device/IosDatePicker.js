import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toCalendarDate } from '../core/calendarDate.js';
import { createPickerDates } from './pickerDates.js';

/** The colors of an iOS system sheet, which the native wheels are drawn for. */
const LIGHT_COLORS = { sheet: '#FFFFFF', title: '#000000', action: '#0040DD' };
const DARK_COLORS = { sheet: '#1C1C1E', title: '#FFFFFF', action: '#409CFF' };

function SheetButton({ label, color, isPrimary, onPress }) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={[styles.label, isPrimary && styles.bold, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

/** iOS has no date dialog: its wheels report every turn, so a sheet confirms. */
export function IosDatePicker(props) {
  const { labels, isDark, locale, onConfirm, onCancel } = props;
  const { value: initialDate, ...limits } = createPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const insets = useSafeAreaInsets();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onCancel}
          style={[
            styles.sheet,
            { backgroundColor: colors.sheet, paddingBottom: insets.bottom },
          ]}
        >
          <Text
            accessibilityRole="header"
            numberOfLines={2}
            style={[styles.title, styles.bold, { color: colors.title }]}
          >
            {labels.title}
          </Text>
          <DateTimePicker
            {...limits}
            value={selectedDate}
            mode="date"
            display="spinner"
            locale={locale}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(event, date) => setSelectedDate(date)}
            style={styles.wheels}
          />
          <View style={styles.buttonRow}>
            <SheetButton
              label={labels.cancel}
              color={colors.action}
              onPress={onCancel}
            />
            <SheetButton
              isPrimary
              label={labels.confirm}
              color={colors.action}
              onPress={() => onConfirm(toCalendarDate(selectedDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  sheet: {
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  title: { padding: 16, fontSize: 17, textAlign: 'center' },
  wheels: { alignSelf: 'center' },
  buttonRow: { flexDirection: 'row', padding: 8 },
  button: { flex: 1, minHeight: 52, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  label: { fontSize: 17, textAlign: 'center' },
  bold: { fontWeight: '600' },
});
