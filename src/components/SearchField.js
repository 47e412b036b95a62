import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const label = t('common.search');
  return (
    <TextField
      isRounded
      icon="search"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      accessory={
        value ? (
          <IconButton
            icon="close-circle"
            color="outline"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
