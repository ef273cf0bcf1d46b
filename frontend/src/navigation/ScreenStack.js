import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';

const Stack = createNativeStackNavigator();

/** A stack of `screens`, a map from route name to component. The first is the initial route. */
export function ScreenStack({ screens }) {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
