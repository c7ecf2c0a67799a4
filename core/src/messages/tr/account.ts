import type * as en from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof en.account, 'tr'> = {
  language: 'Dil',
  welcome: {
    title: 'Müsait olduğunuzda yardım eli uzatın',
    subtitle: 'Evinize yakın, tek seferlik görevler alın. Nöbet listesi yok, mecburiyet yok.',
    taskLink: 'Bu görevi görmek için giriş yapın. İlk kez mi geliyorsunuz? Aynı kodla kaydolursunuz.',
    free: 'Ücretsiz; reklam yok, takip yok.',
  },
  contact: {
    any: 'Cep telefonu veya e-posta adresi',
    email: 'E-posta adresi',
    sms: 'Cep telefonu numarası',
    hint: 'Size bir kod göndereceğiz. Şifre gerekmez.',
    send: 'Kod gönder',
  },
  code: {
    title: {
      email: 'E-postanıza bakın',
      sms: 'Kısa mesajlarınıza bakın',
    },
    sentTo: 'Kodu şuraya gönderdik:',
    label: '6 haneli kod',
    hint: '{{lifetime}} geçerlidir. Son rakamı yazdığınız anda kontrol ederiz.',
    continue: 'Devam et',
    missing: {
      email: 'Gelmedi mi? Gereksiz (spam) klasörüne bakın.',
      sms: 'Gelmedi mi? Telefon az çekiyorsa kısa mesaj bir dakika gecikebilir.',
    },
    resend: 'Yeni kod gönder',
    resendIn_one: '{{count}} saniye sonra yeni kod isteyebilirsiniz.',
    resendIn_other: '{{count}} saniye sonra yeni kod isteyebilirsiniz.',
    resent: 'Yeni bir kod gönderdik. Eskisi artık geçerli değil.',
  },
  profile: {
    title: 'Profilim',
    setupTitle: 'Profilinizi oluşturun',
    setupSubtitle: 'Hoş geldiniz. Başlamak için adınız ve posta kodunuz yeterli.',
    name: 'Adınız',
    nameHint: 'Bir görev aldığınızda organizatörler adınızı görür.',
    postcode: 'Posta kodunuz',
    postcodeHint: 'Yakınınızdaki görevleri bulmak için. Konumunuzu asla takip etmeyiz.',
    radius: 'Ne kadar uzağa gidebilirsiniz?',
    kilometres: '{{value}} km',
    languages: 'Konuştuğunuz diller',
    availability: 'Genelde ne zaman müsaitsiniz?',
    availabilityHint: 'Söz vermiş olmazsınız. Yalnızca size uyan görevleri göstermek için soruyoruz.',
    helping: 'Nasıl yardım etmek istersiniz?',
    interests: 'İlgi alanlarınız',
    interestsHint: 'Hiçbirini seçmezseniz her tür görevi görürsünüz.',
    alertPreference: 'Yardım gerektiğinde haber verelim mi?',
    alertPreferenceHint: 'Aldığınız görevlerin hatırlatmaları her zaman gelir.',
    agreementReason:
      'Kur’an öğretmek gibi bazı ilgi alanları ve görevler dininizi belli edebilir. Bu yüzden saklamadan önce size soruyoruz.',
    agreement:
      'Bana uygun görevlerin bulunması için ilgi alanlarımın ve görevlerimin saklanmasını kabul ediyorum',
    agreementHint: 'İstediğiniz zaman vazgeçebilirsiniz.',
    optionalTitle: 'Gerisi isteğe bağlı',
    optionalHint: 'Şimdi ya da daha sonra Ayarlar’dan yanıtlayabilirsiniz.',
    finishToTask: 'Görevi göster',
    finish: 'Görevleri göster',
    otherAccount:
      'Daha önce katıldınız mı? Çıkış yapıp geçen sefer verdiğiniz numarayı ya da e-posta adresini kullanın.',
  },
  alertPreferences: {
    alerts: 'Evet, günde en fazla bir kez',
    digest: 'Haftalık özet gönderin',
    none: 'Hayır, kendim bakarım',
  },
  weekdays: {
    mon: 'Pazartesi',
    tue: 'Salı',
    wed: 'Çarşamba',
    thu: 'Perşembe',
    fri: 'Cuma',
    sat: 'Cumartesi',
    sun: 'Pazar',
  },
  shortWeekdays: {
    mon: 'Pzt',
    tue: 'Sal',
    wed: 'Çar',
    thu: 'Per',
    fri: 'Cum',
    sat: 'Cmt',
    sun: 'Paz',
  },
  dayParts: {
    morning: 'Sabah',
    afternoon: 'Öğleden sonra',
    evening: 'Akşam',
  },
  settings: {
    editProfile: 'Profilimi düzenle',
    suspended: 'Yine de endişe bildirebilir, verilerinizi indirebilir ya da hesabınızı silebilirsiniz.',
    calendar: 'Görevlerim takvimimde',
    safety: 'Herkesin güvenliği',
    signingIn: 'Giriş',
    data: 'Verilerim',
    signOut: 'Çıkış yap',
    signOutQuestion: 'Bu cihazdan çıkış yapılsın mı?',
    signOutMessage: 'Tekrar girmek için yeni bir kod gerekecek.',
    signOutConfirm: 'Evet, çıkış yap',
  },
  dbs: {
    none: 'Kayıtlı DBS kontrolü yok',
    noneHint:
      'Bu bir adli sicil kontrolüdür. Çoğu görevde gerekmez; ev ziyaretleri ve çocuk etkinliklerine düzenli yardım için gerekir.',
    valid: 'DBS kontrolü {{day}} gününe kadar geçerli',
    expired: 'DBS kontrolünüzün süresi {{day}} günü doldu',
    expiredHint: 'Yenilemek için bir koordinatörden yardım alabilirsiniz.',
    covers: {
      adults: 'Yetişkinlere yardımı kapsar.',
      children: 'Çocuklara yardımı kapsar.',
      both: 'Yetişkinlere ve çocuklara yardımı kapsar.',
    },
  },
  contacts: {
    title: 'Telefon ve e-posta',
    subtitle: 'Giriş kodlarınızı buraya göndeririz. Organizatörler ve diğer gönüllüler bunları asla görmez.',
    none: 'Eklenmedi',
    email: {
      add: 'E-posta adresi ekle',
      change: 'E-posta adresini değiştir',
      remove: 'E-posta adresini kaldır',
      new: 'Yeni e-posta adresi',
    },
    sms: {
      add: 'Cep numarası ekle',
      change: 'Cep numarasını değiştir',
      remove: 'Cep numarasını kaldır',
      new: 'Yeni cep numarası',
    },
    removeQuestion: 'Hesabınızdan kaldırılsın mı?',
    removeMessage: 'Artık bununla giriş yapamayacaksınız.',
    removeConfirm: 'Evet, kaldır',
  },
  sessions: {
    title: 'Cihazlarım',
    subtitle: 'Giriş yaptığınız cihazlar.',
    app: '{{platform}} · Uygulama',
    browser: '{{platform}} · Tarayıcı',
    platforms: {
      android: 'Android',
      ios: 'iPhone veya iPad',
      windows: 'Windows',
      mac: 'Mac',
      linux: 'Linux veya Chromebook',
      unknown: 'Bilinmeyen cihaz',
    },
    current: 'Bu cihaz',
    signedIn: 'Giriş: {{day}}',
    lastUsed: 'Son kullanım: {{when}}',
    endOthers: 'Diğer cihazlardan çıkış yap',
    endOthersQuestion: 'Diğer tüm cihazlardan çıkış yapılsın mı?',
    endOthersMessage: 'Bu cihazda oturumunuz açık kalacak.',
    endOthersConfirm: 'Evet, çıkış yap',
    onlyThis: 'Oturumunuz yalnızca bu cihazda açık.',
  },
};

