export const checkout = {
  title: 'Sipariş ver',
  pieces_one: '{{count}} adet',
  pieces_other: '{{count}} adet',
  delivery: 'Teslimat',
  shipTo: 'Kargo adresi',
  invoiceTo: 'Faturanın kesileceği adres',
  sameAddress: 'İşletme adresiyle aynı',
  paymentHint: {
    pay_now: 'Servisin kendi sanal POS’undan',
    later: 'Ödemeyi doğrudan servise yaparsınız',
  },
  noteExample: 'Plaka, iş emri no, teslim saati…',
  submit: 'Siparişi gönder',
  sent: '{{number}} servise iletildi.',
  overStock_one: '{{count}} kalemde stok yetmiyor. Kararı servis verir.',
  overStock_other: '{{count}} kalemde stok yetmiyor. Kararı servis verir.',
  unlisted: '{{parts}} artık servisin listesinde yok.',
  removeUnlisted: 'Sepetten çıkar',
  optionWithdrawn: 'Servis bu seçeneği kaldırdı. Yeniden seçin.',
  addressGone: 'Bu adres silinmiş. Başka bir adres seçin.',
  blocked: {
    offline: 'Bağlantı gelince gönderebilirsiniz.',
    link: 'Şu anda bu servise sipariş veremezsiniz.',
    parts: 'Servisin listesinden kalkan parçaları çıkarın.',
    delivery: 'Teslimat şeklini seçin.',
    shippingAddress: 'Kargo adresini seçin.',
    invoiceAddress: 'Fatura adresini seçin.',
    payment: 'Ödeme şeklini seçin.',
    note: 'Sipariş notunu düzeltin.',
  },
  prices: {
    title: 'Fiyatlar değişti',
    message: 'Yeni birim fiyatları onaylamadan sipariş verilmez.',
    confirm: 'Onayla ve gönder',
  },
  unconfirmed: {
    title: 'Siparişiniz teyit edilemedi',
    message:
      '{{centre}} siparişi almış olabilir. Öğrenmek için yeniden gönderin; mükerrer sipariş oluşmaz.',
    action: 'Yeniden gönder',
  },
  earlier: {
    title: 'Önceki siparişiniz servise ulaşmış',
    message:
      'Yeni sipariş verilmedi. O siparişte olmayan parçalar sepetinizde duruyor.',
    action: 'Siparişi gör',
  },
  gone: {
    title: 'Bu parçalar artık sepetinizde değil',
    message: 'Sipariş edilmiş ya da başka bir telefonda sepetten çıkarılmış.',
    action: 'Siparişleri gör',
  },
};
