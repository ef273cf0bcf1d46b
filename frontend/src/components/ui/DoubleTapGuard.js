import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;

/**
 * Covers its parent and absorbs touches for a moment after it mounts. A sheet opens under the finger, where the second
 * tap of a double tap would confirm or dismiss it unread.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} /> : null;
}
