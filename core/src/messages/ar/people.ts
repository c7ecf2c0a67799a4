import type * as en from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof en.people, 'ar'> = {
  title: 'الأشخاص',
  personTitle: 'الشخص',
  search: 'بحث',
  searchHint: 'جزء من الاسم، أو رقم الهاتف أو البريد الإلكتروني كاملًا',
  groups: {
    all: 'الجميع',
    organisers: 'المنظّمون',
    dbs: 'لديهم فحص DBS',
    suspended: 'حسابات موقوفة',
  },
  emptyTitle: 'لم نجد أحدًا',
  emptyMessage: 'يمكن البحث بحروف أقل، أو بكتابة الاسم بأبجدية أخرى.',
  placeholder: 'يُرجى اختيار شخص لعرض تفاصيله.',
  unnamed: 'بلا اسم بعد',
  deleted: 'حُذف الحساب',
  paused: 'حساب موقوف',
  joined: 'يوم الانضمام: {{day}}',
  appLanguage: 'لغة التطبيق: {{language}}',
  speaks: 'اللغات: {{languages}}',
  concerns: 'بلاغات عن هذا الشخص',
  auditLink: 'ما يخصّ هذا الشخص في سجل التدقيق',
  dbs: {
    title: 'فحص DBS',
    statuses: {
      none: 'لا يوجد فحص مسجّل',
      valid: 'فحص DBS سارٍ',
      expiring: 'صلاحية DBS تنتهي قريبًا',
      expired: 'انتهت صلاحية DBS',
    },
    covers: 'ماذا يشمل الفحص؟',
    coverages: {
      adults: 'البالغون',
      children: 'الأطفال',
      both: 'البالغون والأطفال',
    },
    coversHint: 'يجب أن يكون الفحص معزّزًا (enhanced)، وأن يشمل قائمة المحظورين (barred list) إن كان للأطفال.',
    expiry: 'آخر يوم لصلاحيته',
    expiryHint: 'اليوم ثم الشهر ثم السنة، مثل 31 يناير 2030. تعيد جهات كثيرة الفحص بعد ثلاث سنوات.',
    validThrough: 'آخر يوم للصلاحية: {{day}}',
    alreadyExpired: 'مضى يوم {{day}}، لذا سيُعدّ هذا الفحص منتهي الصلاحية.',
    verifiedBy: 'سُجّل بواسطة {{name}} في {{day}}',
    record: 'تسجيل فحص DBS',
    update: 'تحديث الفحص',
    save: 'حفظ الفحص',
    saved: 'تم حفظ سجل فحص DBS.',
    noCopies: 'يلزم الاطلاع على الشهادة شخصيًا، دون الاحتفاظ بنسخة منها أو تدوين ما فيها.',
    remove: 'إزالة الفحص',
    removeQuestion: 'إزالة فحص DBS هذا؟',
    removeConfirm: 'نعم، إزالة',
    lostPlaces: 'ستُلغى هذه المشاركات',
    own: 'يجب أن يسجّل فحصَك منسّق آخر. إن لم يوجد غيرك فيمكن طلب ذلك من المسؤول التقني.',
    requested: 'ورد سؤال عن فحص DBS في {{day}}',
    requestedFor: 'بهدف المساعدة في «{{title}}».',
    requestHint: 'يُرجى التواصل وشرح طريقة التقديم.',
    dismissRequest: 'تم الرد',
    ask: 'السؤال عن فحص DBS',
    asked: 'وصل سؤالك عن فحص DBS، وسيتواصل معك أحد المنسّقين.',
  },
  account: {
    title: 'الدور والحساب',
    role: 'الدور',
    roleHints: {
      volunteer: 'المشاركة في المهام.',
      organiser: 'المشاركة في المهام، ونشرها، والموافقة على متطوعيها.',
      coordinator: 'صلاحيات المنظّم، مع الاطلاع على بيانات الجميع وكل عناوين المنازل والبلاغات.',
    },
    changeRole: 'تغيير الدور',
    roleQuestion: 'ما الدور المناسب لحساب {{name}}؟',
    saveRole: 'حفظ الدور',
    roleSaved: 'تم حفظ الدور: {{role}}.',
    demotionWarning:
      'ستنتقل مهام هذا الشخص إلى أحد المنسّقين، وستحتاج مهام الأطفال التي يشرف عليها إلى مشرف جديد.',
    suspend: 'إيقاف هذا الحساب',
    suspendQuestion: 'إيقاف حساب {{name}}؟',
    suspendMessage:
      'تُلغى فورًا مشاركات هذا الشخص القادمة ووعوده بإحضار الأغراض، وتنتقل إليك المهام التي ينظّمها. لن يُذكر السبب لبقية المتطوعين والمنظّمين.',
    suspendConfirm: 'نعم، إيقاف',
    reason: 'السبب (اختياري)',
    reasonHint: 'سيقرأ هذا الشخص السبب، فيُرجى عدم ذكر أي بلاغ أو من قدّمه.',
    isSuspended: 'هذا الحساب موقوف',
    noReason: 'لم يُذكر سبب.',
    restore: 'إعادة تفعيل الحساب',
    restoreQuestion: 'إعادة تفعيل حساب {{name}}؟',
    restoreMessage: 'لن تعود المشاركات التي أُلغيت ولا المهام التي نُقلت.',
    restoreConfirm: 'نعم، إعادة التفعيل',
    restored: 'أُعيد تفعيل الحساب.',
    unlock: 'فتح قفل تسجيل الدخول',
    unlockQuestion: 'فتح قفل تسجيل الدخول لحساب {{name}}؟',
    unlockMessage:
      'كثرة الرموز الخاطئة تقفل تسجيل الدخول يومًا كاملًا. لا يُفتح القفل إلا بعد التأكد من هوية من يطلب ذلك.',
    unlockConfirm: 'نعم، فتح القفل',
    unlocked: 'فُتح القفل، ويمكن طلب رمز جديد الآن.',
  },
  history: {
    title: 'التمرات والسجل',
    privacy: 'لا يرى هذا إلا صاحب الحساب والمنسّقون.',
    finished: 'المهام المنجزة: {{total}}',
    noShows: 'مهام بلا تسجيل وصول: {{total}}',
  },
};

