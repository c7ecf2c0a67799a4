import type * as en from '../en/my-tasks';
import type { Translation } from '../translation';

export const myTasks: Translation<typeof en.myTasks, 'ar'> = {
  sections: {
    upcoming: 'القادمة',
    pending: 'بانتظار الموافقة',
    pledged: 'أغراض سأُحضرها',
    past: 'السابقة',
  },
  empty: {
    title: 'لا مهام لديك بعد',
    message: 'يمكنك تولّي مهمة متى ناسبك الوقت، بلا مناوبات.',
  },
  calendar: 'عرض مهامي في تقويمي',
  attendance: {
    opensAt: 'يمكنك البدء من الساعة {{time}}',
    start: 'بدأتُ',
    startedAt: 'وقت البدء: {{time}}',
    finish: 'انتهيتُ',
    finishQuestion: 'هل انتهت المهمة؟',
    finishConfirm: 'نعم، انتهيتُ',
    finishCancel: 'ليس بعد',
    thanks: 'شكرًا لك',
    estimated: 'لم يصلنا وقت الانتهاء، فاعتمدنا الموعد المقرّر. يمكن للمنظّم تصحيحه.',
    giveFeedback: 'إبداء رأيك في المهمة',
    feedbackWaits: 'يمكنك إبداء رأيك عند عودة الإنترنت.',
    missed: 'لم يُسجَّل وصولك إلى هذه المهمة',
    missedHint: 'إن كنت قد حضرت، فيمكن للمنظّم تسجيل ذلك.',
  },
  interrupted: {
    title: 'تم إيقاف زيارتك',
    message: 'يُرجى الاستئذان والمغادرة، ثم إخبارنا لنطمئن على سلامتك.',
    confirm: 'غادرتُ',
    recorded: 'شكرًا لك. سجّلنا مغادرتك.',
  },
  feedback: {
    title: 'كيف كانت المهمة؟',
    rating: 'تقييمك',
    ratings: {
      '1': 'سيئة',
      '2': 'دون المتوقع',
      '3': 'مقبولة',
      '4': 'جيدة',
      '5': 'ممتازة',
    },
    ratingLabel: '{{rating}} من 5: {{description}}',
    ratingRequired: 'يُرجى اختيار تقييم من 1 إلى 5.',
    text: 'هل من إضافة؟ (اختياري)',
    textHint: 'يقرؤه المنسّقون فقط. عدد الأحرف: {{length}} من {{maximum}}.',
    issue: 'لديّ مشكلة أريد الإبلاغ عنها',
    issueHint: 'يصل البلاغ إلى المنسّقين، ولا يصل أبدًا إلى الشخص الذي يتعلق به.',
    concernSent: 'وصلنا رأيك، وتم تسجيل بلاغك.',
    seeDates: 'عرض تمراتي',
    sent: 'وصلنا رأيك.',
  },
};
