import type * as en from '../en/validation';
import type { Translation } from '../translation';

export const validationErrors: Translation<typeof en.validationErrors, 'ar'> = {
  invalid_request: 'في البيانات المرسلة خطأ. يُرجى مراجعتها والمحاولة مرة أخرى.',
  required: 'يُرجى ملء هذا الحقل.',
  invalid_value: 'هذا لا يبدو صحيحًا. يُرجى مراجعته.',
  invalid_characters: 'في النص حرف لا يمكننا حفظه. يُرجى كتابة النص من جديد.',
  invalid_number: 'يُرجى كتابة عدد بلا كسور.',
  invalid_time: 'يُرجى كتابة يوم ووقت صحيحين.',
  time_unreadable: 'يُرجى كتابة الوقت، مثل 09:30 أو 17:00.',
  invalid_cursor: 'تغيّرت هذه القائمة. يُرجى فتحها من جديد.',
  invalid_postcode: 'يُرجى كتابة رمز بريدي بريطاني كامل، مثل \u2066LS6 1JD\u2069.',
  postcode_not_found: 'لم نجد الرمز البريدي',
  text_too_long: 'النص طويل جدًا. الحد الأقصى لعدد الأحرف هو {{maximum}}.',
  number_too_small: 'يُرجى كتابة {{minimum}} أو أكثر.',
  number_too_large: 'يُرجى كتابة {{maximum}} أو أقل.',
  too_many_entries: 'العدد كبير جدًا. الحد الأقصى هو {{maximum}}.',
  request_too_large: 'هذا أكبر من أن يُرسل دفعة واحدة.',
  rate_limited: 'المحاولات كثيرة. يُرجى الانتظار قليلًا ثم المحاولة مرة أخرى.',
  unauthenticated: 'يُرجى تسجيل الدخول من جديد.',
  forbidden: 'ليست لديك صلاحية لذلك.',
  account_suspended: 'حسابك موقوف. يُرجى التحدث إلى أحد المنسّقين.',
  profile_incomplete: 'يُرجى إكمال ملفك الشخصي أولًا.',
  not_found: 'لم نجد المطلوب، وربما حُذف.',
  conflict: 'أجرى شخص آخر تغييرًا في اللحظة نفسها. يُرجى المحاولة مرة أخرى.',
  service_unavailable: 'الخدمة مشغولة أو قيد الصيانة. يُرجى المحاولة بعد قليل.',
  internal_error: 'حدث خطأ من جانبنا. يُرجى المحاولة مرة أخرى.',
};
