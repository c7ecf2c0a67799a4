import HandHeart from 'lucide-react-native/icons/hand-heart';
import Share2 from 'lucide-react-native/icons/share-2';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';

export function RecruitButtons({ taskId }: { taskId: string }) {
  const { t } = useI18n();
  return (
    <Row wrap>
      <Column minWidth="content">
        <Button icon={Share2} label={t('roster.manage.share')} href={`/tasks/${taskId}/share`} />
      </Column>
      <Column minWidth="content">
        <Button icon={HandHeart} label={t('outreach.ask.title')} href={`/organise/${taskId}/ask`} />
      </Column>
    </Row>
  );
}
