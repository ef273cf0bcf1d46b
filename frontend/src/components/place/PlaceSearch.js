import { MAX_ADDRESS_LENGTH } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { ScrollScreen, SearchField, Typography } from '../ui';
import { PlaceSuggestions } from './PlaceSuggestions';
import { RecentPlaces } from './RecentPlaces';

/** The search step of PlacePicker. Children are above the recent addresses, and below the suggestions. */
export function PlaceSearch({ header, inputRef, text, origin, reference, onChangeText, onSelect, children }) {
  const { t } = useTranslation();
  const searchText = text.trim();
  const searchHeader = (
    <>
      {header}
      <SearchField
        ref={inputRef}
        label={t('place.searchLabel')}
        value={text}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
        style={styles.searchField}
        onChangeText={onChangeText}
      />
    </>
  );
  return (
    <ScrollScreen header={searchHeader}>
      {searchText !== '' && (
        <PlaceSuggestions text={searchText} origin={origin} reference={reference} onSelect={onSelect} />
      )}
      {children}
      {searchText === '' && <RecentPlaces reference={reference} onSelect={onSelect} />}
      <Typography variant="caption" color="textSecondary" align="center">
        {t('place.attribution')}
      </Typography>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
