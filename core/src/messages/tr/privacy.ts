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
    retention: 'Ne kadar saklarız',
    rights: 'Haklarınız',
  },
  stored: {
    profile:
      'Profiliniz: cep numarası ya da e-posta adresi, ad, posta kodu ve haritadaki noktası, gidebileceğiniz mesafe, diller, müsait zamanlar, ilgi alanları, rol ve ayarlar.',
    activity:
      'Gönüllülüğünüz: aldığınız, yer beklediğiniz ya da düzenlediğiniz görevler, getirmeye söz verdikleriniz, başlama ve bitirme saatleri, puan ve yorumlarınız, kazandığınız hurmalar ve size gönderdiğimiz mesajlar.',
    safeguarding:
      'Güvenlik kayıtları: DBS kontrolünüz ya da talebiniz olup olmadığı, kapsamı ve bitişi; belgenin kendisi asla saklanmaz. Ayrıca endişeler, ev ziyareti uyarıları, hesabın askıya alınması ve denetim kaydı. Denetim kaydında rol, DBS ve katılım değişiklikleri ile bir ev adresinin ya da telefon numarasının kime gösterildiği yazar.',
    devices:
      'Cihazlarınız: cihazın türü, son kullanım zamanı ve bildirim adresi. Cihazınız da oturumunuzu (tarayıcıda tek bir çerez) ve çevrimdışı kullanım için profilinizle görevlerinizin bir kopyasını saklar. Takvim bağlantısı oluşturursanız siz kapatana kadar saklarız.',
    others:
      'Hesabı olmayanlar: yardım almayı kabul eden komşunun adı, adresi, telefonu ve ziyaret notları; misafir yardımcının adı; telefonla endişe bildiren kişinin bilgileri.',
  },
  purposes: {
    matching:
      'Giriş yapmanızı sağlamak, size uygun görevleri bulmak ve hatırlatmak için. Hukuki dayanağı, gönüllü çalışmalarını yürütmekteki meşru menfaatimizdir.',
    religion: 'Bazı ilgi alanları ve görevler dininizi belli edebilir. Bunları açık rızanızla saklarız.',
    safety:
      'Güvenlik kayıtları çocukları ve risk altındaki yetişkinleri korur. Uygulama DBS kurallarını kendiliğinden uygular; bir ret olursa koordinatör nedenini açıklayabilir.',
  },
  readers: {
    volunteers:
      'Diğer gönüllüler adınızı yalnızca görev arkadaşlarıysanız ya da görevin organizatörü veya sorumlusuysanız görür.',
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
      'Giriş kodu: {{codePeriod}}. İletişim bilginizin ve internet adresinizin okunamaz hâliyle tutulan deneme sayıları: bir gün.',
    sessions: 'Giriş yapılmış cihaz: çıkış yapana kadar ya da son kullanımdan sonra {{sessionPeriod}}.',
    notices: 'Mesajlarınız: {{noticePeriod}}.',
    others:
      'Komşunun bilgileri: görevden sonra {{recipientPeriod}}. Misafirin adı: görevden sonra {{guestPeriod}}. O görevle ilgili açık bir endişe varsa ikisi de saklanır.',
    safeguarding:
      'Endişe: kapandıktan sonra {{safeguardingPeriod}}. Denetim kaydı: {{safeguardingPeriod}}. Hesabınızı silseniz de ikisinde adınız kalır.',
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
      'Verilerinizin kullanımına itiraz edebilir, kısıtlanmasını ya da indirilen dosyada olmayan güvenlik kayıtlarını isteyebilirsiniz. Bir ay içinde yanıt veririz.',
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
    removedTitle: 'Ne olur',
    removed: {
      commitments:
        'Yaklaşan görevlerdeki yerleriniz ve getirme sözleriniz iptal edilir, etkilenenlere haber verilir. Düzenlediğiniz görevler bir koordinatöre geçer.',
      profile:
        'Profilinizi, iletişim bilgilerinizi, cihazlarınızı, mesajlarınızı ve değerlendirme yorumlarınızı siler, her yerde oturumunuzu kapatırız.',
    },
    keptTitle: 'Ne kalır',
    kept: {
      totals:
        'Geçmiş saatleriniz, puanlarınız ve hurmalarınız, sizinle bağlantısı olmadan topluluğun toplamlarında kalır.',
      safeguarding:
        'Endişelerde ve denetim kaydında adınız {{safeguardingPeriod}} kalır; iletişim bilgileriniz kalmaz. Bir endişe için bu süre, endişe kapatılınca başlar.',
      contactHashes:
        'Hesap askıdaysa iletişim bilgilerinin okunamaz hâlini {{contactHashPeriod}} saklar, yeniden kullanılırsa koordinatörlere bildiririz.',
      backups: 'Yedeklerdeki kopyalar {{backupPeriod}} içinde silinir.',
    },
    signInHint: 'Hesabın size ait olduğunu bilmemiz için önce giriş yapın.',
    signIn: 'Devam etmek için giriş yap',
    question: 'Hesabınız kalıcı olarak silinsin mi?',
    message: 'Silinecek hesap: {{contact}}',
    confirm: 'Evet, hesabımı sil',
    keep: 'Hesabım kalsın',
    search: 'Yeni koordinatörü adıyla bulun',
    successor: 'Koordinatörlüğü kim devralacak?',
    nobodyFound: 'Kimse bulunamadı. Adı başka türlü yazmayı deneyin.',
    deletedTitle: 'Hesap silindi',
    deleted:
      'Hesabınız silindi ve oturumunuz kapatıldı. Yardımlarınız için teşekkür ederiz. Kapımız her zaman açık.',
  },
};
