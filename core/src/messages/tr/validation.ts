import type * as en from '../en/validation';
import type { Translation } from '../translation';

export const validationErrors: Translation<typeof en.validationErrors, 'tr'> = {
  invalid_request: 'Gönderdiğiniz bilgilerde bir hata var. Kontrol edip tekrar deneyin.',
  required: 'Lütfen bu alanı doldurun.',
  invalid_value: 'Bu doğru görünmüyor. Lütfen kontrol edin.',
  invalid_characters: 'Burada kaydedemediğimiz bir karakter var. Lütfen yeniden yazın.',
  invalid_number: 'Bir tam sayı yazın.',
  invalid_time: 'Geçerli bir gün ve saat yazın.',
  time_unreadable: 'Saati 09:30 ya da 17:00 gibi yazın.',
  invalid_cursor: 'Bu liste değişti. Lütfen yeniden açın.',
  invalid_postcode: 'Birleşik Krallık posta kodunu eksiksiz yazın, örneğin LS6 1JD.',
  postcode_not_found: 'Posta kodu bulunamadı',
  text_too_long: 'Bu çok uzun. En fazla {{maximum}} karakter yazabilirsiniz.',
  number_too_small: 'En az {{minimum}} yazın.',
  number_too_large: 'En fazla {{maximum}} yazın.',
  too_many_entries: 'Bu çok fazla. En fazla {{maximum}} tane olabilir.',
  request_too_large: 'Bu, tek seferde göndermek için çok büyük.',
  rate_limited: 'Çok fazla deneme yapıldı. Lütfen biraz bekleyip tekrar deneyin.',
  unauthenticated: 'Lütfen yeniden giriş yapın.',
  forbidden: 'Bunu yapma yetkiniz yok.',
  account_suspended: 'Hesabınız askıya alındı. Lütfen bir koordinatörle görüşün.',
  profile_incomplete: 'Lütfen önce profilinizi tamamlayın.',
  not_found: 'Bunu bulamadık. Kaldırılmış olabilir.',
  conflict: 'Aynı anda başka biri de değişiklik yaptı. Lütfen tekrar deneyin.',
  service_unavailable: 'Hizmet şu an yoğun ya da bakımda. Lütfen birazdan tekrar deneyin.',
  internal_error: 'Bizden kaynaklanan bir sorun oluştu. Lütfen tekrar deneyin.',
};
