export const inbox = {
  unreadCount_one: '{{count}} okunmamış',
  unreadCount_other: '{{count}} okunmamış',
  markAllRead: 'Tümü okundu',
  new: 'Yeni',
  earlierToday: 'Bugün',
  emptyTitle: 'Henüz bildirim yok',
  emptyMessage: 'İşlerinizle ilgili gelişmeler anında burada görünür.',
};

export const notification = {
  newJob: {
    posted: 'Bölgenizde yeni iş',
    released: 'Bölgenizde bir iş yeniden açıldı',
    urgent: 'Havuzda acil iş',
    offered: 'Size bir iş teklif edildi',
  },
  assigned: { driver: 'İş sizin', poster: 'İşinizi bir sürücü aldı' },
  changed: { edited: 'İş bilgileri değişti', delayed: 'Alış ertelendi' },
  released: {
    driver: {
      monitor: 'Onaylanmadığı için havuza döndü',
      driver: 'İşi bıraktınız. İş havuza döndü',
      poster: 'Bu işte yerinize başka sürücü aranıyor',
    },
    poster: {
      monitor: 'Sürücü onaylamadı. İş havuza döndü',
      driver: 'Sürücü işi bıraktı. İş havuza döndü',
      poster: 'Sürücü değiştiriliyor. İş havuza döndü',
    },
  },
  atRisk: {
    driver: { not_departed: 'Yola çıkma zamanı' },
    poster: { not_departed: 'Sürücünüz henüz yola çıkmadı', still_open: 'Henüz sürücü yok' },
  },
  cancelled: 'İş iptal edildi',
  problem: 'Sürücü bir sorun bildirdi',
  reminder: 'Onaylamazsanız iş havuza döner.',
  overlap: 'Artık başka bir işinizle çakışıyor.',
  fee: {
    paid: '{{fee}} komisyon ödendi.',
    refunded: '{{fee}} komisyonunuz iade edilir.',
    forfeited: '{{fee}} komisyonunuz iade edilmez.',
  },
  changedFields: 'Değişenler: {{fields}}.',
  fields: {
    pickupAt: 'alış saati',
    pickup: 'alış adresi',
    dropoff: 'varış adresi',
    passengers: 'yolcu sayısı',
    luggage: 'bagaj',
    earnings: 'kazanç',
    passengerName: 'yolcu adı',
    passengerPhone: 'yolcu telefonu',
    flightNumber: 'uçuş',
    notes: 'notlar',
  },
};
