import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { useDownload } from '../data/use-download';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { useAction } from '../ui/use-action';
import { renderPrintDocument, type PrintDocument } from './print-document';

interface ExportBarProps {
  /** The screen requests it in parallel with its data, before this bar mounts. */
  communityName: string;
  createDocument: () => PrintDocument;
  csv?: { path: string; fileName: string };
}

/** A screen's footer with Print and, if `csv` is given, a button that downloads it. */
export function ExportBar({ communityName, createDocument, csv }: ExportBarProps) {
  const { t, locale } = useI18n();
  const { printHtml } = useDevice();
  const print = useAction(() => printHtml(renderPrintDocument(createDocument(), communityName, locale)));
  const download = useDownload();
  return (
    <>
      <ErrorBanner error={print.error ?? download.error} />
      <Row wrap>
        <Column minWidth="content">
          <Button variant="filled" icon={Printer} label={t('reports.print')} onPress={print.run} />
        </Column>
        {csv && (
          <Column minWidth="content">
            <Button
              icon={Download}
              label={t('reports.downloadCsv')}
              onPress={() => download.run(csv.path, csv.fileName)}
            />
          </Column>
        )}
      </Row>
    </>
  );
}