export const peopleErrors: Translation<typeof en.peopleErrors, 'ar'> = {
  last_coordinator: 'يحتاج المجتمع إلى منسّق واحد على الأقل. يلزم تعيين منسّق آخر أولًا.',
  self_verification: 'لا يمكنك تسجيل فحص DBS الخاص بك. يُرجى طلب ذلك من منسّق آخر.',
  day_unreadable: 'يُرجى كتابة اليوم والشهر والسنة، مثل 31 يناير 2030.',
  day_needs_full_year: 'يُرجى كتابة السنة بأربعة أرقام، مثل 2030.',
  day_nonexistent: 'لا يوجد يوم كهذا. يُكتب اليوم أولًا ثم الشهر.',
};

export const peopleNotices: Translation<typeof en.peopleNotices, 'ar'> = {
  tasks_inherited: {
    title: 'انتقلت إليك مهام',
    body: 'لم يعد بإمكان أحد المنظّمين متابعة مهامه. عدد المهام التي انتقلت إليك: {{total}}.',
  },
  lead_vacant: {
    title: 'مهمة تحتاج إلى مشرف',
    body: 'لم يعد لمهمة يوم {{when}} مشرف. ستُلغى ما لم يشرف عليها أحد المنظّمين.',
  },
  lead_accepted: {
    title: 'أصبح لمهمتك مشرف جديد',
    body: 'يشرف أحد المنظّمين الآن على مهمة يوم {{when}}. يمكنك الحضور كما هو مقرّر.',
  },
  lead_awaited: {
    title: 'يُرجى انتظار مشرف جديد',
    body: 'لا يوجد حاليًا مشرف لمهمة يوم {{when}}. يُمنع البدء أو الاستمرار دون منظّم.',
  },
  role_set_volunteer: {
    title: 'دورك الآن: متطوع',
    body: 'ما زال بإمكانك المشاركة في المهام، لكن لم يعد بإمكانك نشرها.',
  },
  role_set_organiser: {
    title: 'دورك الآن: منظّم',
    body: 'يمكنك نشر المهام ومعرفة من سيحضر من قسم «التنظيم».',
  },
  role_set_coordinator: {
    title: 'دورك الآن: منسّق',
    body: 'يمكنك رعاية شؤون أفراد المجتمع وسلامتهم من قسم «التنسيق».',
  },
  account_paused: {
    title: 'حسابك موقوف',
    body: 'يُرجى فتح التطبيق لمعرفة السبب وبمن يمكنك الاتصال.',
  },
  account_restored: {
    title: 'أهلًا بعودتك',
    body: 'أُعيد تفعيل حسابك، ويمكنك المشاركة في المهام.',
  },
  dbs_recorded: {
    title: 'تم تسجيل فحص DBS الخاص بك',
    body: 'الفحص سارٍ حتى نهاية يوم {{day}}.',
  },
  dbs_removed: {
    title: 'تغيّر سجلك',
    body: 'بعض المهام غير متاحة لك حاليًا. يمكن لأحد المنسّقين أن يوضّح لك الأمر.',
  },
  dbs_expiring: {
    title: 'حان وقت تجديد فحص DBS',
    body: 'آخر يوم لصلاحيته هو {{day}}. يمكن لأحد المنسّقين مساعدتك في تجديده.',
  },
  dbs_renewal_due: {
    title: 'فحص DBS يحتاج إلى تجديد',
    body: 'آخر يوم لصلاحية فحص أحد الأشخاص هو {{day}}. التفاصيل في «بحاجة إلى متابعة».',
  },
  dbs_requested: {
    title: 'هناك من يسأل عن فحص DBS',
    body: 'التفاصيل في «بحاجة إلى متابعة».',
  },
};
