import { foldText } from '@kerbline/domain';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { getCountryNames } from '../../i18n/countryNames';
import { BottomSheet, Divider, EmptyState, ListItem, SearchField } from '../ui';

function listCountries(language) {
  return getCountries()
    .map((code) => ({ code, names: getCountryNames(code, language), prefix: `+${getCountryCallingCode(code)}` }))
    .filter(({ names }) => names.length > 0)
    .map((country) => ({ ...country, searchText: foldText([...country.names, country.prefix].join(' ')) }))
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
}

/** A searchable list of countries with their calling codes. `onSelect` receives the ISO code. */
export function CountrySheet({ onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const [countries] = useState(() => listCountries(i18n.language));
  const [searchText, setSearchText] = useState('');
  const foldedSearchText = foldText(searchText);

  return (
    <BottomSheet title={t('form.countryTitle')} isScrollable={false} onClose={onClose}>
      <SearchField label={t('form.countrySearch')} value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={countries.filter((country) => country.searchText.includes(foldedSearchText))}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={t('form.noCountryTitle')} message={t('form.noCountryMessage')} />
        }
        renderItem={({ item }) => (
          <ListItem title={item.names[0]} value={item.prefix} onPress={() => onSelect(item.code)} />
        )}
      />
    </BottomSheet>
  );
}
