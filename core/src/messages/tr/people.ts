import type * as en from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof en.people, 'tr'> = {};

export const peopleErrors: Translation<typeof en.peopleErrors, 'tr'> = {};

export const peopleNotices: Translation<typeof en.peopleNotices, 'tr'> = {
  tasks_inherited: {
    title: 'Size görev devredildi',
    body: 'Bir organizatör artık görevleriyle ilgilenemiyor. Size devredilen görev sayısı: {{total}}.',
  },
  lead_vacant: {
    title: 'Bir görevi yönetecek biri gerekiyor',
    body: '{{when}} görevini yönetecek kimse kalmadı. Bir organizatör üstlenmezse görev iptal edilecek.',
  },
  lead_awaited: {
    title: 'Lütfen yeni sorumluyu bekleyin',
    body: '{{when}} görevini şu an yönetecek kimse yok. Organizatör olmadan başlamayın ve devam etmeyin.',
  },
  role_changed: {
    title: 'Rolünüz değişti',
    body: 'Artık neler yapabileceğinizi görmek için uygulamayı açın.',
  },
  account_paused: {
    title: 'Hesabınız askıya alındı',
    body: 'Nedenini ve kime başvurabileceğinizi görmek için uygulamayı açın.',
  },
  account_restored: {
    title: 'Tekrar hoş geldiniz',
    body: 'Hesabınız yeniden etkin. Görev alabilirsiniz.',
  },
  dbs_recorded: {
    title: 'DBS kontrolünüz kaydedildi',
    body: '{{day}} gününün sonuna kadar geçerli.',
  },
  dbs_removed: {
    title: 'Kaydınız değişti',
    body: 'Bazı görevler şimdilik size kapalı. Bir koordinatörden bilgi alabilirsiniz.',
  },
  dbs_expiring: {
    title: 'DBS kontrolünüzü yenileme zamanı',
    body: 'Son geçerlilik günü: {{day}}. Bir koordinatör yenilemenize yardımcı olabilir.',
  },
  dbs_renewal_due: {
    title: 'Bir DBS kontrolü yenilenmeli',
    body: 'Bir kişinin kontrolü için son gün: {{day}}. Kim olduğunu “İlgi bekleyenler”de görebilirsiniz.',
  },
  dbs_requested: {
    title: 'Biri DBS kontrolü hakkında bilgi istiyor',
    body: 'Kim olduğunu “İlgi bekleyenler”de görebilirsiniz.',
  },
};
