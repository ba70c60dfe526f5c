import type { ReactNode } from 'react';
import { useLocalization } from '../hooks/contexts';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { getText } = useLocalization();
  const clearButton = (
    <IconButton
      icon="close-circle"
      iconSize={18}
      color="textMuted"
      label={getText('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isFilled
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={props.value !== '' && clearButton}
      {...props}
    />
  );
}
