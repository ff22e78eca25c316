export const payment = {
  title: 'Ödeme',
  unknown: {
    title: 'Sonuç henüz teyit edilemedi',
    message:
      'Şimdilik tekrar ödemeyin. Bağlantı gelince sonucu siparişinizde göreceksiniz.',
  },
  pageFailed: {
    title: 'Ödeme sayfası açılamadı',
    message:
      'Siparişiniz duruyor; ödemenin ulaşıp ulaşmadığını siparişte görebilirsiniz.',
    action: 'Siparişe dön',
  },
};
