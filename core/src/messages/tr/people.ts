import type * as en from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof en.people, 'tr'> = {
  title: 'Kişiler',
  personTitle: 'Kişi',
  search: 'Ara',
  searchHint: 'Adın bir kısmı, telefonun veya e-postanın tamamı',
  groups: {
    all: 'Herkes',
    organisers: 'Organizatörler',
    dbs: 'DBS’si olanlar',
    suspended: 'Askıdakiler',
  },
  emptyTitle: 'Kimse bulunamadı',
  emptyMessage: 'Daha az harfle ya da adı başka bir alfabeyle yazmayı deneyin.',
  placeholder: 'Ayrıntılarını görmek için bir kişi seçin.',
  unnamed: 'Henüz adı yok',
  deleted: 'Hesap silindi',
  paused: 'Askıya alındı',
  joined: 'Katıldığı gün: {{day}}',
  appLanguage: 'Uygulama dili: {{language}}',
  speaks: 'Konuştuğu diller: {{languages}}',
  concerns: 'Bu kişiyle ilgili endişe bildirimleri',
  auditLink: 'Denetim kaydındaki işlemleri',
  dbs: {
    title: 'DBS kontrolü',
    statuses: {
      none: 'Kayıtlı kontrol yok',
      valid: 'DBS geçerli',
      expiring: 'DBS’nin süresi doluyor',
      expired: 'DBS’nin süresi doldu',
    },
    covers: 'Kimleri kapsıyor?',
    coverages: {
      adults: 'Yetişkinler',
      children: 'Çocuklar',
      both: 'Yetişkinler ve çocuklar',
    },
    coversHint:
      'Kapsamlı (enhanced) kontrol olmalı. Çocuklar için yasaklılar listesini (barred list) de içermeli.',
    expiry: 'Geçerli olduğu son gün',
    expiryHint: 'Gün, ay ve yıl; örneğin 31.01.2030. Birçok topluluk üç yılda bir yeniler.',
    validThrough: 'Son geçerlilik günü: {{day}}',
    alreadyExpired: '{{day}} geçtiği için bu kontrolün süresi dolmuş sayılacak.',
    verifiedBy: 'Kaydeden: {{name}}, {{day}}',
    record: 'DBS kontrolü kaydet',
    update: 'Kontrolü güncelle',
    save: 'Kontrolü kaydet',
    saved: 'DBS kaydı güncellendi.',
    noCopies: 'Belgeyi kendiniz görün. Kopyasını almayın, içeriğini not etmeyin.',
    remove: 'Kontrolü kaldır',
    removeQuestion: 'Bu DBS kontrolü kaldırılsın mı?',
    removeConfirm: 'Evet, kaldır',
    lostPlaces: 'Şu görevlerdeki yeri iptal edilecek',
    own: 'Kontrolünüzü başka bir koordinatör kaydetmeli. Tek koordinatör sizseniz sunucu yöneticisine başvurun.',
    requested: '{{day}} günü DBS kontrolü hakkında bilgi istedi',
    requestedFor: '“{{title}}” görevine yardım etmek istiyor.',
    requestHint: 'İletişime geçip nasıl başvuracağını anlatın.',
    dismissRequest: 'Yanıtlandı olarak işaretle',
    ask: 'DBS kontrolü hakkında bilgi iste',
    asked: 'DBS kontrolü hakkında bilgi istediniz. Bir koordinatör size ulaşacak.',
  },
  account: {
    title: 'Rol ve hesap',
    role: 'Rol',
    roleHints: {
      volunteer: 'Görev alır.',
      organiser: 'Ayrıca görev yayımlar ve gönüllülerini onaylar.',
      coordinator: 'Ayrıca herkesin bilgilerini, tüm ev adreslerini ve endişe bildirimlerini görür.',
    },
    changeRole: 'Rolü değiştir',
    roleQuestion: '{{name}} hangi rolde olsun?',
    saveRole: 'Rolü kaydet',
    roleSaved: 'Rol kaydedildi: {{role}}.',
    demotionWarning:
      'Görevleri bir koordinatöre geçecek; sorumlusu olduğu çocuk etkinliklerine yeni bir sorumlu gerekecek.',
    suspend: 'Hesabı askıya al',
    suspendQuestion: '{{name}} adlı kişinin hesabı askıya alınsın mı?',
    suspendMessage:
      'Yaklaşan görevlerdeki yerleri ve getirme sözleri hemen iptal edilir; organizatörü olduğu görevler size geçer. Diğer gönüllülere ve organizatörlere nedeni söylenmez.',
    suspendConfirm: 'Evet, askıya al',
    reason: 'Neden (isteğe bağlı)',
    reasonHint: 'Bunu kendisi okuyacak. Endişe bildiriminden veya bildiren kişiden söz etmeyin.',
    isSuspended: 'Bu hesap askıya alındı',
    noReason: 'Neden belirtilmedi.',
    restore: 'Hesabı yeniden etkinleştir',
    restoreQuestion: '{{name}} yeniden görev alabilsin mi?',
    restoreMessage: 'İptal edilen yerler ve devredilen görevler geri gelmez.',
    restoreConfirm: 'Evet, etkinleştir',
    restored: 'Hesap yeniden etkin.',
    unlock: 'Giriş kilidini aç',
    unlockQuestion: '{{name}} için giriş kilidi açılsın mı?',
    unlockMessage:
      'Kod çok kez yanlış yazılırsa giriş bir günlüğüne kilitlenir. Kilidi yalnızca kimin istediğinden eminseniz açın.',
    unlockConfirm: 'Evet, kilidi aç',
    unlocked: 'Giriş kilidi açıldı. Şimdi yeni bir kod isteyebilir.',
  },
  history: {
    title: 'Hurmalar ve geçmiş',
    privacy: 'Bunu yalnızca kendisi ve koordinatörler görebilir.',
    finished: 'Tamamlanan görev: {{total}}',
    noShows: 'Başlama kaydı olmayan:\u00a0{{total}}',
  },
};

