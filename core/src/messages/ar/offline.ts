import type * as en from '../en/offline';
import type { Translation } from '../translation';

export const offline: Translation<typeof en.offline, 'ar'> = {
  banner: 'لا يوجد إنترنت. تظهر آخر معلومات محفوظة فقط.',
  signedOutBanner: 'لا يوجد إنترنت، وهو لازم لتسجيل الدخول.',
  savedOnPhone: 'محفوظ على هذا الهاتف',
  savedOnPhoneHint: 'سنرسله عند عودة الإنترنت.',
  startRejected: 'تعذّر تسجيل وقت البدء ({{time}})',
  finishRejected: 'تعذّر تسجيل وقت الانتهاء ({{time}})',
  rejectedHint: 'إن كنت قد حضرت، فيمكن للمنظّم تسجيل ذلك عنك.',
  dismiss: 'حسنًا',
};

export const offlineErrors: Translation<typeof en.offlineErrors, 'ar'> = {
  connection_required: 'يحتاج هذا إلى اتصال بالإنترنت. يُرجى التحقق من الشبكة ثم المحاولة مرة أخرى.',
  connection_timeout: 'استغرق الأمر وقتًا طويلًا. يُرجى التحقق من الشبكة ثم المحاولة مرة أخرى.',
  session_changed: 'تم تسجيل خروجك. يُرجى تسجيل الدخول من جديد.',
  device_error: 'تعذّر ذلك على هذا الجهاز. يُرجى المحاولة مرة أخرى.',
};
