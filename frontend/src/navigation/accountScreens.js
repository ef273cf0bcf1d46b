import { VehicleScreen } from '../screens/account/VehicleScreen';

export const ACCOUNT_SCREENS = { Vehicle: VehicleScreen };
