import { ScrollView } from 'react-native';
import { Screen } from './Screen';
import { useScrollProps } from './useScrollProps';

/** A Screen whose children scroll, 12 dp apart. `onRefresh` adds pull to refresh. */
export function ScrollScreen({ header, footer, onRefresh, scrollRef, children }) {
  const scrollProps = useScrollProps({ onRefresh, hasFooter: Boolean(footer) });
  return (
    <Screen header={header} footer={footer}>
      <ScrollView ref={scrollRef} {...scrollProps}>
        {children}
      </ScrollView>
    </Screen>
  );
}
