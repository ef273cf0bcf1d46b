import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { NotificationsScreen } from '../screens/account/notifications/NotificationsScreen';
import { VehicleScreen } from '../screens/account/VehicleScreen';
import { AlertAreaScreen } from '../screens/driver/alertArea/AlertAreaScreen';
import { BankAccountScreen } from '../screens/driver/earnings/BankAccountScreen';
import { FeesScreen } from '../screens/driver/earnings/FeesScreen';
import { FleetMembershipsScreen } from '../screens/driver/fleets/FleetMembershipsScreen';

export const ACCOUNT_SCREENS = {
  Notifications: NotificationsScreen,
  EditProfile: EditProfileScreen,
  Vehicle: VehicleScreen,
  BankAccount: BankAccountScreen,
  Fees: FeesScreen,
  FleetMemberships: FleetMembershipsScreen,
  AlertArea: AlertAreaScreen,
};
