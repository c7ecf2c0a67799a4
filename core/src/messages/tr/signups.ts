import type * as en from '../en/signups';
import type { Translation } from '../translation';

export const signups: Translation<typeof en.signups, 'tr'> = {
  phoneRecipient: 'Komşuyu aramayı unutmayın.',
};

export const signupsErrors: Translation<typeof en.signupsErrors, 'tr'> = {
  already_joined: 'Bu göreve zaten kaydoldunuz.',
  task_cancelled: 'Bu görev iptal edildi.',
  task_closed: 'Bu göreve katılmak için artık geç. Lütfen başka bir görev seçin.',
  task_full: 'Bütün yerler doldu.',
  items_only: 'Bu ilan için gönüllü değil, yalnızca malzeme gerekiyor.',
  rejoin_not_allowed: 'Organizatör bu görevde size yer veremedi. Lütfen başka bir görev seçin.',
  lead_missing: 'Bu çocuk etkinliği, onu yönetecek bir organizatör bekliyor.',
  slot_required: 'Önce saatlerinizi seçin.',
  slot_reversed: 'Başlangıçtan sonraki bir bitiş saati seçin.',
  slot_outside_window: 'Etkinliğin saatleri içinde bir aralık seçin.',
  slot_too_short: 'Bu süre çok kısa. En az {{minimum}} dakika seçin.',
  slot_in_past: 'Bu başlangıç saati geçti. Daha geç bir saat seçin.',
  slot_overlaps: 'Bu saatte zaten “{{title}}” görevine kayıtlısınız.',
  dbs_required:
    'Bu görev için kapsamlı DBS kontrolü gerekiyor ve sizin için bir kaydımız yok. Bir koordinatör başvurunuzda yardımcı olabilir.',
  dbs_expired:
    'DBS kontrolünüzün süresi bu görevden önce doluyor. Bir koordinatör yenilemenize yardımcı olabilir.',
  dbs_adults_required:
    'Bu görev için yetişkinleri kapsayan bir DBS kontrolü gerekiyor. Bir koordinatör yardımcı olabilir.',
  dbs_children_required:
    'Bu görev için çocukları kapsayan bir DBS kontrolü gerekiyor. Bir koordinatör yardımcı olabilir.',
  dbs_required_overnight:
    '02:00 ile 06:00 arasında çocuklarla çalışmak için çocukları kapsayan bir DBS kontrolü gerekir. Bir koordinatör yardımcı olabilir.',
  dbs_required_regular:
    '30 gün içinde 3 günden fazla çocuklarla çalışmak için çocukları kapsayan bir DBS kontrolü gerekir. Bir koordinatör yardımcı olabilir.',
  not_eligible: 'Bu gönüllü bu görev için uygun değil. Ne yapılacağını bir koordinatöre sorabilirsiniz.',
  volunteer_double_booked:
    'Bu gönüllü sonradan aynı saatte başka bir göreve kaydoldu. Katılımını, buradaki saatleri bittikten sonra kaydedebilirsiniz.',
  self_approval: 'Kendi isteğinizi onaylayamazsınız. Bir koordinatöre başvurun.',
  signup_not_pending: 'Bu istek artık yanıt beklemiyor.',
  signup_not_confirmed: 'Bu kayıt onaylı değil ya da iptal edilmiş.',
  signup_not_started: 'Bu görev için başlangıç kaydı yok.',
  signup_not_finished: 'Nasıl geçtiğini görevi bitirdikten sonra anlatabilirsiniz.',
  signup_not_cancellable: 'Bu artık iptal edilemez.',
  check_in_too_early: 'Görev günü saat {{time}} itibarıyla başlayabilirsiniz.',
  check_in_too_late: 'Başlama bildirimi için süre geçti. Geldiyseniz organizatörden kaydetmesini isteyin.',
  attendance_too_old: 'Bu kayıt 7 günden eski. Organizatörden kaydetmesini isteyin.',
  attendance_in_future: 'O saat henüz gelmedi.',
  attendance_outside_slot: 'Bu saatler gönüllünün saatlerinden çok uzak. Günü ve saatleri kontrol edin.',
  finish_before_start: 'Bitiş saati başlangıçtan önce.',
  pair_incomplete: 'Yalnız gitmeyin. Başlayabilmeniz için ikinci bir gönüllü gerekiyor.',
  pledge_locked: 'Görev başladığı için getireceğiniz şeyler artık değiştirilemez.',
  pledge_exceeds_need: 'Bu, ihtiyaçtan fazla. Yalnızca {{remaining}} tane daha gerekiyor.',
  item_fully_pledged: 'Teşekkürler, bundan artık yeterince var.',
};

