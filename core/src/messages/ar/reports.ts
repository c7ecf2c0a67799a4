import type * as en from '../en/reports';
import type { Translation } from '../translation';

export const reports: Translation<typeof en.reports, 'ar'> = {
  title: 'التقرير',
  subtitle: 'أرقام إجمالية للأمناء والداعمين، دون ذكر أي اسم. يتيح زر «طباعة» حفظها بصيغة PDF أيضًا.',
  documentTitle: 'تقرير العمل التطوعي',
  print: 'طباعة',
  downloadCsv: 'تنزيل الجدول',
  period: 'الفترة',
  periods: {
    last12Months: 'آخر 12 شهرًا',
    thisMonth: 'هذا الشهر',
    thisYear: 'هذه السنة',
    lastYear: 'السنة الماضية',
    custom: 'اختيار الأيام',
  },
  firstDay: 'اليوم الأول',
  lastDay: 'اليوم الأخير',
  periodRange: 'من {{firstDay}} إلى {{lastDay}}',
  grouping: 'التصنيف',
  group: 'المجموعة',
  month: 'الشهر',
  category: 'الفئة',
  total: 'الإجمالي',
  chartMetric: 'العرض في الرسوم البيانية',
  byMonth: '{{metric}} حسب الشهر',
  byCategory: '{{metric}} حسب الفئة',
  metrics: {
    personCount: 'الأشخاص',
    minutesWorked: 'الساعات',
    filledTaskCount: 'مهام اكتمل عددها',
    unfilledTaskCount: 'مهام لم يكتمل عددها',
    cancelledTaskCount: 'مهام ملغاة',
    quantityNeeded: 'أغراض مطلوبة',
    quantityPledged: 'أغراض موعود بها',
  },
  method:
    'تُحسب الساعات من الوصول إلى المغادرة. من ساعد عدة مرات يُحسب مرة واحدة في كل إجمالي، ويُحسب الضيف في كل مرة. تُحسب المهمة وأغراضها بعد انتهائها. ويكتمل عددها إذا حضر شخص لكل مكان، أو إذا طلبت أغراضًا فقط ووُعد بها كلها.',
  empty: { title: 'لا شيء في هذه الفترة', message: 'تُحسب المهام بعد انتهائها. يمكن تجربة فترة أطول.' },
  statement: {
    title: 'ساعاتي التطوعية',
    subtitle: 'سجل خاص بتطوعك، يمكن طباعته لجهة دراسة أو عمل.',
    documentTitle: 'بيان بالعمل التطوعي',
    listsTasks: 'ذكر كل مهمة عند الطباعة',
    listsTasksHint: 'عند إزالة العلامة يُطبع الإجمالي فقط.',
    duration: 'مدة التطوع',
    estimatedDuration: '{{duration}} (تقديريًا)',
    method:
      'تُحسب المدة من الوصول إلى المغادرة كما سجّلها المتطوع أو المنظّم. وإذا لم تُسجَّل المغادرة اعتُمد وقت الانتهاء المخطط وذُكر أنه تقديري.',
  },
};

export const reportsErrors: Translation<typeof en.reportsErrors, 'ar'> = {
  period_reversed: 'اليوم الأخير يسبق اليوم الأول.',
};
