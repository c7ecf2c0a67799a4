import type * as en from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof en.notifications, 'tr'> = {
  title: 'Bildirimler',
  turnOn: 'Bildirimleri aç',
  openSettings: 'Telefon ayarlarını aç',
  notNow: 'Şimdi değil',
  bannerMessage: 'Her görevden önce hatırlatma almak ve değişikliklerden haberdar olmak için açın.',
  statuses: {
    granted: 'Bildirimler açık',
    undetermined: 'Bildirimler kapalı',
    denied: 'Bildirimler kapalı',
    unsupported: 'Bildirimler burada kullanılamıyor',
    unconfigured: 'Size nasıl haber veriyoruz',
  },
  hints: {
    granted:
      'Görevden bir gün önce ve iki saat önce hatırlatırız. Acil olmayan bildirimler 22:00 ile 07:00 arasında sessiz gelir.',
    browserSettings: 'İzin vermek için tarayıcınızda bu sitenin adresinin yanındaki simgeye dokunun.',
    homeScreen:
      'iPhone veya iPad’de önce “Paylaş”, sonra “Ana Ekrana Ekle” seçeneğine dokunun ve uygulamayı oradan açın.',
    emailFallback:
      'Hatırlatmalarınız ve mesajlarınız e-postayla gelir; buradaki “Mesajlar” bölümünde de bulunur.',
    inboxFallback: 'Hatırlatmalar ve değişiklikler için buradaki “Mesajlar” bölümüne bakın.',
  },
  androidChannels: { audible: 'Hatırlatmalar ve değişiklikler', silent: 'Gece gelen mesajlar' },
  inbox: {
    unread: 'Yeni',
    emptyTitle: 'Henüz mesaj yok',
    emptyMessage: 'Görevlerinizle ilgili hatırlatmalar ve haberler burada görünecek.',
  },
  code: {
    subject: 'Giriş kodunuz',
    instruction: 'Bu kodu uygulamaya yazın. Tek kullanımlıktır ve {{minutes}} dakika geçerlidir.',
    warning: 'Bu kodu asla kimseye vermeyin. Kodu siz istemediyseniz bu e-postayı dikkate almayın.',
    sms: 'Giriş kodunuz: {{code}}',
  },
  email: { open: 'Uygulamada aç', unsubscribe: 'Bu e-postaları durdur' },
  testMessage: { title: 'Deneme mesajı', body: 'Bunu okuyabiliyorsanız mesajlar ulaşıyor demektir.' },
};

export const notificationsErrors: Translation<typeof en.notificationsErrors, 'tr'> = {
  push_service_unknown:
    'Bu tarayıcıya bildirim gönderemiyoruz. Hepsini yine “Mesajlar” bölümünde bulabilirsiniz.',
};
