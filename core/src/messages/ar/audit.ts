import type * as en from '../en/audit';
import type { Translation } from '../translation';

export const audit: Translation<typeof en.audit, 'ar'> = {
  title: 'سجل التدقيق',
  subtitle: 'من فعل ماذا، ومن عُرضت عليه بيانات منزل. لا يمكن لأحد تعديله في التطبيق.',
  forTask: 'المعروض يخصّ مهمة واحدة فقط.',
  forPerson: 'المعروض يخصّ شخصًا واحدًا فقط.',
  showAll: 'عرض السجل كاملًا',
  topics: {
    all: 'الكل',
    disclosures: 'العناوين',
    people: 'الأشخاص',
    attendance: 'الحضور',
  },
  emptyTitle: 'لا شيء مسجّل هنا',
  task: 'المهمة: {{title}}، {{day}}',
  by: 'بواسطة {{name}}',
  kinds: {
    address_shown: 'عُرض العنوان على {{actor}}',
    phone_shown: 'عُرض رقم الهاتف على {{actor}}',
    role_changed: 'تغيير دور {{subject}}',
    dbs_changed: 'تغيير سجل فحص DBS: {{subject}}',
    suspended: 'إيقاف حساب {{subject}}',
    restored: 'إعادة تفعيل حساب {{subject}}',
    suspended_contact_returned: 'انضم شخص ببيانات التواصل لحساب حُذف وهو موقوف',
    code_limit_reset: 'فتح قفل تسجيل الدخول لحساب {{subject}}',
    attendance_corrected: 'تسجيل حضور {{subject}}',
    visit_alert_cleared: 'إنهاء تنبيه زيارة منزلية',
    contacts_changed: 'تغيير مسؤولي الحماية',
  },
  someone: 'شخص بلا ملف شخصي',
  change: 'سابقًا: {{before}}. الآن: {{after}}.',
  disclosures: {
    title: 'من اطّلع على عنوان؟',
    subtitle: 'بإدخال الرمز البريدي للجار يظهر كل من عرض التطبيق عليه العنوان.',
    postcode: 'الرمز البريدي للمنزل',
    search: 'بحث',
    total: 'عدد من عُرض عليهم العنوان:\u00a0{{total}}',
    scope: 'يشمل هذا كل المنازل في هذا الرمز البريدي، للزيارات المذكورة أدناه.',
    noVisits:
      'لا توجد زيارة منزلية حديثة أو مقرّرة بهذا الرمز البريدي. يُرجى التأكد منه، ومراجعة الزيارات الأقدم أدناه إن وُجدت.',
    address: 'العنوان',
    phone: 'رقم الهاتف',
    period: 'أول مرة في {{first}}، وآخر مرة في {{last}}',
    visits: 'الزيارات في هذا الرمز البريدي',
    olderVisits: 'زيارات أقدم في المنطقة نفسها',
    olderHint:
      'يُمحى العنوان بعد {{days}} يومًا من الزيارة، لذا قد تكون هذه منازل أخرى. بفتح أي زيارة يظهر من عُرض عليه عنوانها.',
  },
};
