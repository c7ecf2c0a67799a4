import type * as en from '../en/safeguarding';
import type { Translation } from '../translation';

export const safeguarding: Translation<typeof en.safeguarding, 'tr'> = {
  emergency: {
    title: 'Şu an tehlikede olan biri var mı?',
    message: 'Acil bir durumda 999’u arayın. Bu uygulamanın başında gece gündüz bekleyen kimse yok.',
    call: '999’u ara',
  },
  serverCommand: 'sunucu yöneticisi',
  subject: {
    label: 'Kiminle ilgili?',
    hint: 'Uygulama bunu o kişiden gizleyebilsin diye soruyoruz.',
    kinds: {
      organiser: 'Bir organizatör',
      volunteer: 'Bir gönüllü',
      coordinator: 'Bir koordinatör',
      neighbour: 'Yardım ettiğimiz bir komşu',
      child: 'Bir çocuk',
      other: 'Başka biri veya başka bir konu',
    },
    name: 'Biliyorsanız adı',
    coordinator: 'Hangi koordinatör?',
    onlyCoordinator:
      '{{name}} dışında koordinatör yok. Yazdıklarınız ona gösterilmeyeceği için uygulamada bu konuyla kimse ilgilenemez. Lütfen bir koruma yetkilisiyle görüşün.',
  },
  raise: {
    subtitle:
      'İçinize sinmeyen bir şey olduysa bize anlatın. Emin olmanız gerekmez. Yalnızca koordinatörler okur.',
    text: 'Ne oldu?',
    textHint: 'Ne gördünüz veya duydunuz, ne zaman ve nerede? İstediğiniz dilde yazabilirsiniz.',
    send: 'Koordinatörlere gönder',
    sentTitle: 'Bildirdiğiniz için teşekkürler',
    sentMessage: 'Koordinatörlere haber verildi. İçlerinden biri size ulaşabilir.',
    unreadTitle: 'Lütfen bir koruma yetkilisiyle de görüşün',
    unreadMessage: 'Endişeniz kaydedildi. Okuyacak koordinatörle ilgili olabileceği için ondan gizlendi.',
    callTitle: 'Telefonla bildirilen endişeyi kaydet',
    callSubtitle: 'Arayanın sözlerini olabildiğince aynen yazın.',
    caller: 'Kim aradı? (isteğe bağlı)',
    callerHint: 'Adı ve ona nasıl ulaşılacağı',
    saveCall: 'Endişe bildirimini kaydet',
  },
  contacts: {
    title: 'Koruma yetkilileri',
    subtitle:
      'Birinin güvenliğinden endişe ediyorsanız, konu bir koordinatörle ilgili olsa bile bu kişilerle konuşabilirsiniz.',
    emptyTitle: 'Henüz kimse belirlenmedi',
    fallback: 'Belediyenizin koruma (safeguarding) ekibini ya da 101’den polisi de arayabilirsiniz.',
    edit: 'Yetkilileri düzenle',
    editHint:
      'Bunları giriş yapan herkes görür. Koordinatör olmayan en az bir kişi belirleyin; örneğin bir mütevelli.',
    numbered: '{{number}}. yetkili',
    name: 'Ad',
    role: 'Rolü (isteğe bağlı)',
    phone: 'Telefon',
    email: 'E-posta',
    add: 'Yetkili ekle',
    remove: '{{number}}. yetkiliyi kaldır',
  },
  visit: {
    title: 'Haber alınamadı',
    kinds: {
      no_check_in: 'Saat {{time}} itibarıyla kimsenin başlama kaydı yoktu.',
      partner_missing: 'Saat {{time}} itibarıyla iki gönüllüden yalnızca birinin başlama kaydı vardı.',
      no_check_out: 'Saat {{time}} itibarıyla bitirme kaydı olmayan biri vardı.',
      start_rejected:
        'Saat {{time}} için başlama kaydı kabul edilemedi, ancak gönüllü komşunun evinde olabilir.',
    },
    advice:
      'Belki yalnızca internetleri yoktur. Komşuya telefon edin ya da bir koordinatörden gönüllüleri aramasını isteyin. Acil bir durumda 999’u arayın.',
    coordinatorAdvice:
      'Belki yalnızca internetleri yoktur. Onlara ya da komşuya telefon edin. Acil bir durumda 999’u arayın.',
    escalated: 'Koordinatörlere haber verildi.',
    call: 'Telefon et: {{name}}',
    contact: 'İletişime geç: {{name}}',
    clear: 'Herkes güvende',
    clearQuestion: 'Herkesin güvende olduğunu öğrendiniz mi?',
    clearMessage: 'Uyarı kapanır ve bu işlem adınızla denetim kaydına yazılır.',
    clearConfirm: 'Evet, uyarıyı kapat',
    cleared: 'Uyarı kapatıldı. İlgilendiğiniz için teşekkürler.',
  },
  invitation: {
    label: 'Davet et',
    message: 'Müsait oldukça tek seferlik görevlerle topluluğumuza yardım edin. Katılmak için:\n{{url}}',
    copied: 'Davet mesajı ve bağlantı kopyalandı. Bir sohbete veya e-postaya yapıştırın.',
  },
  attention: {
    title: 'Bekleyen işler',
    emptyTitle: 'Şu an sizi bekleyen bir şey yok',
    emptyMessage: 'Ziyaretler, endişe bildirimleri ve DBS kontrolleri gerektiğinde burada görünür.',
    showAll: 'Tümünü göster ({{total}})',
    showMenu: 'Rapor ve diğerleri',
    setup: {
      title: 'İlk adımlar',
      community: {
        label: 'Topluluğunuzun adını girin',
        hint: 'Bu ad gizlilik bildiriminde ve çıktılarda görünür.',
      },
      contacts: {
        label: 'Koruma yetkilisi belirleyin',
        hint: 'Yetkili olmazsa bir koordinatörle ilgili endişe bildirimi kimseye ulaşmayabilir.',
      },
      people: {
        label: 'Gönüllüleri davet edin',
        hint: 'Giriş yapan birini, sayfasını açarak organizatör yapabilirsiniz.',
      },
      task: { label: 'İlk görevi oluşturun', hint: 'Böylece yeni gelenler yapacak bir şey bulur.' },
    },
    links: 'Topluluğunuz',
    findPerson: 'Kişi bul',
    sections: {
      visit_alerts: 'Ev ziyaretleri: haber alınamadı',
      concerns: 'Açık endişe bildirimleri',
      missing_leads: 'Sorumlusu olmayan çocuk etkinlikleri',
      incomplete_pairs: 'İki gönüllüsü bulunamayan görevler',
      returned_contacts: 'Askıdaki hesabını silip geri dönenler',
      unchecked_leads: 'DBS kontrolü olmayan çocuk etkinliği sorumluları',
      dbs_requests: 'DBS kontrolünü soranlar',
      children_limit: 'Çocuklarla 30 günde 3 gün sınırına ulaşanlar',
      dbs_expiries: 'Yenilenecek DBS kontrolleri',
      no_shows: 'Başlama kaydı olmayanlar',
    },
    hints: {
      visit_alerts: 'Gönüllülere veya komşuya hemen telefon edin.',
      concerns: 'Her birini okuyun ve ne yaptığınızı not edin.',
      missing_leads: 'Sorumlu siz olun veya görevi bir organizatöre devredin.',
      incomplete_pairs: 'İki gönüllü bulunmazsa görev iptal olur.',
      returned_contacts: 'Eski hesabın neden askıya alındığı denetim kaydında yazar.',
      unchecked_leads: 'DBS kontrolünü kaydedin veya görevi başkasına devredin.',
      dbs_requests: 'Nasıl başvuracaklarını anlatın.',
      children_limit: 'Dördüncü gün için DBS kontrolü gerekir.',
      dbs_expiries: 'Yenilemelerine yardım edin, sonra yeni kontrolü kaydedin.',
      no_shows: 'İyi olup olmadığını sorun. Geldiyse katılımını görev sayfasından düzeltin.',
    },
    rows: {
      visit_alerts: 'Uyarı zamanı: {{when}}',
      concerns: 'Bildirildi: {{when}}',
      missing_leads: 'Başlıyor: {{when}}',
      incomplete_pairs: 'Başlıyor: {{when}}',
      returned_contacts: 'Yeniden katıldı: {{day}}',
      unchecked_leads: 'Sıradaki görevi: {{day}}',
      dbs_requests: 'Sorduğu gün: {{day}}',
      children_limit: 'Sınıra ulaştığı gün: {{day}}',
      dbs_expiries: 'Son geçerlilik günü: {{day}}',
      no_shows: 'Beklendiği zaman: {{when}}',
    },
  },
  concerns: {
    title: 'Endişe bildirimleri',
    detailTitle: 'Endişe bildirimi',
    placeholder: 'Okumak için bir endişe bildirimi seçin.',
    states: {
      unclosed: 'Açık',
      closed: 'Kapalı',
    },
    statuses: {
      open: 'Yeni',
      in_progress: 'İnceleniyor',
      closed: 'Kapatıldı',
    },
    sources: {
      app: 'Uygulamadan',
      feedback: 'Değerlendirmeden',
      phone: 'Telefonla',
    },
    emptyTitle: 'Burada endişe bildirimi yok',
    emptyMessage: 'Size telefonla bir endişe bildirilirse kayda geçmesi için buraya ekleyin.',
    noText: 'Ayrıntı yazılmamış. Lütfen bildiren kişiye sorun.',
    about: 'Kiminle ilgili: {{subject}}',
    aboutUnknown: 'belirtilmedi',
    caller: 'Arayan: {{caller}}',
    involved: 'Kim ve nerede',
    reporter: 'Bildiren',
    logger: 'Telefonu yanıtlayan',
    subject: 'Bu kişiyle ilgili görünüyor. Kendisi göremez.',
    addSubject: 'Kiminle ilgili olduğunu belirt',
    addAnotherSubject: 'Başka biriyle de ilgili',
    addSubjectMessage: 'Kişinin sayfasında listelenir ve ondan gizlenir. Bu işlem geri alınamaz.',
    outcome: 'Sonuç',
    notes: 'Notlar',
    notesHint: 'Eklenen not değiştirilemez ve silinemez.',
    note: 'Not veya sonuç',
    addNote: 'Not ekle',
    takeUp: 'Ben ilgileniyorum',
    close: 'Bu sonuçla kapat',
    reopen: 'Yeniden aç',
    laterNote: 'Ek not',
    outcomeMissing: 'Kapatmadan önce neye karar verildiğini yazın.',
    results: {
      addNote: 'Not eklendi.',
      close: 'Endişe bildirimi kapatıldı.',
      reopen: 'Endişe bildirimi yeniden açıldı.',
    },
  },
  feedback: {
    title: 'Puanlar ve yorumlar',
    subtitle: 'Bunları yalnızca koordinatörler okur. Organizatörler ortalamayı görür.',
    filters: {
      all: 'Tümü',
      comments: 'Yorumlar',
      low: 'Düşük puanlar',
    },
    rating: '5 üzerinden {{rating}}',
    openConcern: 'Endişe bildirimini aç',
    emptyTitle: 'Burada değerlendirme yok',
    emptyMessage: 'Her görevden sonra gönüllülerden değerlendirme istenir.',
  },
};

