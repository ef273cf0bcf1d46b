export const calendar = {
  amounts: { card: 'net {{amount}}', cash: '{{amount}} nakit' },
  emptyTitle: 'Bu tarihte iş yok',
  emptyMessage: 'Aldığınız işler burada görünür.',
  findJob: 'İş bul',
};

export const earnings = {
  period: 'Dönem',
  periods: { week: 'Bu hafta', month: 'Bu ay', allTime: 'Tümü' },
  currency: 'Para birimi',
  afterFees: 'Komisyon sonrası',
  beforeFees: '{{fees}} komisyon öncesi',
  chartLabel: 'Kazanç grafiği. {{description}}',
  cardOnly: 'Yalnızca kart kazancı',
  awaitingPayout: 'Bekleyen ödeme {{amount}}',
  paidOut: 'Şimdiye dek {{amount}} ödendi. Kartlı işler, acente ödeyince eksiksiz ödenir.',
  completedJobs: 'Tamamlanan işler',
  feeNotes: { card: '{{fee}} komisyon sonrası', cash: '{{fee}} komisyon öncesi' },
  emptyTitle: 'Henüz tamamlanan iş yok',
  emptyMessage: 'Bir işi bitirdiğinizde kazancı burada görünür.',
};

export const fees = {
  title: 'Kartınızdaki komisyonlar',
  summary: '{{forfeited}} yandı · {{refunded}} iade edildi',
  byPickupDate: 'Alış tarihine göre',
  charged: 'Kartınızdan çekilen',
  refunded: 'Kartınıza iade edilen',
  paid: 'Ödediğiniz',
  completed: 'Tamamlanan işler için',
  pending: 'Yaklaşan işler için',
  forfeited: 'Yanan komisyonlar',
  adjustments: 'Yanan ve iade edilen',
  outcomes: { forfeited: 'Yandı', refunded: 'İade edildi', refund_pending: 'İade yolda' },
  emptyTitle: 'Yanan veya iade edilen komisyon yok',
  emptyMessage: 'Ödediğiniz her komisyon işlerinizden birine ait.',
};

export const bank = {
  title: 'Banka hesabı',
  add: 'Banka hesabınızı ekleyin',
  current: 'Mevcut hesap',
  new: 'Yeni hesap',
  loadFailed: 'Mevcut hesabınız yüklenemedi',
  holder: 'Hesap sahibi',
  verified: 'Doğrulandı',
  unverified: 'Doğrulanmadı',
  save: 'Banka hesabını kaydet',
  saved: 'Banka hesabı kaydedildi',
  notes: {
    card: 'Kart kazançları bu hesaba ödenir. İlk ödeme hesabı doğrular.',
    cash: 'Nakit sizde kalır, IBAN’ınıza ödenmez.',
    privacy: 'Kaydettikten sonra yalnızca son 4 karakter gösterilir.',
  },
};
