import type * as en from '../en/dates';
import type { Translation } from '../translation';

export const dates: Translation<typeof en.dates, 'ar'> = {
  count_zero: 'لا تمرات',
  count_one: 'تمرة واحدة',
  count_two: 'تمرتان',
  count_few: '{{count}} تمرات',
  count_many: '{{count}} تمرة',
  count_other: '{{count}} تمرة',
  privateNote: 'شكرًا لك. لا تظهر تمراتك إلا لك وللمنسّقين.',
  explanation: 'نشكرك بالتمر: تمرة للحضور وتمرة عن كل ساعة كاملة، حتى خمس تمرات في المهمة الواحدة.',
  emptyTitle: 'لا تمرات بعد',
  awaitingFeedback: 'بانتظار رأيك',
  collect: 'تصلك تمراتك بعد إبداء رأيك',
};
