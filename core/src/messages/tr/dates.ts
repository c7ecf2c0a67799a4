import type * as en from '../en/dates';
import type { Translation } from '../translation';

export const dates: Translation<typeof en.dates, 'tr'> = {
  count_one: '{{count}} hurma',
  count_other: '{{count}} hurma',
  privateNote: 'Teşekkürler. Bunları yalnızca siz ve koordinatörler görebilirsiniz.',
  explanation:
    'Size hurmayla teşekkür ediyoruz: geldiğiniz için bir hurma, her tam saat için bir tane daha. Bir görevde en fazla beş hurma verilir.',
  emptyTitle: 'Henüz hurmanız yok',
  awaitingFeedback: 'Değerlendirmenizi bekleyenler',
  collect: 'Nasıl geçtiğini anlatın, hurmalarınızı alın',
};
