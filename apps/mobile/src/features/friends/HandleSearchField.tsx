import { MAX_HANDLE_SEARCH_CHARACTERS } from '@streetglow/api/contracts/profiles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../ui/SearchField.tsx';
import { spacing } from '../../ui/tokens.ts';

export function HandleSearchField(props: { value: string; onChangeText: (text: string) => void }): ReactNode {
  return (
    <SearchField
      label="Search by handle"
      maxLength={MAX_HANDLE_SEARCH_CHARACTERS}
      containerStyle={styles.field}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: spacing.sm, paddingHorizontal: spacing.screenMargin } });
