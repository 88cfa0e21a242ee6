import {
  createFileName,
  type FileFormat,
  MIME_TYPES,
  selectPageSize,
} from '@/src/services/export/exportFile';
import type { Report } from '@/src/services/export/report';
import { createReportHtml } from '@/src/services/export/reportHtml';
import type { ViewRef } from '@/src/services/services';

import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';
import { useExclusiveAction } from './useExclusiveAction';
import { useIsMountedRef } from './useIsMountedRef';

interface FileExport {
  /** Non-null from the tap until the share sheet closes. */
  readonly pendingFormat: FileFormat | null;
  readonly exportFile: (report: Report, fileFormat: FileFormat) => void;
}

const FAILURE_MESSAGES: Record<FileFormat, string> = {
  png: 'Couldn’t export the image. Try again.',
  pdf: 'Couldn’t export the PDF. Try again.',
};

/** `cardRef` holds the view that a PNG shows. Unmounting the caller cancels an export. */
export function useFileExport(cardRef: ViewRef): FileExport {
  const { fileExporter } = useServices();
  const showToast = useShowToast();
  const { pendingRequest, runAction } = useExclusiveAction<FileFormat>();
  const isMountedRef = useIsMountedRef();

  function writeFile(report: Report, fileFormat: FileFormat): Promise<string> {
    const date = new Date();
    const fileName = createFileName(report.title, date, fileFormat);
    if (fileFormat === 'png') return fileExporter.capturePng(cardRef, fileName);

    const pageSize = selectPageSize(new Intl.DateTimeFormat().resolvedOptions().locale);
    return fileExporter.printPdf(createReportHtml(report, date, pageSize), pageSize, fileName);
  }

  async function writeAndShareFile(report: Report, fileFormat: FileFormat): Promise<void> {
    try {
      const uri = await writeFile(report, fileFormat);
      if (isMountedRef.current) await fileExporter.shareFile(uri, MIME_TYPES[fileFormat]);
    } catch {
      if (isMountedRef.current) showToast(FAILURE_MESSAGES[fileFormat]);
    }
  }

  return {
    pendingFormat: pendingRequest,
    exportFile: (report, fileFormat) =>
      runAction(fileFormat, () => writeAndShareFile(report, fileFormat)),
  };
}
