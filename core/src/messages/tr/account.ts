import type * as en from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof en.account, 'tr'> = {};

export const accountErrors: Translation<typeof en.accountErrors, 'tr'> = {
  invalid_contact_email: 'E-posta adresinizi eksiksiz yazın, örneğin ad@example.org.',
  invalid_contact_phone: 'Cep telefonu numaranızı eksiksiz yazın, örneğin 07700 900123.',
  mobile_number_required:
    'Bu numaraya mesaj gönderemiyoruz. Birleşik Krallık cep numarası ya da e-posta adresi kullanın.',
  sms_codes_unavailable: 'Şu anda kısa mesaj gönderemiyoruz. Lütfen e-posta adresi kullanın.',
  email_codes_unavailable: 'Şu anda e-posta gönderemiyoruz. Lütfen cep telefonu numarası kullanın.',
  code_send_failed: 'Kod gönderilemiyor, tekrar deneyin',
  resend_too_soon: 'Az önce bir kod gönderdik. {{seconds}} saniye sonra yenisini isteyebilirsiniz.',
  code_malformed: 'Kodun 6 rakamını da yazın.',
  code_incorrect: 'Bu kod doğru değil. Kalan deneme: {{attemptsLeft}}.',
  code_expired: 'Bu kodun süresi doldu. Lütfen yeni bir kod isteyin.',
  code_attempts_exhausted: 'Bu kod için çok fazla yanlış deneme yapıldı. Lütfen yeni bir kod isteyin.',
  code_daily_limit:
    'Bugün çok fazla deneme yapıldı. Yarın tekrar deneyin ya da bir koordinatörden girişinizi açmasını isteyin.',
  contact_in_use:
    'Bunu başka bir hesap kullanıyor. Önce o hesaba girip hesabı silin ya da başka bir bilgi kullanın.',
  last_contact: 'Giriş yapabilmeniz için en az bir iletişim bilgisi gerekir.',
  agreement_required: 'Kabul etmek için lütfen kutuyu işaretleyin.',
  interest_needs_agreement: 'Bu ilgi alanı dininizi belli edebilir; kaydetmek için onayınız gerekiyor.',
  successor_required: 'Tek koordinatör sizsiniz. Hesabınızı silmeden önce yerinize geçecek kişiyi seçin.',
  successor_unavailable: 'Bu kişi yerinize geçemez. Lütfen başka birini seçin.',
};

export const accountNotices: Translation<typeof en.accountNotices, 'tr'> = {
  suspended_contact_returned: {
    title: 'Askıya alınan biri geri döndü',
    body: 'Askıdayken silinen bir hesabın iletişim bilgileri yeniden kullanılıyor. Kim olduğunu denetim kaydında görebilirsiniz.',
  },
};
