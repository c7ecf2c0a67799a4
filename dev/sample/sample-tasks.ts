import type { TaskInput } from '@volunteer/core/schemas/posting';
import type { TimeOfDay } from '@volunteer/core/time/london';
import type { SampleName } from './sample-people';

type Listing = Omit<TaskInput, 'startsAt' | 'endsAt'> & { organiser: SampleName };

export interface SampleTask extends Listing {
  /** Days from today. A task in the past is seeded as finished. */
  dayOffset: number;
  /** If omitted, the task starts within half an hour of now, so that its today card can be used. */
  startTime?: TimeOfDay;
  minutes: number;
  volunteers?: SampleName[];
}

const hall = {
  areaPostcode: 'LS6 2UE',
  addressPrivate: 'Community Hall, 1 Example Street',
  organiserContactPrivate: '07700 900456',
};

const cleaning: Listing = {
  ...hall,
  organiser: 'yusuf',
  category: 'hall_cleaning',
  capacity: 4,
  title: 'Get the hall ready',
  titleTranslations: { tr: 'Salonu hazırlayalım', ar: 'تجهيز القاعة' },
  description: 'Sweep, mop and set out the chairs. We have gloves, and tea afterwards.',
  descriptionTranslations: {
    tr: 'Süpürüp sileceğiz, sandalyeleri dizeceğiz. Eldiven ve sonrasında çay bizden.',
    ar: 'سنكنس الأرض ونمسحها ونرتّب الكراسي. القفازات متوفرة، والشاي بعد العمل.',
  },
};

const breakfast: Listing = {
  organiser: 'huda',
  category: 'student_breakfast',
  capacity: 3,
  areaPostcode: 'LS2 9JT',
  addressPrivate: 'Student kitchen, 20 Example Lane',
  title: 'Breakfast for students',
  titleTranslations: { tr: 'Öğrencilere kahvaltı', ar: 'فطور للطلاب' },
  description: 'Make eggs, toast and tea for about thirty students who are far from home.',
  descriptionTranslations: {
    tr: 'Evinden uzaktaki otuz kadar öğrenciye yumurta, ekmek ve çay hazırlayacağız.',
    ar: 'نُعدّ البيض والخبز والشاي لنحو ثلاثين طالبًا بعيدين عن أهلهم.',
  },
};

const science: Listing = {
  ...hall,
  organiser: 'yusuf',
  category: 'children_science',
  capacity: 3,
  title: 'Science morning for children',
  titleTranslations: { tr: 'Çocuklarla bilim sabahı', ar: 'صباح العلوم للأطفال' },
  description: 'Help a table of children build a baking-soda volcano. No science needed.',
  descriptionTranslations: {
    tr: 'Çocukların karbonatla yanardağ yapmasına yardım edin. Fen bilgisi gerekmez.',
    ar: 'نساعد الأطفال في صنع بركان من بيكربونات الصوديوم. لا حاجة إلى خبرة علمية.',
  },
};

const quran: Listing = {
  organiser: 'huda',
  category: 'quran',
  capacity: 2,
  languages: ['ar'],
  areaPostcode: 'LS8 5AJ',
  addressPrivate: 'Upstairs classroom, 7 Example Avenue',
  title: 'Listen to young readers',
  titleTranslations: { tr: 'Çocukların okumasını dinleyin', ar: 'الاستماع إلى تلاوة الصغار' },
  description: 'Sit with the teacher and listen to beginners read their short surahs.',
  descriptionTranslations: {
    tr: 'Öğretmenle birlikte, yeni başlayanların kısa sureleri okumasını dinleyin.',
    ar: 'نجلس مع المعلّم ونستمع إلى المبتدئين وهم يقرؤون قصار السور.',
  },
};

const outing: Listing = {
  organiser: 'huda',
  category: 'children_outdoor',
  capacity: 5,
  areaPostcode: 'LS8 2ER',
  addressPrivate: 'The bandstand, Example Park',
  title: 'Nature walk and picnic',
  titleTranslations: { tr: 'Doğa yürüyüşü ve piknik', ar: 'نزهة في الطبيعة' },
  description: 'Walk round the lake with the children and help with lunch. Bring a raincoat.',
  descriptionTranslations: {
    tr: 'Çocuklarla gölün çevresinde yürüyüp öğle yemeğine yardım edin. Yağmurluk getirin.',
    ar: 'نمشي مع الأطفال حول البحيرة ونساعد في الغداء. يُستحسن إحضار معطف للمطر.',
  },
};

