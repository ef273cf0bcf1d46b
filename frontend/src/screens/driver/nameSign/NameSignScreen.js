import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, LightStatusBar, NavigationHeader, Screen, Typography } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { joinDetails } from '../../../i18n/format';
import { formatPosterName } from '../../../i18n/formatJob';
import { createThemedStyles, RADIUS, SPACING, ThemeOverride } from '../../../theme';
import { getSignFontSize, SIGN_LINE_HEIGHT_RATIO } from './signFontSize';

const CAPTION_HEIGHT = 96;

function NameSign({ job, isRotated }) {
  const styles = useStyles();
  const [area, setArea] = useState(useWindowDimensions());
  const [width, height] = isRotated ? [area.height, area.width] : [area.width, area.height];
  const fontSize = getSignFontSize(job.passengerName, {
    width: width - 2 * SPACING.lg,
    height: height - CAPTION_HEIGHT,
  });
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View style={[styles.sign, { width, height }, isRotated && styles.rotated]}>
        <Typography
          role="heading"
          variant="display"
          align="center"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * SIGN_LINE_HEIGHT_RATIO }}
        >
          {job.passengerName}
        </Typography>
        <View style={styles.rule} />
        <Typography variant="heading3" color="textSecondary" align="center" allowFontScaling={false} numberOfLines={2}>
          {joinDetails(formatPosterName(job), job.flightNumber)}
        </Typography>
      </View>
    </View>
  );
}

/** The passenger's name, as large as it fits. The app is locked to portrait, so a button turns the sign. */
export function NameSignScreen({ job }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const [isRotated, setIsRotated] = useState(false);

  useEffect(() => system.keepScreenAwake(), [system]);

  const header = (
    <NavigationHeader variant="close">
      <IconButton
        icon={isRotated ? 'phone-portrait-outline' : 'phone-landscape-outline'}
        label={t('activeJob.rotateSign')}
        onPress={() => setIsRotated(!isRotated)}
      />
    </NavigationHeader>
  );
  return (
    <ThemeOverride value="dark">
      <Screen header={header}>
        <LightStatusBar />
        <NameSign job={job} isRotated={isRotated} />
      </Screen>
    </ThemeOverride>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.xxl, overflow: 'hidden' },
  sign: { position: 'absolute', justifyContent: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  rotated: { transform: [{ rotate: '90deg' }] },
  rule: { alignSelf: 'center', width: 56, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
