import type * as en from '../en/safeguarding';
import type { Translation } from '../translation';

export const safeguarding: Translation<typeof en.safeguarding, 'tr'> = {};

export const safeguardingErrors: Translation<typeof en.safeguardingErrors, 'tr'> = {};

export const safeguardingNotices: Translation<typeof en.safeguardingNotices, 'tr'> = {
  lead_unchecked: {
    title: 'Bir sorumlunun DBS kontrolü gerekebilir',
    body: '{{when}} görevini yöneten kişinin kayıtlı uygun bir kontrolü yok.',
  },
  children_limit_near: {
    title: 'Bir gönüllüye yakında DBS kontrolü gerekecek',
    body: 'Kontrolsüz izin verilen 30 günde 3 gün sınırına ulaştı. Kim olduğunu “İlgi bekleyenler”de görebilirsiniz.',
  },
  concern_raised: {
    title: 'Bir endişe bildirildi',
    body: 'Lütfen en kısa sürede okuyun.',
  },
  concern_needs_contact: {
    title: 'Bir adım daha var',
    body: 'Gönderdiğiniz konuyla ilgilenebilecek bir koordinatör yok. Lütfen belirtilen kişilerden biriyle görüşün.',
  },
  visit_no_check_in: {
    title: 'Gönüllülerden haber alamadık',
    body: '{{when}} için kimse başladığını bildirmedi. Bağlantıları olmayabilir. Gönüllü sizseniz başladığınızı bildirin veya organizatörü arayın.',
  },
  visit_partner_missing: {
    title: 'İki gönüllüden birinden haber alamadık',
    body: '{{when}} için yalnızca bir gönüllü başladığını bildirdi. Diğerinin bağlantısı olmayabilir. Kimse orada yalnız kalmamalı.',
  },
  visit_no_check_out: {
    title: 'Herkesten haber alamadık',
    body: '{{when}} için bitirdiğini bildirmeyen biri var. Bağlantısı olmayabilir. Bu sizseniz bitirdiğinizi bildirin veya organizatörü arayın.',
  },
  visit_overdue: {
    title: 'Bir gönüllüden haber alamadık',
    body: '{{when}} için başlama veya bitirme bildirimi eksik. Bağlantısı olmayabilir. Lütfen her şeyin yolunda olup olmadığını öğrenin.',
  },
  visit_escalated: {
    title: 'Bir gönüllüden hâlâ haber yok',
    body: '{{when}} için verilen uyarı 30 dakikadır yanıtsız. Lütfen gönüllüleri ve organizatörü arayın.',
  },
  visit_start_rejected: {
    title: 'Bir gönüllü beklenmedik şekilde orada olabilir',
    body: '{{when}} için çevrimdışı kaydedilen başlama bildirimi kabul edilemedi. Lütfen her şeyin yolunda olup olmadığını hemen öğrenin.',
  },
};
