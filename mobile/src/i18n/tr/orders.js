export const orders = {
  order: 'Sipariş',
  savedAt: 'son güncelleme: {{time}}',
  needsConnection: 'İşlem yapmak için bağlantı gerekir.',
  placedBy: 'Siparişi veren: {{name}}',
  deletedUser: 'silinmiş kullanıcı',
  buyerCollects: 'Müşteri deponuzdan teslim alır.',
  invoiceAddress: 'Fatura adresi',
  note: 'Sipariş notu',
  lines: 'Parçalar',
  onlyInStock: 'Stokta {{stock}} adet var',
  history: 'Durum geçmişi',
  noEvents: {
    business: 'Servisin yanıtı bekleniyor.',
    centre: 'Müşteri yanıtınızı bekliyor.',
  },
  event: { ready: 'Teslime hazır' },
  empty: {
    title: 'Henüz sipariş yok',
    message: 'Servislere gönderdiğiniz siparişleri buradan takip edersiniz.',
    action: 'Parça ara',
  },
  noneInStatus: {
    title: 'Burada sipariş yok',
    message: 'Şu anda bu durumda sipariş bulunmuyor.',
    action: 'Tüm siparişleri göster',
  },
  retryPayment: 'Kartla öde',
  paidDirectly: {
    title: 'Servise ödeme yaptınız mı?',
    message:
      'Bu sipariş ödemesiz gönderildi; nakit veya havaleyle yaptığınız ödeme burada görünmez. Devam ederseniz kartınızdan {{amount}} çekilir.',
    yes: 'Ödedim',
    no: 'Kartla öde',
  },
  notice: {
    refundDue: 'Servis ödemeyi iade edecek',
    suspended: 'İşletmenin üyeliği askıda',
    paymentPending: 'Ödemenin teyidi bekleniyor',
    awaitsPayment: 'Ödenmeden kabul edilemez',
    overStock_one: '{{count}} kalemde stoğunuz yetmiyor',
    overStock_other: '{{count}} kalemde stoğunuz yetmiyor',
  },
  advice: {
    business: {
      refundDue: 'Tutar kartınıza yansımazsa servisi arayın.',
      paymentPending: 'Tekrar ödemeyin. Bu sayfa kendiliğinden güncellenir.',
      awaitsPayment: 'Bu servis yalnızca kartla ödenen siparişleri alıyor.',
      willRefund:
        '{{amount}} ödediniz. Servisin bu tutarı iade etmesi gerekecek.',
    },
    centre: {
      refundDue: 'Henüz yapmadıysanız iadeyi kendi sanal POS’unuzdan yapın.',
      suspended: 'Müşteri giriş yapamıyor, ancak siparişi tamamlayabilirsiniz.',
      paymentPending: 'Sanal POS’unuz sonucu henüz bildirmedi.',
      awaitsPayment: 'Müşteri kartla ödediği anda kabul edebilirsiniz.',
      overStock:
        'Tedarik edebiliyorsanız siparişi yine de kabul edebilirsiniz.',
      willRefund: 'Müşteri {{amount}} ödedi. Bu tutarı iade etmeniz gerekecek.',
    },
  },
  keep: 'Vazgeç',
  notYet: 'Şimdi değil',
  move: {
    accepted: {
      label: 'Kabul et',
      title: 'Sipariş kabul edilsin mi?',
      message:
        'Bu işlem geri alınamaz: kabul edilen sipariş reddedilemez, iptal edilemez.',
      field: 'Müşteriye mesaj (isteğe bağlı)',
      done: '{{number}} kabul edildi.',
    },
    rejected: {
      label: 'Reddet',
      title: 'Sipariş reddedilsin mi?',
      message: 'Gerekçeniz müşteriye iletilir. Bu işlem geri alınamaz.',
      field: 'Gerekçe',
      done: '{{number}} reddedildi.',
    },
    ready: {
      label: 'Teslime hazır',
      title: 'Sipariş teslime hazır mı?',
      message: 'Müşteriye gelip alabileceği bildirilir.',
      field: 'Müşteriye mesaj (isteğe bağlı)',
      done: '{{number}} teslime hazır.',
    },
    shipped: {
      label: 'Kargoya verildi',
      title: 'Sipariş kargoya verildi mi?',
      message: 'Müşteriye siparişin yola çıktığı bildirilir.',
      field: 'Kargo firması ve takip no (isteğe bağlı)',
      done: '{{number}} kargoya verildi.',
    },
    completed: {
      label: 'Tamamla',
      title: 'Sipariş tamamlansın mı?',
      message: 'Parçalar müşteriye ulaştıysa tamamlayın. Sipariş kapanır.',
      field: 'Müşteriye mesaj (isteğe bağlı)',
      done: '{{number}} tamamlandı.',
    },
    cancelled: {
      label: 'Siparişi iptal et',
      title: 'Sipariş iptal edilsin mi?',
      message: 'Karşı tarafa e-postayla bildirilir. Bu işlem geri alınamaz.',
      field: 'Gerekçe (isteğe bağlı)',
      done: '{{number}} iptal edildi.',
    },
  },
  usualRejections: {
    outOfStock: {
      label: 'Stokta yok',
      value: 'İstediğiniz parçalar stoğumuzda yok.',
    },
    discontinued: {
      label: 'Üretimden kalktı',
      value: 'Bu parça üretimden kalktı.',
    },
    superseded: {
      label: 'Parça no değişti',
      value: 'Parçanın numarası değişti. Yeni numara için bizi arayın.',
    },
  },
};
