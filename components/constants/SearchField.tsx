import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useListLayout } from '@/components/lists/useListLayout';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SPACING } from '@/src/services/theme/tokens';

interface SearchFieldProps {
  readonly query: string;
  readonly onChange: (query: string) => void;
}

/** In characters: twice the longest name. Bounds the cost of searching for pasted text. */
const MAX_QUERY_LENGTH = 100;

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { columnStyle } = useListLayout();
  return (
    <View style={[styles.field, columnStyle]}>
      <Icon name="magnify" />
      <AppTextInput
        role="searchbox"
        aria-label="Search constants"
        placeholder="Search by name, symbol or unit"
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADII.key,
    backgroundColor: palette.surface,
  },
  input: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.sm },
}));
