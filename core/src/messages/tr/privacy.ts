import type * as en from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof en.privacy, 'tr'> = {
  title: 'Gizlilik bildirimi',
  days_one: '{{count}} gün',
  days_other: '{{count}} gün',
  years_one: '{{count}} yıl',
  years_other: '{{count}} yıl',
  download: 'Verilerimi indir',
  downloaded: 'Dosyanız hazır. Kişisel bilgiler içerdiği için güvenli bir yerde saklayın.',
  summary: {
    noAdverts: 'Reklam yoktur ve verilerinizi asla satmayız.',
    noTracking: 'Konumunuzu asla takip etmeyiz.',
    control: 'İstediğiniz zaman verilerinizi indirebilir ya da hesabınızı silebilirsiniz.',
  },
  headings: {
    stored: 'Neleri saklarız',
    purposes: 'Neden saklarız',
    readers: 'Kimler görebilir',
    retention: 'Ne kadar süre saklarız',
    rights: 'Haklarınız',
  },
  stored: {
    profile:
      'Profiliniz: cep numarası ya da e-posta adresi, ad, posta kodu ve haritadaki noktası, gidebileceğiniz mesafe, diller, müsait zamanlar, ilgi alanları, rol ve ayarlar.',
    activity:
      'Gönüllülük kayıtlarınız: aldığınız, yer beklediğiniz ya da düzenlediğiniz görevler, getirmeye söz verdikleriniz, başlama ve bitirme saatleri, puan ve yorumlarınız, kazandığınız hurmalar ve size gönderdiğimiz mesajlar.',
    safeguarding:
      'Güvenlik kayıtları: DBS kontrolünüz ya da talebiniz olup olmadığı, kapsamı ve bitişi; belgenin kendisi asla saklanmaz. Ayrıca endişe bildirimleri, ev ziyareti uyarıları, hesabın askıya alınması ve denetim kaydı. Denetim kaydında rol, DBS ve katılım değişiklikleri ile bir ev adresinin ya da telefon numarasının kime gösterildiği yazar.',
    devices:
      'Cihazlarınız: cihazın türü, son kullanım zamanı ve bildirim adresi. Cihazınız da oturumunuzu (tarayıcıda tek bir çerez) ve internet yokken kullanabilmeniz için profilinizle görevlerinizin bir kopyasını saklar. Takvim bağlantısı oluşturursanız siz kapatana kadar saklarız.',
    others:
      'Hesabı olmayanlar: yardım almayı kabul eden komşunun adı, adresi, telefonu ve ziyaret notları; yardıma gelen misafirin adı; telefonla endişe bildiren kişinin bilgileri.',
  },
  purposes: {
    matching:
      'Giriş yapmanızı sağlamak, size uygun görevleri bulmak ve hatırlatmak için. Hukuki dayanağı, gönüllü çalışmalarını yürütmekteki meşru menfaatimizdir.',
    religion: 'Bazı ilgi alanları ve görevler dininizi belli edebilir. Bunları açık rızanızla saklarız.',
    safety:
      'Güvenlik kayıtları çocukları ve risk altındaki yetişkinleri korur. DBS kuralları otomatik olarak uygulanır; bir göreve kabul edilmezseniz nedenini bir koordinatör açıklayabilir.',
  },
  readers: {
    volunteers:
      'Diğer gönüllüler adınızı yalnızca onlarla görev arkadaşı olduğunuzda ya da görevin organizatörü veya sorumlusu olduğunuzda görür.',
    organisers:
      'Görevinizin organizatörü adınızı, saatlerinizi, getireceklerinizi, katılımınızı ve görevin koşullarını karşılayıp karşılamadığınızı görür. İletişim bilgilerinizi, posta kodunuzu, DBS ayrıntılarınızı ve hurmalarınızı asla görmez.',
    coordinators:
      'Koordinatörler adınızı, iletişim bilgilerinizi, geçmişinizi, puan ve yorumlarınızı, hurmalarınızı ve güvenlik kayıtlarını görür. Destekçilere verilen raporlarda yalnızca toplamlar bulunur.',
    providers:
      'Bu hizmeti barındıran, e-posta, kısa mesaj ve bildirimleri ileten ya da haritayı veya takviminizi sağlayan şirketler, bunun için gereken verileri işler. Bazıları Birleşik Krallık dışındadır.',
    authorities: 'Biri risk altındaysa ya da yasa gerektiriyorsa polise veya belediyeye bilgi verebiliriz.',
  },
  retention: {
    profile: 'Profiliniz ve gönüllülük kayıtlarınız: hesabınızı silene kadar.',
    codes:
      'Giriş kodu: {{codePeriod}}. İletişim bilginizin ve IP adresinizin okunamaz hâliyle tutulan deneme sayıları: bir gün.',
    sessions: 'Giriş yapılmış cihaz: çıkış yapana kadar ya da son kullanımdan sonra {{sessionPeriod}}.',
    notices: 'Mesajlarınız: {{noticePeriod}}.',
    others:
      'Komşunun bilgileri: görevden sonra {{recipientPeriod}}. Misafirin adı: görevden sonra {{guestPeriod}}. O görevle ilgili açık bir endişe bildirimi olduğu sürece ikisi de saklanır.',
    safeguarding:
      'Endişe bildirimi: kapatıldıktan sonra {{safeguardingPeriod}}. Denetim kaydı: {{safeguardingPeriod}}. Hesabınızı silseniz de ikisinde adınız kalır.',
    contactHashes:
      'Hesabınızı askıdayken silerseniz, iletişim bilgilerinizin okunamaz hâli: {{contactHashPeriod}}.',
    backups: 'Yedekler: en fazla {{backupPeriod}}.',
  },
  rights: {
    selfService:
      'Ayarlar’dan profilinizi düzeltebilir, verilerinizi indirebilir ve hesabınızı silebilirsiniz.',
    agreement:
      'Rızanızı geri almak için profilinizdeki işareti kaldırın. Adınızın geçmiş görevlerden de çıkması için hesabınızı silin.',
    requests:
      'Verilerinizin kullanımına itiraz edebilir, bu kullanımın kısıtlanmasını isteyebilir ya da indirilen dosyada yer almayan güvenlik kayıtlarını talep edebilirsiniz. Bir ay içinde yanıt veririz.',
  },
  controller: {
    title: 'Sorular ve şikâyetler',
    message:
      'Verilerinizden bu hizmeti yürüten topluluk sorumludur. Bize ulaşın ya da bir koordinatörle konuşun.',
    complaints:
      'Şikâyetinizi aldığımızı 30 gün içinde bildiririz. Birleşik Krallık veri koruma kurumuna (ICO) da şikâyette bulunabilirsiniz.',
    regulator: 'ICO’nun sitesini aç',
  },
  deletion: {
    title: 'Hesabımı sil',
    subtitle: 'Hemen gerçekleşir ve geri alınamaz.',
    removedTitle: 'Neler olacak',
    removed: {
      commitments:
        'Yaklaşan görevlerdeki yerleriniz ve getirme sözleriniz iptal edilir, etkilenenlere haber verilir. Organizatörü olduğunuz görevler bir koordinatöre geçer.',
      profile:
        'Profilinizi, iletişim bilgilerinizi, cihazlarınızı, mesajlarınızı ve değerlendirme yorumlarınızı siler, tüm cihazlarda oturumunuzu kapatırız.',
    },
    keptTitle: 'Neler kalacak',
    kept: {
      totals:
        'Geçmiş saatleriniz, puanlarınız ve hurmalarınız, sizinle bağlantısı olmadan topluluğun toplamlarında kalır.',
      safeguarding:
        'Endişe bildirimlerinde ve denetim kaydında adınız {{safeguardingPeriod}} kalır; iletişim bilgileriniz kalmaz. Endişe bildirimlerinde bu süre, konu kapatılınca başlar.',
      contactHashes:
        'Hesap askıdaysa iletişim bilgilerinin okunamaz hâlini {{contactHashPeriod}} saklar, yeniden kullanılırsa koordinatörlere bildiririz.',
      backups: 'Yedeklerdeki kopyalar {{backupPeriod}} içinde silinir.',
    },
    signInHint: 'Hesabın size ait olduğunu bilmemiz için önce giriş yapın.',
    signIn: 'Devam etmek için giriş yap',
    question: 'Hesabınız kalıcı olarak silinsin mi?',
    message: 'Silinecek hesap:',
    confirm: 'Evet, hesabımı sil',
    keep: 'Hesabım kalsın',
    search: 'Yeni koordinatörü adıyla bulun',
    successor: 'Koordinatörlüğü kim devralacak?',
    deletedTitle: 'Hesap silindi',
    deleted:
      'Hesabınız silindi ve oturumunuz kapatıldı. Yardımlarınız için teşekkür ederiz. Kapımız her zaman açık.',
  },
};
