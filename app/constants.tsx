import { useState, type ReactNode } from 'react';

import { ConstantList } from '@/components/constants/ConstantList';
import { SearchField } from '@/components/constants/SearchField';
import { KeyboardAvoidingArea } from '@/components/lists/KeyboardAvoidingArea';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function ConstantsScreen(): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <ScreenHeader title="Constants" />
      <SearchField query={query} onChange={setQuery} />
      <KeyboardAvoidingArea>
        <ConstantList query={query} />
      </KeyboardAvoidingArea>
    </Screen>
  );
}
