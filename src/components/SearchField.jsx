import {IconButton} from './IconButton';
import {TextField} from './TextField';

export function SearchField({label, value, onChangeText, ...props}) {
  return (
    <TextField
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.3}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryLabel"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
