import type * as en from '../en/roster';
import type { Translation } from '../translation';

export const roster: Translation<typeof en.roster, 'tr'> = {};

export const rosterErrors: Translation<typeof en.rosterErrors, 'tr'> = {
  too_many_streams: 'Aynı anda çok fazla ekran açık. Birini kapatıp yeniden deneyin.',
  guests_not_allowed:
    'Çocuklarla, evde veya iki kişiyle yapılan ya da DBS kontrolü gereken görevlere misafir eklenemez.',
  task_not_active: 'Bu görev yayımlanmamış ya da sona ermiş.',
  organiser_not_active: 'Bu kişi şu anda görev düzenleyemiyor. Başka birini seçin.',
  lead_not_needed: 'Bu görev bir sorumlu beklemiyor.',
};

export const rosterNotices: Translation<typeof en.rosterNotices, 'tr'> = {
  task_assigned: {
    title: 'Size bir görev devredildi',
    body: 'Şu görevin organizatörü artık sizsiniz: {{when}}.',
  },
  task_assigned_without_lead: {
    title: 'Bir görev sorumluluğu üstlenmenizi bekliyor',
    body: 'Şu görevin organizatörü artık sizsiniz: {{when}}. Görevi açıp sorumluluğu üstlenin, yoksa iptal edilecek.',
  },
  task_unassigned: {
    title: 'Göreviniz devredildi',
    body: 'Bir koordinatör şu görevinizi başka bir organizatöre devretti: {{when}}.',
  },
};
