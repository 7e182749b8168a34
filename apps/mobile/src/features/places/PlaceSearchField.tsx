import { MAX_PLACE_QUERY_CHARACTERS } from '@streetglow/api/contracts/places';
import type { Coordinate } from '@streetglow/core/geometry';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Place } from '../../data/place-search.ts';
import { SearchField } from '../../ui/SearchField.tsx';
import { colors, radii, spacing } from '../../ui/tokens.ts';
import { PlaceResults } from './PlaceResults.tsx';
import { usePlaceSearch } from './use-place-search.ts';

export type PlaceSearchHandle = { closeSearch(): void };

type PlaceSearchFieldProps = {
  ref?: Ref<PlaceSearchHandle>;
  /** Results near this position rank higher and show their distance from it. */
  center: Coordinate | null;
  onSelect: (place: Place) => void;
  label?: string;
  /** What the user can do instead, shown under "Search unavailable". */
  unavailableHint?: string;
  /** A control beside the field. */
  trailing?: ReactNode;
  /** Shown under the field while it is empty, where the results otherwise are. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The results scroll when the parent limits the height. Choosing one clears the field and closes the keyboard. */
export function PlaceSearchField({
  ref,
  center,
  onSelect,
  label = 'Search places',
  unavailableHint = 'You can still move the map.',
  trailing,
  children,
  style,
}: PlaceSearchFieldProps): ReactNode {
  const [text, setText] = useState('');
  const searchText = text.trim();
  const search = usePlaceSearch(searchText, center);

  function closeSearch(): void {
    setText('');
    Keyboard.dismiss();
  }

  function selectPlace(place: Place): void {
    closeSearch();
    onSelect(place);
  }

  function selectFirstResult(): void {
    const firstPlace = search.places?.[0];
    if (firstPlace && !search.isSearching) selectPlace(firstPlace);
  }

  useImperativeHandle(ref, () => ({ closeSearch }));

  return (
    <View style={[styles.container, style]}>
      <View style={styles.fieldRow}>
        <SearchField
          label={label}
          value={text}
          maxLength={MAX_PLACE_QUERY_CHARACTERS}
          onChangeText={setText}
          onSubmitEditing={selectFirstResult}
          containerStyle={styles.field}
        />
        {trailing}
      </View>
      {searchText === '' ? (
        children
      ) : (
        <ScrollView aria-label="Search results" keyboardShouldPersistTaps="handled" style={styles.results}>
          <PlaceResults search={search} center={center} unavailableHint={unavailableHint} onSelect={selectPlace} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  field: { flex: 1 },
  results: {
    flexGrow: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