export const accountErrors: Translation<typeof en.accountErrors, 'tr'> = {
  invalid_contact_email: 'E-posta adresinizi eksiksiz yazın, örneğin ad@example.org.',
  invalid_contact_phone: 'Cep telefonu numaranızı eksiksiz yazın, örneğin 07700\u00A0900123.',
  mobile_number_required:
    'Bu numaraya kısa mesaj gönderemiyoruz. Birleşik Krallık cep numarası ya da e-posta adresi kullanın.',
  sms_codes_unavailable: 'Şu an kısa mesaj gönderemiyoruz. Lütfen e-posta adresi kullanın.',
  email_codes_unavailable: 'Şu an e-posta gönderemiyoruz. Lütfen cep telefonu numarası kullanın.',
  code_send_failed: 'Kod gönderilemiyor, tekrar deneyin',
  resend_too_soon: 'Az önce bir kod gönderdik. {{seconds}} saniye sonra yenisini isteyebilirsiniz.',
  code_malformed: '6 haneli kodun tamamını yazın.',
  code_incorrect: 'Bu kod doğru değil. Kalan deneme: {{attemptsLeft}}.',
  code_expired: 'Bu kodun süresi doldu. Lütfen yeni bir kod isteyin.',
  code_attempts_exhausted: 'Bu kod için çok fazla yanlış deneme yapıldı. Lütfen yeni bir kod isteyin.',
  code_daily_limit:
    'Bugün çok fazla deneme yapıldı. Yarın tekrar deneyin ya da bir koordinatörden giriş kilidinizi açmasını isteyin.',
  contact_in_use:
    'Bunu başka bir hesap kullanıyor. Önce o hesaba girip hesabı silin ya da başka bir numara veya adres kullanın.',
  last_contact: 'Giriş yapabilmeniz için en az bir iletişim bilgisi gerekir.',
  agreement_required: 'Kabul etmek için lütfen kutuyu işaretleyin.',
  interest_needs_agreement:
    'Bu ilgi alanı dininizi belli edebilir; kaydedebilmemiz için kabul etmeniz gerekiyor.',
  successor_required: 'Tek koordinatör sizsiniz. Hesabınızı silmeden önce yerinize geçecek kişiyi seçin.',
  successor_unavailable: 'Bu kişi yerinize geçemez. Lütfen başka birini seçin.',
};

export const accountNotices: Translation<typeof en.accountNotices, 'tr'> = {
  suspended_contact_returned: {
    title: 'Hesabı askıya alınan biri geri döndü',
    body: 'Askıdayken silinen bir hesabın iletişim bilgileri yeniden kullanılıyor. Kim olduğunu denetim kaydında görebilirsiniz.',
  },
};
