import type { ReactNode } from 'react';

import { ClearHistoryButton } from '@/components/history/ClearHistoryButton';
import { HistoryList } from '@/components/history/HistoryList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function HistoryScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="History">
        <ClearHistoryButton />
      </ScreenHeader>
      <HistoryList />
    </Screen>
  );
}
