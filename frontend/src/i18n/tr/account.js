export const profile = { signOut: 'Çıkış yap' };

export const vehicle = {
  title: 'Araç',
  model: 'Marka ve model',
  plate: 'Plaka',
  seats: 'Yolcu koltuğu',
  classHint: 'Bu sınıftaki ve koltuk sayınıza uyan işleri alabilirsiniz.',
  save: 'Aracı kaydet',
};
