export const admin = {
  type: 'Tür',
  reasonHint: 'Ana kullanıcıya e-postayla iletilir.',
  queue: {
    eyebrow: 'Üyelik başvuruları',
    title_one: '{{count}} bekleyen',
    title_other: '{{count}} bekleyen',
  },
  members: {
    eyebrow: 'Üye işletmeler',
    title_one: '{{count}} üye',
    title_other: '{{count}} üye',
  },
  list: {
    search: 'Unvan, VKN, iletişim',
    everyType: 'Tüm türler',
    noMatch: {
      title: 'Eşleşen işletme yok',
      message:
        'Unvanın, vergi numarasının, e-postanın ya da telefonun bir kısmını yazmanız yeterli.',
      widen: 'Tüm kayıtlara bak',
    },
  },
  views: {
    pending: {
      label: 'Bekleyen',
      none: 'Bekleyen başvuru yok',
      holds: 'Yeni başvurular kendiliğinden buraya düşer.',
    },
    flagged: {
      label: 'Uyarılı',
      none: 'Uyarılı başvuru yok',
      holds: 'Yakından bakılması gereken başvurular burada görünür.',
    },
    resubmitted: {
      label: 'Yeniden gönderilen',
      none: 'Yeniden gönderilen başvuru yok',
      holds: 'Reddedildikten sonra yeniden gönderilenler burada görünür.',
    },
    rejected: {
      label: 'Reddedilen',
      none: 'Reddedilen başvuru yok',
      holds:
        'Reddedilenler düzeltilene, yeniden açılana ya da kapatılana kadar burada kalır.',
    },
    approved: {
      label: 'Onaylı',
      none: 'Henüz üye yok',
      holds: 'Başvurusunu onayladığınız işletmeler burada görünür.',
    },
    suspended: {
      label: 'Askıda',
      none: 'Askıda üye yok',
      holds: 'Askıya alınan üyeler, siz etkinleştirene kadar burada kalır.',
    },
    all: {
      label: 'Tümü',
      none: 'Henüz işletme yok',
      holds: 'Tüm başvurular ve üyeler burada görünür.',
    },
  },
  review: {
    title: 'İnceleme',
    waiting: 'Bekleme süresi',
    applied: 'Başvuru tarihi',
    noFlags: 'Bu başvuruda uyarı yok',
    closed: 'Bu kayıt kalıcı olarak kapatıldı; vergi numarası serbest.',
    contact: 'İletişim',
    privacyRead: 'Aydınlatma metni okundu',
  },
  flags: {
    check_digit:
      'Vergi numarasının kontrol hanesi tutmuyor; bir rakam yanlış yazılmış olabilir.',
    placeholder_tax_id: 'Numara uydurma görünüyor. Vergi levhasını isteyin.',
    personal_tax_id:
      '11 haneli numara kişiye aittir. Şahıs işletmesi mi, tüketici mi?',
    shared_phone: 'Telefonu başka bir işletmeyle aynı',
    shared_address: 'Adresi başka bir işletmeyle aynı',
    tax_id_seen_before: 'Bu vergi numarası kapatılan bir kayıtta da var',
  },
  changes: {
    sinceRejection: 'Ret sonrası değişenler',
    sinceApplying: 'Başvurudan sonra değişenler',
    none: 'Değişiklik yapılmadan yeniden gönderildi',
    uncorrected: 'Düzeltilmesi istendi ama değişmedi',
  },
  member: {
    users: 'Kullanıcılar',
    deletedUser: 'Silinmiş hesap',
    centres: 'Yetkili servisler',
    noLinks: 'Henüz hiçbir servise başvurmadı.',
    openOrders: 'Açık sipariş',
  },
  history: { title: 'Geçmiş ve notlar' },
  note: {
    add: 'Not ekle',
    title: 'Özel not',
    latest: 'Son özel not',
    hint: 'Yalnızca yöneticiler görür.',
    save: 'Notu kaydet',
    saved: 'Not kaydedildi.',
  },
  tasks: {
    approve: {
      label: 'Onayla',
      title: 'Başvuru onaylansın mı?',
      message: 'İşletme üye olur ve yetkili servislere başvurabilir.',
      done: 'Onaylandı: {{name}}',
    },
    reject: {
      label: 'Reddet',
      title: 'Başvuru reddedilsin mi?',
      message:
        'Başvuru sahibi gerekçenizi görür, düzeltip yeniden gönderebilir.',
      fields: 'Düzeltilecek alanlar',
      done: 'Reddedildi: {{name}}',
    },
    reopen: {
      label: 'Yeniden aç',
      title: 'Başvuru yeniden açılsın mı?',
      message:
        'Başvuru olduğu gibi inceleme sırasına döner, sahibi e-postayla bilgilendirilir.',
      done: 'Yeniden açıldı: {{name}}',
    },
    suspend: {
      label: 'Askıya al',
      title: 'Üyelik askıya alınsın mı?',
      message:
        'Kullanıcıların oturumu hemen kapanır, yeniden giriş yapamazlar. Servisler açık siparişleri tamamlayabilir.',
      users: 'Etkilenen kullanıcı',
      done: 'Askıya alındı: {{name}}',
    },
    reactivate: {
      label: 'Etkinleştir',
      title: 'Üyelik yeniden etkinleştirilsin mi?',
      message:
        'Kullanıcıları yeniden giriş yapıp aynı servislerden sipariş verebilir.',
      done: 'Etkinleştirildi: {{name}}',
    },
    release: {
      label: 'Vergi no’yu serbest bırak',
      title: 'Vergi numarası serbest bırakılsın mı?',
      message:
        'Bu kayıt, kullanıcıları ve servis onaylarıyla birlikte kapanır. Asıl firma sıfırdan başvurabilir; bu kayıttan hiçbir şey devralmaz. Bu işlem geri alınamaz.',
      done: 'Vergi numarası serbest bırakıldı.',
    },
    limit: {
      label: 'Sınırı değiştir',
      title: 'Alt kullanıcı sınırını değiştir',
      message:
        'Sınırı düşürmek kimseyi çıkarmaz, yalnızca yeni davetleri durdurur.',
      hint: 'Ana kullanıcı dışında sipariş verebilecek kişi sayısı.',
      usual: 'Sık kullanılan sınırlar',
      done: 'Alt kullanıcı sınırı kaydedildi.',
    },
    email: {
      label: 'E-postayı değiştir',
      title: 'Ana kullanıcının e-postasını değiştir',
      message:
        'Ana kullanıcının tüm oturumları kapanır, iki adrese de bilgi verilir.',
      current: 'Mevcut e-posta',
      field: 'Yeni e-posta',
      hint: 'Hesap bu adresin sahibine geçer; talebin kimden geldiğinden emin olun.',
      done: 'E-posta değiştirildi.',
    },
  },
  rejections: {
    taxDetails: {
      label: 'Vergi bilgisi uyuşmuyor',
      reason: 'Vergi dairesi ile vergi numarası uyuşmuyor.',
    },
    name: {
      label: 'Unvan farklı',
      reason: 'İşletme unvanını vergi levhanızdaki gibi eksiksiz yazın.',
    },
    unreachable: {
      label: 'Ulaşılamadı',
      reason: 'Bu telefon numarasından size ulaşamadık.',
    },
    address: {
      label: 'Adres eksik',
      reason: 'İşletme adresi eksik ya da doğrulanamadı.',
    },
    notTrade: {
      label: 'Ticari işletme değil',
      reason: 'Üyelik yalnızca ticari işletmelere açıktır.',
    },
  },
  meanwhile: {
    title: 'Siz incelerken bu kayıt değişti',
    message: 'İşleminiz kaydedilmedi. Bu arada şunlar oldu:',
    lookAgain: 'Yeniden incele',
    resume: 'Devam et',
    moveOn: 'Bunu geç',
  },
};
