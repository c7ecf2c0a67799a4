import type * as en from '../en/dates';
import type { Translation } from '../translation';

export const dates: Translation<typeof en.dates, 'tr'> = {
  count_one: '{{count}} hurma',
  count_other: '{{count}} hurma',
  privateNote: 'Teşekkürler. Bunları yalnızca siz ve koordinatörler görebilirsiniz.',
  explanation:
    'Hurma, size teşekkür etme şeklimiz: geldiğiniz için bir, her tam saat için bir tane daha; görev başına en çok beş.',
  emptyTitle: 'Henüz hurmanız yok',
  awaitingFeedback: 'Görüşünüzü bekleyenler',
  collect: 'Hurmalarınız için nasıl geçtiğini anlatın',
  statement: 'Gönüllülük belgem',
};
