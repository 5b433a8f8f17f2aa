import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export interface SearchFieldProps extends InputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_SEARCH_LENGTH = 100;

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { placeholder, value, onChangeText } = props;
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
