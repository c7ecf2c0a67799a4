import type * as en from '../en/roster';
import type { Translation } from '../translation';

export const roster: Translation<typeof en.roster, 'ar'> = {};

export const rosterErrors: Translation<typeof en.rosterErrors, 'ar'> = {
  too_many_streams: 'هناك شاشات كثيرة مفتوحة في وقت واحد. يُرجى إغلاق إحداها والمحاولة من جديد.',
  guests_not_allowed:
    'لا يمكن إضافة ضيوف إلى مهام الأطفال أو المنازل أو المهام الثنائية أو التي تتطلب فحص DBS.',
  task_not_active: 'هذه المهمة غير منشورة أو انتهت بالفعل.',
  organiser_not_active: 'لا يمكن لهذا الشخص تنظيم المهام الآن. يُرجى اختيار شخص آخر.',
  lead_not_needed: 'هذه المهمة لا تنتظر من يقودها.',
};

export const rosterNotices: Translation<typeof en.rosterNotices, 'ar'> = {
  task_assigned: {
    title: 'سُلّمت إليك مهمة',
    body: 'أصبح تنظيم المهمة في {{when}} من مسؤوليتك.',
  },
  task_assigned_without_lead: {
    title: 'مهمة تنتظر قيادتك',
    body: 'أصبح تنظيم المهمة في {{when}} من مسؤوليتك. يُرجى فتحها وقبول قيادتها، وإلا فستُلغى.',
  },
  task_unassigned: {
    title: 'سُلّمت مهمتك إلى منظّم آخر',
    body: 'نقل أحد المنسّقين مهمتك في {{when}} إلى منظّم آخر.',
  },
};
