import type * as en from '../en/offline';
import type { Translation } from '../translation';

export const offline: Translation<typeof en.offline, 'tr'> = {
  banner: 'İnternet yok. Yalnızca en son kaydedilen bilgileri görebilirsiniz.',
  signedOutBanner: 'İnternet yok. Giriş yapmak için internet gerekiyor.',
  savedOnPhone: 'Bu telefona kaydedildi',
  savedOnPhoneHint: 'İnternete bağlandığınızda göndereceğiz.',
  startRejected: 'Başlama saatiniz ({{time}}) kaydedilemedi',
  finishRejected: 'Bitirme saatiniz ({{time}}) kaydedilemedi',
  rejectedHint: 'Geldiyseniz organizatör bunu sizin yerinize kaydedebilir.',
  dismiss: 'Tamam',
};

export const offlineErrors: Translation<typeof en.offlineErrors, 'tr'> = {
  connection_required:
    'Bunun için internet gerekiyor. Mobil veri veya Wi-Fi bağlantınızı kontrol edip tekrar deneyin.',
  connection_timeout:
    'Bu işlem çok uzun sürdü. Mobil veri veya Wi-Fi bağlantınızı kontrol edip tekrar deneyin.',
  session_changed: 'Oturumunuz kapatıldı. Lütfen yeniden giriş yapın.',
  device_error: 'İşlem bu cihazda yapılamadı. Lütfen tekrar deneyin.',
};
