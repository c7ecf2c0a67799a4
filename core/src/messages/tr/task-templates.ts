import type * as en from '../en/task-templates';
import type { Translation } from '../translation';

export const taskTemplates: Translation<typeof en.taskTemplates, 'tr'> = {
  quran: {
    title: 'Çocuklara Kur’an dersinde yardım',
    description:
      'Çocukların okumasını dinleyin, harfleri öğrenmelerine yardım edin. Dersin sorumlusu bir organizatördür.',
  },
  hall_cleaning: {
    title: 'Salon temizliğine yardım',
    description:
      'Yerleri süpürüp masaları silecek, sandalyeleri toplayacağız. Gereken her şey salonda olacak.',
  },
  children_science: {
    title: 'Çocuklarla bilim deneyleri',
    description: 'Küçük grupların basit deneyler yapmasına yardım edin. Bilim insanı olmanız gerekmez.',
  },
  children_outdoor: {
    title: 'Çocuklarla açık havada bir gün',
    description: 'Oyunlara ve grubu bir arada tutmaya yardım edin. Havaya uygun giyinin.',
  },
  bazaar_cooking: {
    title: 'Kermes için yemek hazırlığı',
    description: 'Yemekleri birlikte hazırlayıp pişirecek ve paketleyeceğiz. Herkese göre bir iş var.',
  },
  stall: {
    title: 'Stantta yardım',
    description:
      'Ziyaretçileri karşılayın, servis yapın ve standı düzenli tutun. Ne yapacağınızı biz göstereceğiz.',
  },
  student_breakfast: {
    title: 'Öğrencilere kahvaltı hazırlığı',
    description:
      'Sofrayı kurup üniversite öğrencilerine kahvaltı ve çay sunacak, sonra bulaşıkları yıkayacağız.',
  },
  neighbour_help: {
    title: 'Bir komşuya yardım eli',
    description:
      'Başka bir gönüllüyle gidip alışverişe ya da bahçe işlerine yardım edin veya komşuyla biraz sohbet edin.',
  },
};
