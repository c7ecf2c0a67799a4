import type * as en from '../en/offline';
import type { Translation } from '../translation';

export const offline: Translation<typeof en.offline, 'tr'> = {
  banner: 'Bağlantı yok. En son kaydedilen bilgileri görüyorsunuz.',
  signedOutBanner: 'Bağlantı yok. Giriş yapmak için bağlantı gerekiyor.',
  savedOnPhone: 'Bu telefona kaydedildi',
  savedOnPhoneHint: 'Bağlantınız geri geldiğinde göndereceğiz.',
  startRejected: 'Başlangıcınız ({{time}}) kaydedilemedi',
  finishRejected: 'Bitişiniz ({{time}}) kaydedilemedi',
  rejectedHint: 'Göreve katıldıysanız organizatör sizin için kaydedebilir.',
  openTask: 'Görevi aç',
  dismiss: 'Tamam',
};

export const offlineErrors: Translation<typeof en.offlineErrors, 'tr'> = {
  connection_required: 'Bunun için bağlantı gerekiyor. Şebekenizi veya Wi-Fi’ı kontrol edip tekrar deneyin.',
  connection_timeout: 'Bu işlem çok uzun sürdü. Şebekenizi veya Wi-Fi’ı kontrol edip tekrar deneyin.',
  session_changed: 'Oturumunuz kapatıldı. Lütfen yeniden giriş yapın.',
  device_error: 'İşlem bu cihazda yapılamadı. Lütfen tekrar deneyin.',
};
