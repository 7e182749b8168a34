import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton.tsx';
import { TextField, type TextFieldProps } from './TextField.tsx';

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps): ReactNode {
  const clearButton = (
    <IconButton
      icon={X}
      label="Clear search"
      variant="plain"
      color="textSecondary"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      icon={Search}
      isLabelHidden
      isCompact
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
