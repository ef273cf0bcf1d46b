export const DEMO_PASSWORD = 'kerbline-demo';

export const DEMO_ACCOUNTS = [
  {
    role: 'driver',
    email: 'luke.borg@example.com',
    displayName: 'Luke Borg',
    phone: '+35679000142',
    vehicle: { plate: 'KLY 482', model: 'Mercedes V-Class', vehicleClass: 'van', seats: 7 },
  },
  {
    role: 'driver',
    email: 'nadia.grech@example.com',
    displayName: 'Nadia Grech',
    phone: '+35679000207',
    vehicle: { plate: 'GLY 207', model: 'Škoda Superb', vehicleClass: 'sedan', seats: 4 },
  },
  {
    role: 'driver',
    email: 'owen.zammit@example.com',
    displayName: 'Owen Zammit',
    phone: '+35679000915',
    vehicle: { plate: 'BLY 915', model: 'Ford Tourneo', vehicleClass: 'van', seats: 8 },
  },
  {
    role: 'agency',
    email: 'lantern.bay@example.com',
    displayName: 'Maria Camilleri',
    companyName: 'Lantern Bay Transfers',
    phone: '+35621000100',
  },
  {
    role: 'agency',
    email: 'bastion.vip@example.com',
    displayName: 'Daniel Vella',
    companyName: 'Bastion VIP Travel',
    phone: '+35621000200',
  },
];
