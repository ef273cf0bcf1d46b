import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column, Gradient, Logo, Row, Typography } from '../../components/ui';
import { RADIUS, SPACING, useTheme } from '../../theme';

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 760;

function RouteIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width="100%" height="100%" viewBox="0 0 342 162">
        <Path
          d="M18 152H198Q234 152 234 116V46Q234 10 270 10H332"
          fill="none"
          stroke={colors.accentMuted}
          strokeWidth={3}
        />
        <Circle cx={10} cy={152} r={7.5} fill="none" stroke={colors.onGradient} strokeWidth={4} />
        <Circle cx={332} cy={10} r={9.5} fill={colors.onGradient} />
      </Svg>
    </View>
  );
}

/** `isCompact` omits the illustration, which leaves room for a banner in the form. */
export function SignInHero({ isCompact }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Gradient style={styles.hero}>
      <View>
        <Row gap="md">
          <Logo />
          <Typography variant="heading1" color="onGradient">
            Kerbline
          </Typography>
        </Row>
        {!isCompact && height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION && <RouteIllustration />}
      </View>
      <Column gap="sm">
        <Typography role="heading" variant="display" color="onGradient">
          {t('auth.headline')}
        </Typography>
        <Typography color="onGradientSecondary">{t('auth.tagline')}</Typography>
      </Column>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.xxl + RADIUS.sheet,
  },
  illustration: { aspectRatio: 342 / 162, maxHeight: 200, marginTop: -SPACING.xxl },
});
