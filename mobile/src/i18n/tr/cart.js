export const cart = {
  centres_one: '{{count}} servis',
  centres_other: '{{count}} servis',
  offline: 'sepet değiştirilemez',
  checkout: 'Sipariş ver',
  each: '{{price}} / adet',
  quantity: 'Adet',
  more: 'Bir artır',
  fewer: 'Bir azalt',
  remove: 'Sepetten çıkar: {{partNumber}}',
  removed: '{{partNumber}} sepetten çıkarıldı.',
  refused: 'Sepetteki değişiklik kaydedilmedi. {{reason}}',
  unsaved:
    'Bizden kaynaklanan bir sorun oluştu. Değişikliğiniz bu telefonda kayıtlı.',
  undo: 'Geri al',
  overStock: 'Stokta {{stock}} adet var. Kararı servis verir.',
  noStock: 'Stokta yok. Yine de sipariş verebilirsiniz; kararı servis verir.',
  unlisted: 'Bu parça artık servisin listesinde yok.',
  notOrderable:
    'Şu anda bu servise sipariş veremezsiniz. Parçalar siz çıkarana kadar sepette kalır.',
  empty: {
    title: 'Sepetiniz boş',
    message: 'Eklediğiniz parçalar burada, servislere göre listelenir.',
  },
};