export const signupsNotices: Translation<typeof en.signupsNotices, 'tr'> = {
  day_before: {
    title: 'Göreviniz yaklaşıyor',
    body: 'Görev zamanınız: {{when}}. Gelemeyecekseniz başkası katılabilsin diye lütfen iptal edin.',
  },
  two_hours: {
    title: 'Göreviniz birazdan başlıyor',
    body: 'Görev zamanınız: {{when}}. Adres için görevi açın.',
  },
  pledge_due: {
    title: 'Getirilecekler',
    body: 'Bir şeyler getirmeye söz vermiştiniz: {{when}}. Neyi nereye getireceğinizi görmek için görevi açın.',
  },
  pledge_reduced: {
    title: 'Bir malzeme yeniden gerekiyor',
    body: 'Bir kişi söz verdiklerinin tamamını getiremeyecek: {{when}}.',
  },
  signup_requested: {
    title: 'Bir gönüllü yanıtınızı bekliyor',
    body: 'Bir kişi yardım etmek istiyor: {{when}}.',
  },
  signup_approved: {
    title: 'Kaydınız onaylandı',
    body: 'Yeriniz onaylandı: {{when}}. Teşekkürler.',
  },
  signup_declined: {
    title: 'Bu sefer olmadı',
    body: 'Organizatör size yer veremedi: {{when}}. İlginiz için teşekkürler.',
  },
  signup_lapsed: {
    title: 'İsteğiniz zamanında yanıtlanamadı',
    body: 'Gelmeniz beklenmiyor: {{when}}. İlginiz için teşekkürler.',
  },
  signup_removed: {
    title: 'Artık gelmeniz gerekmiyor',
    body: 'Organizatör kaydınızı iptal etti: {{when}}. Lütfen gitmeyin.',
  },
  signup_ineligible: {
    title: 'Kaydınız iptal edildi',
    body: 'Bu görevde artık yer alamıyorsunuz: {{when}}. Lütfen gitmeyin. Nedenini uygulamada görebilirsiniz.',
  },
  signup_rescheduled: {
    title: 'Lütfen saatlerinizi yeniden seçin',
    body: 'Görev değiştiği için saatleriniz artık uymuyor: {{when}}. Yeniden seçmek için görevi açın.',
  },
  vacancy: {
    title: 'Bir yer boşaldı',
    body: 'Bir gönüllü gelemeyecek: {{when}}.',
  },
  pair_made: {
    title: 'Görev kesinleşti',
    body: 'İki gönüllü onaylandı: {{when}}.',
  },
  pair_broken: {
    title: 'Yalnız gitmeyin',
    body: 'Görev arkadaşınız gelemeyecek: {{when}}. Başka biri katılırsa haber vereceğiz.',
  },
  pair_broken_mid_visit: {
    title: 'Lütfen şimdi ayrılın',
    body: 'Artık bir görev arkadaşınız yok: {{when}}. Vedalaşıp ayrılın ve “Bitirdim”e dokunun.',
  },
  pair_incomplete: {
    title: 'Hâlâ ikinci gönüllü bekleniyor',
    body: 'Henüz size katılan olmadı: {{when}}. Yalnız gitmeyin.',
  },
  pair_needed: {
    title: 'İkili tamamlanmadı',
    body: 'Göreviniz iki gönüllü olmadan yapılamaz: {{when}}.',
  },
  task_cancelled: {
    title: 'Görev iptal edildi',
    body: 'Şu görev iptal edildi: {{when}}. İlginiz için teşekkürler.',
  },
  task_called_off: {
    title: 'Görev yapılmayacak',
    body: 'Görevin güvenle yapılması için gereken kişiler bulunamadı: {{when}}. Kimse gitmemeli.',
  },
};