const shopping: Listing = {
  organiser: 'yusuf',
  category: 'neighbour_help',
  capacity: 2,
  areaPostcode: 'LS7 3PD',
  addressPrivate: '14 Example Road',
  recipientNamePrivate: 'Mrs Example',
  recipientPhonePrivate: '07700 900123',
  visitNotesPrivate: 'Knock loudly. The list is on the fridge.',
  recipientAgreed: true,
  title: 'Shopping for a neighbour',
  titleTranslations: { tr: 'Komşu için alışveriş', ar: 'التسوق لأحد الجيران' },
  description: 'Fetch the week’s groceries and stay for a cup of tea.',
  descriptionTranslations: {
    tr: 'Haftalık alışverişi yapın, sonra bir çay için kalın.',
    ar: 'نشتري حاجات الأسبوع ثم نجلس لشرب الشاي.',
  },
};

const bazaar: Listing = {
  organiser: 'yusuf',
  category: 'stall',
  capacity: 12,
  flexible: true,
  minMinutes: 60,
  areaPostcode: 'LS1 3AD',
  addressPrivate: 'The marquee, Example Square',
  dropOff: 'The cake stall, from 09:30',
  dropOffTranslations: { tr: 'Pasta standı, 09:30’dan itibaren', ar: 'ركن الحلويات، ابتداءً من 09:30' },
  items: [
    { name: 'Trays of börek', nameTranslations: { tr: 'Tepsi börek', ar: 'صواني بوريك' }, quantityNeeded: 3 },
    {
      name: 'Folding tables',
      nameTranslations: { tr: 'Katlanır masa', ar: 'طاولات قابلة للطي' },
      quantityNeeded: 4,
    },
  ],
  title: 'Charity bazaar',
  titleTranslations: { tr: 'Hayır kermesi', ar: 'السوق الخيري' },
  description: 'Help on the cake stall. No experience needed.',
  descriptionTranslations: {
    tr: 'Pasta standında yardım edin. Deneyim gerekmez.',
    ar: 'نحتاج إلى مساعدة في ركن الحلويات. لا حاجة إلى خبرة.',
  },
};

const baking: Listing = {
  ...hall,
  organiser: 'yusuf',
  category: 'bazaar_cooking',
  capacity: 0,
  dropOff: 'The side door of the community hall',
  dropOffTranslations: { tr: 'Salonun yan kapısı', ar: 'الباب الجانبي للقاعة' },
  items: [{ name: 'Cakes', nameTranslations: { tr: 'Kek', ar: 'قوالب كعك' }, quantityNeeded: 10 }],
  title: 'Bake for the bazaar',
  titleTranslations: { tr: 'Kermes için kek yapın', ar: 'حلويات للسوق الخيري' },
  description: 'Bake at home and drop it off. Please list the ingredients.',
  descriptionTranslations: {
    tr: 'Evde pişirip getirin. Lütfen içindekileri yazın.',
    ar: 'تُخبز في البيت ثم تُسلَّم لنا. يُرجى كتابة المكوّنات.',
  },
};

/** In chronological order. */
export const SAMPLE_TASKS: SampleTask[] = [
  {
    ...bazaar,
    dayOffset: -40,
    startTime: '10:00',
    minutes: 360,
    volunteers: ['sam', 'ismail', 'layla', 'zeynep'],
  },
  {
    ...cleaning,
    dayOffset: -14,
    startTime: '18:00',
    minutes: 90,
    volunteers: ['sam', 'ismail', 'mahmoud', 'layla'],
  },
  { ...shopping, dayOffset: -7, startTime: '14:00', minutes: 90, volunteers: ['zeynep', 'mahmoud'] },
  { ...breakfast, dayOffset: -3, startTime: '07:30', minutes: 120, volunteers: ['sam', 'layla'] },
  { ...cleaning, dayOffset: 0, minutes: 90, volunteers: ['sam', 'mahmoud'] },
  { ...breakfast, dayOffset: 1, startTime: '07:30', minutes: 120, volunteers: ['layla'] },
  { ...science, dayOffset: 2, startTime: '10:00', minutes: 120, volunteers: ['ismail', 'layla'] },
  { ...shopping, dayOffset: 2, startTime: '14:00', minutes: 90, volunteers: ['zeynep'] },
  { ...quran, dayOffset: 3, startTime: '17:00', minutes: 60 },
  { ...baking, dayOffset: 4, startTime: '16:00', minutes: 180 },
  { ...bazaar, dayOffset: 5, startTime: '10:00', minutes: 360, volunteers: ['ismail', 'zeynep', 'mahmoud'] },
  { ...cleaning, dayOffset: 7, startTime: '18:00', minutes: 90 },
  { ...breakfast, dayOffset: 8, startTime: '07:30', minutes: 120, volunteers: ['layla', 'ismail', 'zeynep'] },
  { ...outing, dayOffset: 9, startTime: '11:00', minutes: 240 },
  { ...shopping, dayOffset: 12, startTime: '14:00', minutes: 90 },
  { ...cleaning, dayOffset: 14, startTime: '18:00', minutes: 90 },
];
