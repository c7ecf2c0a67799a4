import type * as en from '../en/audit';
import type { Translation } from '../translation';

export const audit: Translation<typeof en.audit, 'tr'> = {
  title: 'Denetim kaydı',
  subtitle: 'Kim ne yaptı, bir evin bilgileri kime gösterildi? Uygulamada kimse bunu değiştiremez.',
  forTask: 'Yalnızca bir görev gösteriliyor.',
  forPerson: 'Yalnızca bir kişi gösteriliyor.',
  showAll: 'Tüm kaydı göster',
  topics: {
    all: 'Tümü',
    disclosures: 'Adresler',
    people: 'Kişiler',
    attendance: 'Katılım',
  },
  emptyTitle: 'Burada kayıt yok',
  task: 'Görev: {{title}}, {{day}}',
  by: 'Yapan: {{name}}',
  kinds: {
    address_shown: 'Adresi gören: {{actor}}',
    phone_shown: 'Telefon numarasını gören: {{actor}}',
    role_changed: 'Rol değiştirildi: {{subject}}',
    dbs_changed: 'DBS kaydı değiştirildi: {{subject}}',
    suspended: 'Hesap askıya alındı: {{subject}}',
    restored: 'Hesap yeniden etkinleştirildi: {{subject}}',
    suspended_contact_returned: 'Askıdayken silinen bir hesabın iletişim bilgileriyle biri katıldı',
    code_limit_reset: 'Giriş kilidi açıldı: {{subject}}',
    attendance_corrected: 'Katılım kaydedildi: {{subject}}',
    visit_alert_cleared: 'Ev ziyareti uyarısı kapatıldı',
    contacts_changed: 'Koruma yetkilileri değiştirildi',
  },
  someone: 'profili olmayan biri',
  change: 'Eskisi: {{before}}. Yenisi: {{after}}.',
  disclosures: {
    title: 'Bir adresi kimler gördü?',
    subtitle: 'Uygulamanın adresi kimlere gösterdiğini görmek için komşunun posta kodunu yazın.',
    postcode: 'Evin posta kodu',
    search: 'Göster',
    total: 'Adresin gösterildiği kişi sayısı:\u00a0{{total}}',
    scope: 'Bu sayı, aşağıdaki ziyaretler için bu posta kodundaki tüm evleri kapsar.',
    noVisits:
      'Bu posta kodunda yakın zamanda yapılmış ya da planlanmış ev ziyareti yok. Kodu kontrol edin ve varsa aşağıdaki eski ziyaretlere bakın.',
    address: 'Adres',
    phone: 'Telefon numarası',
    period: 'İlk: {{first}}, son: {{last}}',
    visits: 'Bu posta kodundaki ziyaretler',
    olderVisits: 'Aynı bölgedeki eski ziyaretler',
    olderHint:
      'Adresler ziyaretten {{days}} gün sonra silinir; bu yüzden bunlar başka evler olabilir. Kime gösterildiğini görmek için birini açın.',
  },
};
