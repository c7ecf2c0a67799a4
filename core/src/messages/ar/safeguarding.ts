import type * as en from '../en/safeguarding';
import type { Translation } from '../translation';

export const safeguarding: Translation<typeof en.safeguarding, 'ar'> = {};

export const safeguardingErrors: Translation<typeof en.safeguardingErrors, 'ar'> = {};

export const safeguardingNotices: Translation<typeof en.safeguardingNotices, 'ar'> = {
  lead_unchecked: {
    title: 'قد يحتاج قائد مهمة إلى فحص DBS',
    body: 'لا يوجد فحص مناسب مسجّل لمن يقود مهمة {{when}}.',
  },
  children_limit_near: {
    title: 'سيحتاج أحد المتطوعين قريبًا إلى فحص DBS',
    body: 'بلغ 3 أيام خلال 30 يومًا، وهو الحد المسموح به دون فحص. التفاصيل في «بحاجة إلى متابعة».',
  },
  concern_raised: {
    title: 'وصل بلاغ جديد',
    body: 'يُرجى قراءته في أقرب وقت.',
  },
  concern_needs_contact: {
    title: 'بقيت خطوة واحدة',
    body: 'لا يوجد منسّق يمكنه متابعة رسالتك. يُرجى التحدث إلى إحدى جهات الاتصال المعتمدة.',
  },
  visit_no_check_in: {
    title: 'لم يصلنا خبر من المتطوعين',
    body: 'لم يسجّل أحد وصوله لموعد {{when}}، وربما لا يتوفر اتصال. إن كانت المهمة مهمتك فيُرجى تسجيل الوصول أو الاتصال بالمنظّم.',
  },
  visit_partner_missing: {
    title: 'لم يصلنا خبر من أحد المتطوعَين',
    body: 'سجّل متطوع واحد فقط وصوله لموعد {{when}}، وربما لا يتوفر اتصال لدى الآخر. لا ينبغي لأحد البقاء هناك وحده.',
  },
  visit_no_check_out: {
    title: 'لم يصلنا خبر من الجميع',
    body: 'هناك من لم يسجّل انتهاءه من موعد {{when}}، وربما لا يتوفر اتصال. إن كان الأمر يخصّك فيُرجى تسجيل الانتهاء أو الاتصال بالمنظّم.',
  },
  visit_overdue: {
    title: 'لم يصلنا خبر من أحد المتطوعين',
    body: 'ينقص تسجيل وصول أو انتهاء لموعد {{when}}، وربما لا يتوفر اتصال. يُرجى الاطمئنان على الجميع.',
  },
  visit_escalated: {
    title: 'لم يصلنا خبر من أحد المتطوعين حتى الآن',
    body: 'مرّت 30 دقيقة دون ردّ على تنبيه موعد {{when}}. يُرجى الاتصال بالمتطوعين والمنظّم.',
  },
  visit_start_rejected: {
    title: 'قد يكون أحد المتطوعين هناك على غير المتوقع',
    body: 'حُفظ تسجيل وصول لموعد {{when}} دون اتصال وتعذّر قبوله. يُرجى الاطمئنان على الجميع الآن.',
  },
};
