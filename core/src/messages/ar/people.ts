import type * as en from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof en.people, 'ar'> = {};

export const peopleErrors: Translation<typeof en.peopleErrors, 'ar'> = {};

export const peopleNotices: Translation<typeof en.peopleNotices, 'ar'> = {
  tasks_inherited: {
    title: 'انتقلت إليك مهام',
    body: 'لم يعد بإمكان أحد المنظّمين متابعة مهامه. عدد المهام التي انتقلت إليك: {{total}}.',
  },
  lead_vacant: {
    title: 'مهمة تحتاج إلى من يقودها',
    body: 'لم يعد لمهمة {{when}} من يقودها. ستُلغى ما لم يتولَّها أحد المنظّمين.',
  },
  lead_awaited: {
    title: 'يُرجى انتظار قائد جديد',
    body: 'لا يوجد حاليًا من يقود مهمة {{when}}. يُرجى عدم البدء أو المتابعة دون منظّم.',
  },
  role_changed: {
    title: 'تغيّر دورك',
    body: 'يُرجى فتح التطبيق لمعرفة ما يمكنك فعله الآن.',
  },
  account_paused: {
    title: 'حسابك موقوف',
    body: 'يُرجى فتح التطبيق لمعرفة السبب وبمن يمكنك الاتصال.',
  },
  account_restored: {
    title: 'أهلًا بعودتك',
    body: 'عاد حسابك إلى العمل، ويمكنك المشاركة في المهام.',
  },
  dbs_recorded: {
    title: 'تم تسجيل فحص DBS الخاص بك',
    body: 'الفحص سارٍ حتى نهاية يوم {{day}}.',
  },
  dbs_removed: {
    title: 'تغيّر سجلّك',
    body: 'بعض المهام غير متاحة لك حاليًا. يمكن لأحد المنسّقين أن يوضّح لك الأمر.',
  },
  dbs_expiring: {
    title: 'حان وقت تجديد فحص DBS',
    body: 'ينتهي فحصك بعد يوم {{day}}. يمكن لأحد المنسّقين مساعدتك في تجديده.',
  },
  dbs_renewal_due: {
    title: 'فحص DBS يحتاج إلى تجديد',
    body: 'ينتهي فحص أحد الأشخاص بعد يوم {{day}}. التفاصيل في «بحاجة إلى متابعة».',
  },
  dbs_requested: {
    title: 'هناك من يسأل عن فحص DBS',
    body: 'التفاصيل في «بحاجة إلى متابعة».',
  },
};
