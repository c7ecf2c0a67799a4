import type * as en from '../en/my-tasks';
import type { Translation } from '../translation';

export const myTasks: Translation<typeof en.myTasks, 'tr'> = {
  sections: {
    upcoming: 'Yaklaşanlar',
    pending: 'Onay bekleyenler',
    pledged: 'Getireceklerim',
    past: 'Geçmiş',
  },
  empty: {
    title: 'Henüz bir planınız yok',
    message: 'Ne zaman müsaitseniz o zaman görev alın. Nöbet listesi yok.',
  },
  calendar: 'Görevlerimi takvimimde göster',
  attendance: {
    opensAt: 'En erken başlama saati: {{time}}',
    start: 'Başladım',
    startedAt: 'Başlama saati: {{time}}',
    finish: 'Bitirdim',
    finishQuestion: 'Görev bitti mi?',
    finishConfirm: 'Evet, bitirdim',
    finishCancel: 'Henüz değil',
    thanks: 'Teşekkürler',
    estimated:
      'Ne zaman bitirdiğinizi öğrenemedik, bu yüzden planlanan bitiş saatini yazdık. Organizatör bunu düzeltebilir.',
    giveFeedback: 'Nasıl geçtiğini anlat',
    feedbackWaits: 'İnternete bağlanınca nasıl geçtiğini anlatabilirsiniz.',
    missed: 'Bu görev için başlama kaydı bize ulaşmadı',
    missedHint: 'Geldiyseniz organizatör bunu kaydedebilir.',
  },
  interrupted: {
    title: 'Ziyaretiniz durduruldu',
    message: 'Lütfen vedalaşıp ayrılın. Sonra bize haber verin ki güvende olduğunuzu bilelim.',
    confirm: 'Ayrıldım',
    recorded: 'Teşekkürler. Ayrıldığınızı kaydettik.',
  },
  feedback: {
    title: 'Nasıl geçti?',
    rating: 'Puanınız',
    ratings: {
      '1': 'Kötü',
      '2': 'Pek iyi değil',
      '3': 'Fena değil',
      '4': 'İyi',
      '5': 'Çok iyi',
    },
    ratingLabel: '5 üzerinden {{rating}}: {{description}}',
    ratingRequired: '1 ile 5 arasında bir puan seçin.',
    text: 'Eklemek istediğiniz bir şey var mı? (isteğe bağlı)',
    textHint: 'Bunu yalnızca koordinatörler okur. {{length}}/{{maximum}} karakter.',
    issue: 'Bildirmek istediğim bir sorun var',
    issueHint: 'Koordinatörlere iletilir; söz ettiğiniz kişiye asla gösterilmez.',
    concernSent: 'Değerlendirmeniz bize ulaştı, endişeniz de kaydedildi.',
    seeDates: 'Hurmalarıma git',
    sent: 'Değerlendirmeniz bize ulaştı.',
  },
};
