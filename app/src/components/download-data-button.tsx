import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useDownload } from '../data/use-download';
import { useI18n } from '../i18n/use-i18n';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';

export function DownloadDataButton() {
  const { t } = useI18n();
  const download = useDownload();
  const [isSaved, setIsSaved] = useState(false);

  async function downloadData() {
    setIsSaved(false);
    const result = await download.run('/api/me/export', 'my-data.json');
    setIsSaved(result.ok);
  }

  return (
    <Stack gap="sm">
      <Button icon={Download} label={t('privacy.download')} onPress={downloadData} />
      <ErrorBanner error={download.error} />
      {isSaved && <Banner tone="success" message={t('privacy.downloaded')} />}
    </Stack>
  );
}
