import type * as en from '../en/outreach';
import type { Translation } from '../translation';

export const outreach: Translation<typeof en.outreach, 'tr'> = {
  message: {
    area: 'Bölge: {{areaName}}',
    stillNeeded: 'Hâlâ gerekenler:',
    volunteers_one: '{{count}} gönüllü',
    volunteers_other: '{{count}} gönüllü',
    invitation: 'Bir kerelik de olsa yardım edebilir misiniz?',
    withoutDetails: 'Topluluğumuzdaki bir göreve yardım edebilir misiniz? Ayrıntılar için giriş yapın.',
  },
  share: {
    title: 'Bu görevi paylaş',
    language: 'Mesajın dili',
    withoutDetails: 'Herkesin güvenliği için evde veya çocuklarla yapılan görevler ayrıntısız paylaşılır.',
    hint: 'Uygulamayı ilk kez kullananlar da bu bağlantıyla göreve ulaşır.',
    send: 'Mesajı paylaş',
    copy: 'Mesajı kopyala',
    copied: 'Kopyalandı. Bir sohbete veya e-postaya yapıştırın.',
  },
  audience: {
    count_one: 'Bu saat için {{count}} gönüllüye çağrı gönderilebilir',
    count_other: 'Bu saat için {{count}} gönüllüye çağrı gönderilebilir',
    hint: 'Bu göreve uygunlar, o saatte genelde müsaitler ve yardım gerektiğinde haber almayı seçtiler.',
    ownPostcodeHint: 'Görevin yerini girene kadar kendi posta kodunuzun çevresine göre sayılır.',
    none: 'Bu saat için çağrı gönderilebilecek kimse yok',
    noneHint: 'Başka bir saat daha çok kişiye uyabilir. Görevi yine de yayımlayıp paylaşabilirsiniz.',
  },
  ask: {
    title: 'Yardım iste',
    count_one: 'Şu an {{count}} gönüllüye çağrı gönderilebilir',
    count_other: 'Şu an {{count}} gönüllüye çağrı gönderilebilir',
    notified_one: '{{count}} gönüllüye çağrı gönderildi.',
    notified_other: '{{count}} gönüllüye çağrı gönderildi.',
    none: 'Şu an çağrı gönderilebilecek başka kimse yok',
    noneHint: 'Yarın tekrar deneyin veya görevi tanıdıklarınızla paylaşın.',
    who: 'Çağrı kimlere gider',
    matching: 'Bölgesi, ilgi alanları ve dili uyan, bu görevi yapabilecek kişilere.',
    free: 'O saatte genelde müsaitler ve başka görevleri yok.',
    limit: 'Haber almayı kendileri seçti. Kimseye günde birden fazla çağrı gitmez.',
    anonymous: 'Kimse kendini mecbur hissetmesin diye isimleri değil, yalnızca sayıyı görürsünüz.',
    send: 'Çağrıyı gönder',
  },
  announce: {
    title: 'Duyuru gönder',
    text: 'Mesajınız',
    hint: 'Uygulamada okunur ve yanıtlanamaz. En fazla 500 karakter.',
    homeHint: 'Bu görev bir evde yapılıyor. Komşunun adını, adresini ve telefon numarasını yazmayın.',
    recipients_one: 'Katılan veya bir şey getiren {{count}} kişiye gider.',
    recipients_other: 'Katılan veya bir şey getiren {{count}} kişiye gider.',
    noRecipients: 'Henüz haber verilecek kimse yok. Sonradan katılanlar duyuruyu görevde görür.',
    sent: 'Duyurunuz gönderildi.',
    history: 'Gönderilenler',
  },
  waitlist: {
    join: 'Yer açılırsa haber ver',
    joined: 'Yer açılırsa size haber vereceğiz. Katılıp katılmayacağınıza o zaman karar verirsiniz.',
    leave: 'Beklemekten vazgeç',
  },
  calendar: {
    add: 'Takvimime ekle',
    title: 'Takvimim',
    subtitle: 'Görevlerinizi zaten kullandığınız takvimde görün.',
    updates: 'Yeni, saati değişen ve iptal edilen görevler kendiliğinden güncellenir.',
    updatesHint: 'Bazı takvimlerde bu bir günü bulabilir. En güncel bilgi her zaman uygulamadadır.',
    noPrivateFields: 'Adresler ve telefon numaraları uygulamada kalır.',
    noPrivateFieldsHint: 'Evde veya çocuklarla yapılan görevlerin yalnızca saati görünür.',
    secret: 'Bağlantı yalnızca size özeldir.',
    secretHint: 'Bağlantıyı bilen herkes görevlerinizi görebilir. İstediğiniz zaman kapatabilirsiniz.',
    create: 'Takvim bağlantımı oluştur',
    subscribe: 'Takvimimde aç',
    noCalendarApp:
      'Bu telefonda bağlantıyı açabilen bir takvim yok. Bağlantıyı kopyalayıp takviminize ekleyin.',
    link: 'Size özel bağlantı',
    linkHint:
      'Google Takvim için bağlantıyı kopyalayın. Web sitesinde önce “Diğer takvimler”, sonra “URL’den” seçeneğini seçin.',
    copy: 'Bağlantıyı kopyala',
    copied: 'Bağlantı kopyalandı.',
    revoke: 'Bu bağlantıyı kapat',
    revokeQuestion: 'Bu bağlantı kapatılsın mı?',
    revokeMessage: 'Onu kullanan takvimler artık güncellenmez. Sonra yeni bir bağlantı oluşturabilirsiniz.',
    revokeConfirm: 'Evet, kapat',
    revoked: 'Bağlantı kapatıldı. Artık takviminizden kaldırabilirsiniz.',
  },
  event: {
    name: 'Gönüllülük',
    pending: 'Onay bekliyor: {{title}}',
    cancelled: 'İptal edildi: {{title}}',
    pledged: 'Getirilecekler: {{title}}',
    description: 'Gideceğiniz yer ve güncel bilgiler için görevi açın.',
  },
  unsubscribe: {
    title: 'Yardım çağrılarını durdur',
    message:
      'Yardım çağrılarını ve haftalık özeti artık göndermeyeceğiz. Aldığınız görevlerin hatırlatmaları gelmeye devam eder.',
    confirm: 'Bu mesajları durdur',
    done: 'Bu mesajlar durduruldu. Profilinizden yeniden açabilirsiniz.',
    profile: 'Profilimi aç',
  },
};

