import { ActivityIndicator } from 'react-native';
import { IconTile, ListCard, ListItem } from '../../../components/ui';
import { useTheme } from '../../../theme';

export function TransferActionList({ actions }) {
  const { colors } = useTheme();
  return (
    <ListCard>
      {actions.map(({ name, label, icon, isDestructive, isBusy, onPress }) => (
        <ListItem
          key={name}
          leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
          title={label}
          trailing={isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
          onPress={onPress}
        />
      ))}
    </ListCard>
  );
}
