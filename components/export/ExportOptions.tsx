import clamp from 'lodash/clamp';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '@/components/result/useCopyText';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useCalculation } from '@/src/context/CalculationContext';
import { useActiveReport } from '@/src/context/useActiveReport';
import { useFileExport } from '@/src/context/useFileExport';
import { SPACING } from '@/src/services/theme/tokens';

import { ExportOptionRow } from './ExportOptionRow';
import { ExportPreview } from './ExportPreview';

/** In points. A calculation always has the smallest preview. */
const MIN_PREVIEW_HEIGHT = 190;
const MAX_PREVIEW_HEIGHT = 400;

/** In points: the height that the rest of the sheet and a strip of the screen above it need. */
const RESERVED_HEIGHTS = { portrait: 330, landscape: 110 };

export function ExportOptions({ onCopy }: { readonly onCopy: () => void }): ReactNode {
  const isPlot = useCalculation().evaluation.status === 'plot';
  const report = useActiveReport();
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const { pendingFormat, exportFile } = useFileExport(cardRef);
  const copyText = useCopyText();
  const { isLandscape, safeHeight } = useScreenLayout();

  const availableHeight = safeHeight - RESERVED_HEIGHTS[isLandscape ? 'landscape' : 'portrait'];
  const previewHeight = isPlot
    ? clamp(availableHeight, MIN_PREVIEW_HEIGHT, MAX_PREVIEW_HEIGHT)
    : MIN_PREVIEW_HEIGHT;
  const isReady = report !== null && pendingFormat === null;

  async function copyReport(text: string): Promise<void> {
    await copyText(text, 'Copied as text');
    onCopy();
  }

  return (
    <View style={isLandscape ? styles.columns : styles.stack}>
      <View style={isLandscape ? styles.previewColumn : styles.previewRow}>
        <ExportPreview report={report} height={previewHeight} cardRef={cardRef} />
      </View>
      <View style={isLandscape && styles.optionColumn}>
        <ExportOptionRow
          icon="image-outline"
          title="PNG image"
          subtitle="For slides, notes and messages"
          isEnabled={isReady}
          isBusy={pendingFormat === 'png'}
          onPress={() => report && exportFile(report, 'png')}
        />
        <ExportOptionRow
          icon="file-document-outline"
          title="PDF"
          subtitle="One page on white, ready to print"
          isEnabled={isReady}
          isBusy={pendingFormat === 'pdf'}
          onPress={() => report && exportFile(report, 'pdf')}
        />
        <ExportOptionRow
          icon="content-copy"
          title="Copy as text"
          subtitle="The expression, its values and results"
          isEnabled={isReady}
          onPress={() => report && copyReport(report.clipboardText)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  previewRow: { paddingHorizontal: SPACING.lg },
  columns: { flexDirection: 'row', alignItems: 'center' },
  previewColumn: { flex: 1, marginLeft: SPACING.lg },
  optionColumn: { flex: 1 },
});
