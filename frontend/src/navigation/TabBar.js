import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CountBadge, Icon, Touchable, Typography, useScreenInsets } from '../components/ui';
import { useUnreadCount } from '../hooks/useNotifications';
import { joinDetails } from '../i18n/format';
import { createThemedStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING, TAB_BAR_HEIGHT } from '../theme';

const NARROW_WINDOW_WIDTH = 360;

const ICONS_BY_TAB = {
  Pool: 'layers',
  Calendar: 'calendar-clear',
  Earnings: 'wallet',
  Posted: 'paper-plane',
  NewJob: 'add-circle',
  Inbox: 'notifications',
  Profile: 'person',
};

function TabButton({ name, isSelected, count, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={joinDetails(t(`tabs.${name}`), count > 0 && t('inbox.unreadCount', { count }))}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon name={isSelected ? ICONS_BY_TAB[name] : `${ICONS_BY_TAB[name]}-outline`} size={22} color={color} />
      </View>
      {/* Like the platforms' own tab bars, the labels keep their size: five must fit in 320 dp. */}
      <Typography variant={isSelected ? 'captionSemibold' : 'caption'} color={color} allowFontScaling={false}>
        {t(`tabs.${name}`)}
      </Typography>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { bottom } = useScreenInsets();
  const { width } = useWindowDimensions();
  const unreadCount = useUnreadCount();
  const margin = width < NARROW_WINDOW_WIDTH ? SPACING.sm : SPACING.lg;

  function selectTab(key, name) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom, left: margin, right: margin }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
          isSelected={index === state.index}
          count={name === 'Inbox' ? unreadCount : 0}
          onPress={() => selectTab(key, name)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  },
  tab: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', gap: 2 },
  // Android drops the radius of a view that gains its first background colour later, so the pill always has one.
  iconPill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  selectedIconPill: { backgroundColor: colors.primaryFill },
  count: { top: SPACING.xs, left: '50%', marginLeft: 2 },
}));
