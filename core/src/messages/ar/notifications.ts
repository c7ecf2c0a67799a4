import type * as en from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof en.notifications, 'ar'> = {
  title: 'الإشعارات',
  turnOn: 'تفعيل الإشعارات',
  openSettings: 'فتح إعدادات الهاتف',
  notNow: 'ليس الآن',
  bannerMessage: 'بتفعيلها يصلك تذكير قبل كل مهمة، وخبر عند أي تغيير.',
  statuses: {
    granted: 'الإشعارات مفعّلة',
    undetermined: 'الإشعارات متوقفة',
    denied: 'الإشعارات متوقفة',
    unsupported: 'الإشعارات غير متاحة هنا',
    unconfigured: 'كيف تصلك رسائلنا',
  },
  hints: {
    granted: 'نذكّرك قبل المهمة بيوم ثم بساعتين. من 22:00 إلى 07:00 تصل الإشعارات دون صوت، إلا العاجل منها.',
    browserSettings: 'للسماح بها، يُرجى الضغط على الأيقونة المجاورة لعنوان هذا الموقع في المتصفح.',
    homeScreen:
      'على آيفون أو آيباد، يُرجى اختيار «مشاركة» ثم «إضافة إلى الشاشة الرئيسية» وفتح التطبيق من هناك.',
    emailFallback: 'تصلك التذكيرات والرسائل بالبريد الإلكتروني، وتظهر هنا أيضًا في «الرسائل».',
    inboxFallback: 'يُرجى متابعة التذكيرات والتغييرات هنا في «الرسائل».',
  },
  androidChannels: { audible: 'التذكيرات والتغييرات', silent: 'الرسائل الليلية' },
  inbox: {
    unread: 'جديدة',
    emptyTitle: 'لا توجد رسائل بعد',
    emptyMessage: 'ستظهر هنا التذكيرات وأخبار مهامك.',
  },
  code: {
    subject: 'رمز الدخول الخاص بك',
    instruction: 'يُرجى كتابة هذا الرمز في التطبيق. يصلح لمرة واحدة خلال {{minutes}} دقائق.',
    warning: 'يجب عدم إعطاء هذا الرمز لأحد أبدًا. إن لم يكن الطلب منك، فيمكنك تجاهل هذه الرسالة.',
    sms: 'رمز الدخول: {{code}}',
  },
  email: { open: 'فتح في التطبيق', unsubscribe: 'إيقاف هذه الرسائل' },
  testMessage: { title: 'رسالة تجريبية', body: 'ظهور هذه الرسالة يعني أن الرسائل تصل.' },
};

export const notificationsErrors: Translation<typeof en.notificationsErrors, 'ar'> = {
  push_service_unknown: 'لا يمكننا إرسال إشعارات إلى هذا المتصفح. تبقى رسائلك متاحة في «الرسائل».',
};
