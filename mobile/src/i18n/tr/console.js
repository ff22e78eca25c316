export const centreConsole = {
  orders: {
    search: 'Sipariş no, müşteri',
    noneYet: 'Onayladığınız müşterilerin siparişleri buraya düşer.',
    noMatch: {
      title: 'Sipariş bulunamadı',
      message: 'Numaranın son hanelerini veya unvanın bir kısmını deneyin.',
    },
  },
  links: {
    approve: {
      label: 'Onayla',
      title: 'Başvuru onaylansın mı?',
      message: 'İşletme fiyat ve stoklarınızı görür, sipariş verebilir.',
      done: 'Başvuru onaylandı.',
    },
    reject: {
      label: 'Reddet',
      title: 'Başvuru reddedilsin mi?',
      message: 'Gerekçeniz işletmeye iletilir. İşletme yeniden başvurabilir.',
      done: 'Başvuru reddedildi.',
    },
    revoke: {
      label: 'Onayı kaldır',
      title: 'Onay kaldırılsın mı?',
      message:
        'İşletme artık servisinizde parça arayamaz, sipariş veremez. Gerekçeniz kendisine iletilir; açık siparişleri etkilenmez.',
      done: 'Onay kaldırıldı.',
    },
    empty: {
      pending: 'Bekleyen başvuru yok',
      approved: 'Henüz onaylı müşteri yok',
      rejected: 'Reddedilen başvuru yok',
      revoked: 'Onayı kaldırılan müşteri yok',
      message:
        'Size başvuran işletmeler, onayınızdan sonra parça arayıp sipariş verebilir.',
      action: 'Onaylı müşterileri göster',
    },
  },
  settings: {
    saved: 'Ayar kaydedildi.',
    shipping: {
      title: 'Kargoyla gönderim',
      subtitle: 'Depodan teslim her zaman açıktır.',
    },
    payment: {
      title: 'Ödeme şekli',
      none: 'Müşteri ödemeyi doğrudan size yapar.',
      optional: 'Müşteri dilerse kartla hemen öder.',
      required: 'Siparişi ödendikten sonra kabul edersiniz.',
      noPage:
        'Kartla ödeme almak için distribütörden sanal POS sayfanızı tanımlamasını isteyin.',
    },
    stock: {
      updated: 'Stok {{ago}} güncellendi',
      never: 'Henüz stok yüklenmedi',
      how: 'Sisteminiz stok dosyasını gönderene kadar müşteriler parça bulamaz.',
    },
  },
};