export const peopleErrors: Translation<typeof en.peopleErrors, 'tr'> = {
  last_coordinator: 'Topluluğun en az bir koordinatörü olmalı. Önce başka birini koordinatör yapın.',
  self_verification: 'Kendi DBS kontrolünüzü kaydedemezsiniz. Başka bir koordinatöre başvurun.',
  day_unreadable: 'Günü, ayı ve yılı yazın; örneğin 31.01.2030.',
  day_needs_full_year: 'Yılı dört rakamla yazın; örneğin 2030.',
  day_nonexistent: 'Böyle bir gün yok. Önce günü, sonra ayı yazın.',
};

export const peopleNotices: Translation<typeof en.peopleNotices, 'tr'> = {
  tasks_inherited: {
    title: 'Size görev devredildi',
    body: 'Bir organizatör artık görevleriyle ilgilenemiyor. Size devredilen görev sayısı: {{total}}.',
  },
  lead_vacant: {
    title: 'Bir göreve sorumlu gerekiyor',
    body: '{{when}} arasındaki görevin artık sorumlusu yok. Bir organizatör üstlenmezse görev iptal edilecek.',
  },
  lead_accepted: {
    title: 'Görevinizin yeni bir sorumlusu var',
    body: '{{when}} arasındaki görevin sorumluluğunu bir organizatör üstlendi. Planladığınız gibi gidebilirsiniz.',
  },
  lead_awaited: {
    title: 'Lütfen yeni sorumluyu bekleyin',
    body: '{{when}} arasındaki görevin şu an sorumlusu yok. Organizatör olmadan başlamayın, başladıysanız devam etmeyin.',
  },
  role_set_volunteer: {
    title: 'Rolünüz artık gönüllü',
    body: 'Görev almaya devam edebilirsiniz, ancak artık görev oluşturamazsınız.',
  },
  role_set_organiser: {
    title: 'Artık organizatörsünüz',
    body: '“Yönet” bölümünde görev oluşturabilir, kimlerin geleceğini görebilirsiniz.',
  },
  role_set_coordinator: {
    title: 'Artık koordinatörsünüz',
    body: '“Koordinasyon” bölümünde topluluktaki kişilerle ve güvenlikleriyle ilgilenebilirsiniz.',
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
    body: 'Bir kişinin DBS kontrolü {{day}} gününden sonra geçersiz olacak. Kim olduğunu “Bekleyen işler” sayfasında görebilirsiniz.',
  },
  dbs_requested: {
    title: 'Biri DBS kontrolü hakkında bilgi istiyor',
    body: 'Kim olduğunu “Bekleyen işler” sayfasında görebilirsiniz.',
  },
};
