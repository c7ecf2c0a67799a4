import type * as en from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof en.account, 'ar'> = {};

export const accountErrors: Translation<typeof en.accountErrors, 'ar'> = {
  invalid_contact_email: 'يُرجى كتابة البريد الإلكتروني كاملًا، مثل \u2066name@example.org\u2069.',
  invalid_contact_phone: 'يُرجى كتابة رقم الجوال كاملًا، مثل \u206607700 900123\u2069.',
  mobile_number_required: 'لا يمكننا مراسلة هذا الرقم. يُرجى استخدام رقم جوال بريطاني أو بريد إلكتروني.',
  sms_codes_unavailable: 'لا يمكننا إرسال رسائل نصية حاليًا. يُرجى استخدام بريد إلكتروني.',
  email_codes_unavailable: 'لا يمكننا إرسال بريد إلكتروني حاليًا. يُرجى استخدام رقم جوال.',
  code_send_failed: 'تعذّر إرسال الرمز، يُرجى المحاولة مجددًا',
  resend_too_soon: 'أرسلنا رمزًا قبل قليل. يمكن طلب رمز آخر بعد {{seconds}} ث.',
  code_malformed: 'يُرجى كتابة أرقام الرمز الستة.',
  code_incorrect: 'الرمز غير صحيح. المحاولات المتبقية: {{attemptsLeft}}.',
  code_expired: 'انتهت صلاحية الرمز. يُرجى طلب رمز جديد.',
  code_attempts_exhausted: 'كثرت المحاولات الخاطئة لهذا الرمز. يُرجى طلب رمز جديد.',
  code_daily_limit: 'كثرت المحاولات اليوم. يُرجى المحاولة غدًا، أو الطلب من أحد المنسّقين فتح تسجيل الدخول.',
  contact_in_use:
    'وسيلة التواصل هذه مرتبطة بحساب آخر. يُرجى الدخول إلى ذلك الحساب وحذفه أولًا، أو استخدام وسيلة أخرى.',
  last_contact: 'يلزم إبقاء وسيلة واحدة على الأقل لتسجيل الدخول.',
  agreement_required: 'يُرجى تحديد المربع للموافقة.',
  interest_needs_agreement: 'قد يكشف هذا الاهتمام عن ديانتك، لذا نحتاج إلى موافقتك لحفظه.',
  successor_required: 'لا يوجد منسّق غيرك. يُرجى اختيار من يتولى التنسيق قبل حذف حسابك.',
  successor_unavailable: 'لا يمكن لهذا الشخص تولّي التنسيق. يُرجى اختيار شخص آخر.',
};

export const accountNotices: Translation<typeof en.accountNotices, 'ar'> = {
  suspended_contact_returned: {
    title: 'عاد شخص كان حسابه موقوفًا',
    body: 'استُخدمت بيانات التواصل لحساب حُذف وهو موقوف. يوضّح سجل التدقيق من استخدمها.',
  },
};
