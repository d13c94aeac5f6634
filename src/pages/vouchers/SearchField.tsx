import {memo} from 'react';
import {selectVouchers} from '../../entities/voucher';
import {prepareSearch} from '../../features/find-vouchers';
import {useStrings} from '../../shared/i18n';
import {useAppStore} from '../../shared/store';
import {Icon, IconOnlyButton, TextField, useLargeText} from '../../shared/ui';

interface Props {
  query: string;
  onChange(query: string): void;
}

export const SearchField = memo(function SearchField({query, onChange}: Props) {
  const {list} = useStrings();
  const store = useAppStore();
  return (
    <TextField
      labelHidden
      label={list.search}
      placeholder={useLargeText() ? list.search : list.searchHint}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={query}
      onFocus={() => void prepareSearch(selectVouchers(store.getState()))}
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