export const outreachErrors: Translation<typeof en.outreachErrors, 'tr'> = {
  task_not_active: 'Bu görev açık değil. Bitmiş, iptal edilmiş veya henüz yayımlanmamış.',
  task_not_full: 'Şu an boş yer var, beklemenize gerek yok.',
  help_not_needed: 'Bu görev için şu an başka gönüllü ya da getirilecek bir şey aranmıyor.',
  announcement_daily_limit:
    'Bir görev için 24 saatte en fazla {{maximum}} duyuru gönderilebilir. Lütfen daha sonra deneyin.',
  announcement_task_limit:
    'Bu görev {{maximum}} duyuru sınırına ulaştı. Açıklamasını yine de düzenleyebilirsiniz.',
  unsubscribe_link_invalid: 'Bu bağlantı çalışmıyor. Bu mesajları profilinizden durdurabilirsiniz.',
};

export const outreachNotices: Translation<typeof en.outreachNotices, 'tr'> = {
  help_needed: {
    title: 'Yardım edebilir misiniz?',
    body: 'Yakınınızda, {{when}} arasındaki bir görev için gönüllü aranıyor. Müsaitseniz bekleriz.',
  },
  items_needed: {
    title: 'Bir şey getirebilir misiniz?',
    body: 'Yakınınızda, {{when}} arasındaki bir görev için hâlâ birkaç şey gerekiyor.',
  },
  weekly_digest: {
    title: 'Bu hafta yardım edebileceğiniz görevler',
    body: 'Önümüzdeki 7 günde size uyan {{total}} görev var. İlki {{when}} arasında.',
  },
  place_opened: {
    title: 'Bir yer açıldı',
    body: '{{when}} arasındaki görevde yer açıldı. Adınıza yer ayrılmadı; katılmak isterseniz görevi açın.',
  },
  announcement: {
    title: 'Organizatörden mesaj var',
    body: '{{when}} arasındaki görevinizle ilgili bir duyuru var. Okumak için görevi açın.',
  },
};