export const safeguardingErrors: Translation<typeof en.safeguardingErrors, 'tr'> = {
  concern_coordinator_required: 'Ondan gizleyebilmemiz için hangi koordinatörle ilgili olduğunu seçin.',
  concern_limit_reached:
    'Bugün çok sayıda endişe bildirdiniz. Bu konuyu lütfen bir koruma yetkilisine telefonla iletin.',
  contact_phone_unreadable: 'Rakamlarla tek bir telefon numarası yazın.',
  contact_unreachable: 'Bir telefon numarası veya e-posta adresi yazın.',
  concern_about_self: 'Başka bir koordinatöre söyleyin; sizinle ilgili olduğunu kaydedip konuyu üstlensin.',
  person_required: 'Kişinin adını yazın, sonra listeden seçin.',
};

export const safeguardingNotices: Translation<typeof en.safeguardingNotices, 'tr'> = {
  lead_unchecked: {
    title: 'Bir sorumluya DBS kontrolü gerekebilir',
    body: '{{when}} arasındaki görevin sorumlusu için kayıtlı uygun bir DBS kontrolü yok.',
  },
  children_limit_near: {
    title: 'Bir gönüllüye yakında DBS kontrolü gerekecek',
    body: 'DBS kontrolü olmayanlar için sınır olan 30 günde 3 güne ulaştı. Kim olduğunu “Bekleyen işler” sayfasında görebilirsiniz.',
  },
  concern_raised: {
    title: 'Bir endişe bildirildi',
    body: 'Lütfen en kısa sürede okuyun.',
  },
  concern_needs_contact: {
    title: 'Bir adım daha var',
    body: 'Gönderdiğiniz konuyla ilgilenebilecek bir koordinatör yok. Lütfen listedeki yetkililerden biriyle görüşün.',
  },
  visit_no_check_in: {
    title: 'Gönüllülerden haber alamadık',
    body: '{{when}} arasındaki görevde kimsenin başlama kaydı yok. İnternetleri olmayabilir. Oradaysanız “Başladım” düğmesine dokunun veya organizatöre telefon edin.',
  },
  visit_partner_missing: {
    title: 'İki gönüllüden birinden haber alamadık',
    body: '{{when}} arasındaki görevde yalnızca bir gönüllünün başlama kaydı var. Diğerinin interneti olmayabilir. Kimse orada yalnız kalmamalı.',
  },
  visit_no_check_out: {
    title: 'Haber alamadığımız biri var',
    body: '{{when}} arasındaki görevde bitirme kaydı olmayan biri var. İnterneti olmayabilir. Bu sizseniz “Bitirdim” düğmesine dokunun veya organizatöre telefon edin.',
  },
  visit_overdue: {
    title: 'Bir gönüllüden haber alamadık',
    body: '{{when}} arasındaki görevde bir başlama veya bitirme kaydı eksik. Gönüllünün interneti olmayabilir. Lütfen her şeyin yolunda olup olmadığını öğrenin.',
  },
  visit_escalated: {
    title: 'Bir gönüllüden hâlâ haber yok',
    body: '{{when}} arasındaki görevin uyarısı 30 dakikadır yanıtsız. Lütfen gönüllülere ve organizatöre telefon edin.',
  },
  visit_start_rejected: {
    title: 'Beklenmeyen bir gönüllü orada olabilir',
    body: '{{when}} arasındaki görev için internet yokken yapılan başlama kaydı kabul edilemedi. Lütfen her şeyin yolunda olup olmadığını hemen öğrenin.',
  },
};
