import type * as en from '../en/reports';
import type { Translation } from '../translation';

export const reports: Translation<typeof en.reports, 'tr'> = {
  title: 'Rapor',
  subtitle:
    'Mütevelliler ve destekçiler için toplamlar. Kimsenin adı geçmez. “Yazdır” ile PDF olarak da kaydedebilirsiniz.',
  documentTitle: 'Gönüllülük raporu',
  print: 'Yazdır',
  downloadCsv: 'Tabloyu indir',
  period: 'Dönem',
  periods: {
    last12Months: 'Son 12 ay',
    thisMonth: 'Bu ay',
    thisYear: 'Bu yıl',
    lastYear: 'Geçen yıl',
    custom: 'Gün seç',
  },
  firstDay: 'İlk gün',
  lastDay: 'Son gün',
  periodRange: '{{firstDay}} – {{lastDay}}',
  grouping: 'Gruplama',
  group: 'Grup',
  month: 'Ay',
  category: 'Kategori',
  total: 'Toplam',
  chartMetric: 'Grafiklerde göster',
  byMonth: 'Aylara göre: {{metric}}',
  byCategory: 'Kategorilere göre: {{metric}}',
  metrics: {
    personCount: 'Kişi',
    minutesWorked: 'Saat',
    filledTaskCount: 'Dolan görev',
    unfilledTaskCount: 'Dolmayan görev',
    cancelledTaskCount: 'İptal edilen görev',
    quantityNeeded: 'Getirilmesi istenen',
    quantityPledged: 'Getirilmesine söz verilen',
  },
  method:
    'Saatler başlama kaydından bitirme kaydına kadar sayılır. Birkaç kez yardım eden biri her toplamda bir kez, misafirler ise her gelişlerinde sayılır. Görev ve getirilecekler, görev bitince sayılır. Her yer için biri geldiyse ya da yalnızca bir şeyler getirilmesi istenip hepsine söz verildiyse görev dolmuş sayılır.',
  empty: { title: 'Bu dönemde kayıt yok', message: 'Görevler bitince sayılır. Daha uzun bir dönem deneyin.' },
  statement: {
    title: 'Gönüllülük saatlerim',
    subtitle: 'Gönüllü çalışmalarınızın size özel dökümü. Okul veya işveren için yazdırabilirsiniz.',
    documentTitle: 'Gönüllülük belgesi',
    listsTasks: 'Yazdırırken her görevi listele',
    listsTasksHint: 'Yalnızca toplamı yazdırmak için işareti kaldırın.',
    duration: 'Ayrılan süre',
    estimatedDuration: '{{duration}} (tahminî)',
    method:
      'Süreler, gönüllünün veya organizatörün girdiği başlama kaydından bitirme kaydına kadar sayılır. Bitirme kaydı yoksa planlanan bitiş kullanılır ve tahminî olarak belirtilir.',
  },
};

export const reportsErrors: Translation<typeof en.reportsErrors, 'tr'> = {
  period_reversed: 'Son gün, ilk günden önce.',
};
