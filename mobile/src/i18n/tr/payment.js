export const payment = {
  title: 'Ödeme',
  unknown: {
    title: 'Sonuç henüz teyit edilemedi',
    message: 'Tekrar ödemeyin; servis ödemenizi bize kendiliğinden bildirir.',
    action: 'Yeniden kontrol et',
  },
  pageFailed: {
    title: 'Ödeme sayfası açılamadı',
    message:
      'Siparişiniz duruyor; ödemenin ulaşıp ulaşmadığını siparişte görebilirsiniz.',
    action: 'Siparişe dön',
  },
};
