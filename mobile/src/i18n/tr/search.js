export const search = {
  title: 'Parça ara',
  offline: 'arama için bağlantı gerekir',
  centre: 'Servis',
  brand: 'Marka',
  allBrands: 'Tüm markalar',
  partNumber: 'Parça numarası',
  submit: 'Ara',
  recent: 'Son aramalar',
  unitPrice: 'Birim fiyat ({{currency}})',
  stock: 'Stok',
  updated: '{{ago}} güncellendi',
  add: 'Sepete ekle',
  added: 'Sepette {{total}} adet {{partNumber}}',
  viewCart: 'Sepete git',
  start: {
    title: 'Parça numarasını girin',
    message:
      'Numaranın tamamını yazın ya da yapıştırın; boşluk, nokta ve tire fark etmez.',
  },
  none: {
    title: 'Bu serviste sonuç yok.',
    message:
      'Servisin {{brands}} parçaları arasında {{part}} yok. Numarayı kontrol edin ya da başka bir serviste arayın.',
    action: 'Tüm markalarda ara',
  },
  noCentre: {
    title: 'Henüz onaylı servisiniz yok',
    apply:
      'Bir yetkili servis işletmenizi onayladığında parça arayıp sipariş verebilirsiniz.',
    askMainUser:
      'Ana kullanıcınızdan bir yetkili servise başvurmasını isteyin.',
    action: 'Servisleri gör',
  },
};
