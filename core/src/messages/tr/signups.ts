import type * as en from '../en/signups';
import type { Translation } from '../translation';

export const signups: Translation<typeof en.signups, 'tr'> = {
  phoneRecipient: 'Komşuya telefon etmeyi unutmayın.',
};

export const signupsErrors: Translation<typeof en.signupsErrors, 'tr'> = {
  already_joined: 'Bu göreve zaten katıldınız.',
  task_cancelled: 'Bu görev iptal edildi.',
  task_closed: 'Bu göreve katılmak için artık geç. Lütfen başka bir görev seçin.',
  task_full: 'Bütün yerler doldu.',
  items_only: 'Bu görev için gönüllü aranmıyor, yalnızca bir şeyler getirilmesi isteniyor.',
  rejoin_not_allowed: 'Organizatör bu görevde size yer ayıramadı. Lütfen başka bir görev seçin.',
  lead_missing: 'Bu çocuk etkinliği için sorumlu olacak bir organizatör bekleniyor.',
  slot_required: 'Önce saatlerinizi seçin.',
  slot_reversed: 'Başlangıçtan sonraki bir bitiş saati seçin.',
  slot_outside_window: 'Etkinliğin saatleri içinde bir aralık seçin.',
  slot_too_short: 'Bu süre çok kısa. En az {{minimum}} dakika seçin.',
  slot_in_past: 'Bu başlangıç saati geçti. Daha geç bir saat seçin.',
  slot_overlaps: 'Bu saatte başka bir göreviniz var: “{{title}}”.',
  dbs_required:
    'Bu görev için kapsamlı DBS kontrolü gerekiyor, ancak adınıza kayıtlı bir kontrol yok. Yaptırmanız için bir koordinatör yardımcı olabilir.',
  dbs_expired:
    'DBS kontrolünüzün süresi bu görevden önce doluyor. Bir koordinatör yenilemenize yardımcı olabilir.',
  dbs_adults_required:
    'Bu görev için yetişkinleri kapsayan bir DBS kontrolü gerekiyor. Yaptırmanız için bir koordinatör yardımcı olabilir.',
  dbs_children_required:
    'Bu görev için çocukları kapsayan bir DBS kontrolü gerekiyor. Yaptırmanız için bir koordinatör yardımcı olabilir.',
  dbs_required_overnight:
    '02:00 ile 06:00 arasında çocuk etkinliklerine yardım etmek için çocukları kapsayan bir DBS kontrolü gerekir. Yaptırmanız için bir koordinatör yardımcı olabilir.',
  dbs_required_regular:
    'Çocuk etkinliklerine 30 gün içinde 3 günden fazla yardım etmek için çocukları kapsayan bir DBS kontrolü gerekir. Yaptırmanız için bir koordinatör yardımcı olabilir.',
  not_eligible:
    'Bu gönüllü görevin koşullarını karşılamıyor. Ne yapılacağını bir koordinatöre sorabilirsiniz.',
  volunteer_double_booked:
    'Bu gönüllü sonradan aynı saatte başka bir görev aldı. Katılımını, buradaki saatleri bittikten sonra kaydedebilirsiniz.',
  self_approval: 'Kendi başvurunuzu onaylayamazsınız. Bir koordinatörden isteyin.',
  signup_not_pending: 'Bu başvuru artık yanıt beklemiyor.',
  signup_not_confirmed: 'Bu yer kesinleşmemiş ya da iptal edilmiş.',
  signup_not_started: 'Bu görev için başlama kaydı yok.',
  signup_not_finished: 'Nasıl geçtiğini görevi bitirdikten sonra anlatabilirsiniz.',
  signup_not_cancellable: 'Bu artık iptal edilemez.',
  check_in_too_early: 'Görev günü saat {{time}} itibarıyla başlayabilirsiniz.',
  check_in_too_late: 'Başlama kaydının süresi geçti. Geldiyseniz organizatörden kaydetmesini isteyin.',
  attendance_too_old: 'Bu kayıt 7 günden eski. Organizatörden kaydetmesini isteyin.',
  attendance_in_future: 'O saat henüz gelmedi.',
  attendance_outside_slot:
    'Bu saatler gönüllünün görev saatlerinin çok dışında. Günü ve saatleri kontrol edin.',
  finish_before_start: 'Bitiş saati başlangıçtan önce.',
  pair_incomplete: 'Yalnız gitmeyin. Başlayabilmeniz için ikinci bir gönüllü gerekiyor.',
  pledge_locked: 'Görev başladığı için getireceğiniz şeyler artık değiştirilemez.',
  pledge_exceeds_need: 'Bu, ihtiyaçtan fazla. Yalnızca {{remaining}} tane daha gerekiyor.',
  item_fully_pledged: 'Teşekkürler, bundan artık yeterince var.',
};

