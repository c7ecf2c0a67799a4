import type * as en from '../en/community';
import type { Translation } from '../translation';

export const community: Translation<typeof en.community, 'tr'> = {
  setup: {
    title: 'Kurulum ve durum',
  },
  details: {
    title: 'Topluluğunuz',
    hint: 'Bu bilgileri giriş yapmamış olanlar dahil herkes görebilir.',
    name: 'Topluluğun adı',
    email: 'İletişim e-postası (isteğe bağlı)',
    phone: 'İletişim telefonu (isteğe bağlı)',
  },
  sweep: {
    title: 'Hatırlatmalar ve güvenlik uyarıları',
    running: 'Çalışıyor',
    stalled: 'Durdu',
    stalledHint:
      'Hatırlatmalar ve ev ziyareti uyarıları gitmiyor olabilir. Sunucu yöneticisine hemen haber verin.',
    lastRun: 'Son çalışma: {{when}}',
  },
  channels: {
    title: 'Mesaj gönderimi',
    hint: 'Bunları sunucu yöneticisi kurar.',
    names: {
      email: 'E-posta',
      sms: 'Kısa mesaj',
      expo: 'Telefon uygulaması bildirimleri',
      web: 'Tarayıcı bildirimleri',
    },
    states: {
      working: 'Çalışıyor',
      failing: 'Son gönderim başarısız',
      unused: 'Hazır, henüz gönderim yok',
      notConfigured: 'Kurulmadı',
    },
    lastSent: 'Son gönderim: {{when}}',
  },
  failures: {
    title: 'Son 7 günde iletilemeyen mesajlar',
    hint: 'Bunlar sürerse sunucu yöneticisine gösterin.',
    none: 'Yok',
    summary_one: '{{channel}}: {{count}} mesaj',
    summary_other: '{{channel}}: {{count}} mesaj',
    latest: 'En son: {{when}}',
  },
  postcodes: {
    title: 'Posta kodları',
    edition: 'Ordnance Survey {{version}} sürümü',
    loaded: '{{day}} günü yüklendi. Üç ayda bir yeni sürüm çıkar.',
    notLoaded: 'Posta kodu listesi henüz yüklenmedi. Sunucu yöneticisinden yüklemesini isteyin.',
    addTitle: 'Yeni bir binanın posta kodunu ekleyin',
    addHint: 'Yeni bir sokağın posta kodu bulunamıyorsa onu listedeki bir posta kodunun yanına yerleştirin.',
    postcode: 'Yeni posta kodu',
    neighbour: 'Yanındaki bir posta kodu',
    add: 'Posta kodunu ekle',
    added: '{{postcode}} artık kullanılabilir. Bölgesi: {{areaName}}.',
    placedBeside: '{{postcode}} yanında, {{areaName}}',
    remove: 'Kaldır: {{postcode}}',
    removeQuestion: 'Bu posta kodu kaldırılsın mı?',
    removeMessage: 'Onu zaten kullanan kişilerin ve görevlerin bölgesi değişmez.',
    confirmRemove: 'Kaldır',
  },
  about: {
    title: 'Uygulama hakkında',
    summary:
      'Müsait olduğunuzda, tek seferlik görevlerle yardım edin. Uygulama ücretsizdir, reklam içermez ve verilerinizi asla satmaz.',
    runBy: 'Kim yürütüyor',
    postcodeData: 'Posta kodları ve bölge adları',
    streetMap: 'Sokak haritası',
    software: 'Yazılım',
    softwareCredits:
      'Uygulama MIT lisansıyla açık kaynaklıdır. Rubik yazı tipini, Lucide simgelerini ve MapLibre’yi kullanır.',
  },
};

export const communityErrors: Translation<typeof en.communityErrors, 'tr'> = {
  invalid_community_phone: 'Telefon numarasını tam yazın, örneğin 0113 496 0123.',
  postcode_already_known: 'Bu posta kodu zaten listede, hemen kullanılabilir.',
  sweep_stalled: 'Hatırlatmalar ve güvenlik uyarıları durdu.',
};
