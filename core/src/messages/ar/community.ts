import type * as en from '../en/community';
import type { Translation } from '../translation';

export const community: Translation<typeof en.community, 'ar'> = {
  setup: {
    title: 'الإعداد وحالة الخدمة',
  },
  details: {
    title: 'مجتمعك',
    hint: 'يمكن لأي شخص قراءة هذه البيانات، حتى قبل تسجيل الدخول.',
    name: 'اسم المجتمع',
    email: 'البريد الإلكتروني للتواصل (اختياري)',
    phone: 'هاتف التواصل (اختياري)',
  },
  sweep: {
    title: 'التذكيرات وتنبيهات السلامة',
    running: 'تعمل',
    stalled: 'متوقفة',
    stalledHint: 'قد لا تصل التذكيرات وتنبيهات الزيارات المنزلية. يُرجى إبلاغ المسؤول التقني الآن.',
    lastRun: 'آخر تشغيل: {{when}}',
  },
  channels: {
    title: 'إرسال الرسائل',
    hint: 'يتولى المسؤول التقني إعدادها.',
    names: {
      email: 'البريد الإلكتروني',
      sms: 'الرسائل النصية',
      expo: 'إشعارات تطبيق الهاتف',
      web: 'إشعارات المتصفح',
    },
    states: {
      working: 'تعمل',
      failing: 'فشل آخر إرسال',
      unused: 'جاهزة، ولم يُرسل شيء بعد',
      notConfigured: 'غير مُعدّة',
    },
    lastSent: 'آخر إرسال: {{when}}',
  },
  failures: {
    title: 'ما تعذّر إرساله في آخر 7 أيام',
    hint: 'إذا تكرر ذلك، فيُرجى عرضه على المسؤول التقني.',
    none: 'لا شيء',
    summary_zero: '{{channel}}: لا رسائل',
    summary_one: '{{channel}}: رسالة واحدة',
    summary_two: '{{channel}}: رسالتان',
    summary_few: '{{channel}}: {{count}} رسائل',
    summary_many: '{{channel}}: {{count}} رسالة',
    summary_other: '{{channel}}: {{count}} رسالة',
    latest: 'آخر مرة: {{when}}',
  },
  postcodes: {
    title: 'الرموز البريدية',
    edition: 'إصدار هيئة المساحة البريطانية \u2066{{version}}\u2069',
    loaded: 'حُمّل في {{day}}. يتوفّر إصدار جديد كل ثلاثة أشهر.',
    notLoaded: 'لم تُحمَّل قائمة الرموز البريدية بعد. يُرجى طلب تحميلها من المسؤول التقني.',
    addTitle: 'إضافة رمز بريدي لمبنى جديد',
    addHint: 'إذا لم يُعثر على الرمز البريدي لشارع جديد، يمكن وضعه بجوار رمز معروف.',
    postcode: 'الرمز البريدي الجديد',
    neighbour: 'رمز بريدي مجاور له',
    add: 'إضافة الرمز البريدي',
    added: 'يمكن الآن استخدام {{postcode}}. منطقته {{areaName}}.',
    placedBeside: 'بجوار {{postcode}}، {{areaName}}',
    remove: 'إزالة {{postcode}}',
    removeQuestion: 'إزالة هذا الرمز البريدي؟',
    removeMessage: 'لن تتغيّر منطقة الأشخاص والمهام التي تستخدمه حاليًا.',
    confirmRemove: 'إزالة',
  },
  about: {
    title: 'عن هذا التطبيق',
    summary:
      'المساعدة في الوقت الذي يناسبك، مهمة واحدة في كل مرة. التطبيق مجاني وبلا إعلانات، ولا يبيع بياناتك أبدًا.',
    runBy: 'الجهة المسؤولة',
    postcodeData: 'الرموز البريدية وأسماء المناطق',
    streetMap: 'خريطة الشوارع',
    software: 'البرمجيات',
    softwareCredits: 'التطبيق مفتوح المصدر بترخيص MIT، ويستخدم خط Rubik وأيقونات Lucide ومكتبة MapLibre.',
  },
};

export const communityErrors: Translation<typeof en.communityErrors, 'ar'> = {
  invalid_community_phone: 'يُرجى كتابة رقم هاتف كامل، مثل \u20660113 496 0123\u2069.',
  postcode_already_known: 'هذا الرمز البريدي موجود في القائمة، ويمكن استخدامه الآن.',
  sweep_stalled: 'توقفت التذكيرات وتنبيهات السلامة.',
};