export const signupsNotices: Translation<typeof en.signupsNotices, 'tr'> = {
  day_before: {
    title: 'Göreviniz yaklaşıyor',
    body: '{{when}} arasında göreviniz var. Gelemeyecekseniz lütfen iptal edin ki başkası katılabilsin.',
  },
  two_hours: {
    title: 'Görevinize az kaldı',
    body: '{{when}} arasında göreviniz var. Adres için görevi açın.',
  },
  pledge_due: {
    title: 'Getirilecekler',
    body: '{{when}} arasındaki görev için bir şeyler getirmeye söz vermiştiniz. Neyi nereye getireceğinizi görmek için görevi açın.',
  },
  pledge_reduced: {
    title: 'Getirileceklerde yine eksik var',
    body: 'Bir kişi, {{when}} arasındaki görev için söz verdiklerinin tamamını getiremeyecek.',
  },
  signup_requested: {
    title: 'Bir gönüllü yanıtınızı bekliyor',
    body: 'Bir kişi, {{when}} arasındaki göreve başvurdu.',
  },
  signup_approved: {
    title: 'Yeriniz kesinleşti',
    body: '{{when}} arasındaki görevde yeriniz kesinleşti. Teşekkürler.',
  },
  signup_declined: {
    title: 'Bu sefer olmadı',
    body: 'Organizatör, {{when}} arasındaki görevde size yer ayıramadı. Gönüllü olduğunuz için teşekkürler.',
  },
  signup_lapsed: {
    title: 'Başvurunuz zamanında yanıtlanamadı',
    body: '{{when}} arasındaki göreve gelmeniz gerekmiyor. Gönüllü olduğunuz için teşekkürler.',
  },
  signup_removed: {
    title: 'Artık gelmeniz gerekmiyor',
    body: 'Organizatör, {{when}} arasındaki görevde yerinizi iptal etti. Lütfen gitmeyin.',
  },
  signup_ineligible: {
    title: 'Yeriniz iptal edildi',
    body: '{{when}} arasındaki göreve artık katılamıyorsunuz. Lütfen gitmeyin. Nedenini uygulamada görebilirsiniz.',
  },
  signup_rescheduled: {
    title: 'Lütfen saatlerinizi yeniden seçin',
    body: 'Görev değiştiği için seçtiğiniz saatler ({{when}}) artık uymuyor. Yeniden seçmek için görevi açın.',
  },
  vacancy: {
    title: 'Bir yer açıldı',
    body: 'Bir gönüllü, {{when}} arasındaki göreve gelemeyecek.',
  },
  pair_made: {
    title: 'Görev yapılacak',
    body: '{{when}} arasındaki görevde iki gönüllünün de yeri kesinleşti.',
  },
  pair_broken: {
    title: 'Yalnız gitmeyin',
    body: 'Görev arkadaşınız {{when}} arasındaki göreve gelemeyecek. Başka biri katılırsa haber vereceğiz.',
  },
  pair_broken_mid_visit: {
    title: 'Lütfen hemen ayrılın',
    body: '{{when}} arasında artık görev arkadaşınız yok. Vedalaşıp ayrılın ve “Bitirdim” düğmesine dokunun.',
  },
  pair_incomplete: {
    title: 'Hâlâ ikinci gönüllü bekleniyor',
    body: '{{when}} arasındaki görevde henüz size katılan olmadı. Yalnız gitmeyin.',
  },
  pair_needed: {
    title: 'İki kişilik görevde gönüllü eksik',
    body: '{{when}} arasındaki göreviniz iki gönüllü olmadan yapılamaz.',
  },
  task_cancelled: {
    title: 'Görev iptal edildi',
    body: '{{when}} arasındaki görev iptal edildi. Gönüllü olduğunuz için teşekkürler.',
  },
  task_called_off: {
    title: 'Görev yapılmayacak',
    body: '{{when}} arasındaki görevin güvenle yapılması için gereken kişiler bulunamadı. Kimse gitmemeli.',
  },
};
