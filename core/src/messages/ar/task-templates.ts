import type * as en from '../en/task-templates';
import type { Translation } from '../translation';

export const taskTemplates: Translation<typeof en.taskTemplates, 'ar'> = {
  quran: {
    title: 'مساعدة الأطفال على تعلّم القرآن',
    description: 'الاستماع إلى قراءة الأطفال ومساعدتهم في تعلّم الحروف. يشرف على الحلقة أحد المنظّمين.',
  },
  hall_cleaning: {
    title: 'المساعدة في تنظيف القاعة',
    description: 'كنس الأرض ومسح الطاولات وترتيب الكراسي. كل ما يلزم متوفّر هناك.',
  },
  children_science: {
    title: 'تجارب علمية مع الأطفال',
    description: 'مساعدة مجموعات صغيرة في إجراء تجارب بسيطة. لا حاجة إلى خبرة علمية.',
  },
  children_outdoor: {
    title: 'يوم في الهواء الطلق مع الأطفال',
    description: 'المساعدة في الألعاب وإبقاء المجموعة معًا. يُرجى ارتداء ما يناسب الطقس.',
  },
  bazaar_cooking: {
    title: 'إعداد الطعام للسوق الخيري',
    description: 'نحضّر الطعام ونطبخه ونغلّفه معًا. هناك عمل يناسب الجميع.',
  },
  stall: {
    title: 'المساعدة في أحد الأكشاك',
    description: 'استقبال الزوار وخدمتهم والحفاظ على ترتيب الكشك. سنشرح لك المطلوب.',
  },
  student_breakfast: {
    title: 'إعداد الفطور للطلاب',
    description: 'ترتيب الموائد وتقديم الفطور والشاي لطلاب الجامعة، ثم غسل الأطباق.',
  },
  neighbour_help: {
    title: 'مدّ يد العون لأحد الجيران',
    description: 'الذهاب مع متطوع آخر للمساعدة في التسوق أو الحديقة، أو لمؤانسة أحد الجيران.',
  },
};
