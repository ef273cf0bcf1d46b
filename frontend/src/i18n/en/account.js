export const profile = { signOut: 'Sign out' };

export const vehicle = {
  title: 'Vehicle',
  model: 'Make and model',
  plate: 'Number plate',
  seats: 'Passenger seats',
  classHint: 'You can take jobs for this class that fit your seats.',
  save: 'Save vehicle',
};
