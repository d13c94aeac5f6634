import {memo} from 'react';
import {useStrings} from '../../shared/i18n';
import {Icon, IconOnlyButton, TextField, useLargeText} from '../../shared/ui';

interface Props {
  query: string;
  onChange(query: string): void;
}

export const SearchField = memo(function SearchField({query, onChange}: Props) {
  const {list} = useStrings();
  return (
    <TextField
      labelHidden
      label={list.search}
      placeholder={useLargeText() ? list.search : list.searchHint}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={query}
      onChangeText={onChange}
      before={<Icon name="search" size={21} tone="secondary" />}
      after={
        query !== '' && (
          <IconOnlyButton icon="close" label={list.clearSearch} onPress={() => onChange('')} />
        )
      }
    />
  );
});
