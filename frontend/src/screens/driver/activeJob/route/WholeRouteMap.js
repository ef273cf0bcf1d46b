import { isUnderway } from '@kerbline/domain';
import { RouteMap } from '../../../../components/map';
import { SharingBadge } from './SharingBadge';

const LABEL_HEIGHT = 52;
const BADGE_HEIGHT = 32;

/** The route from pickup to drop-off. `topInset` and `bottomInset` are the heights that other views cover. */
export function WholeRouteMap({ job, topInset = 0, bottomInset = 0, ...mapProps }) {
  const padding = {
    top: topInset + LABEL_HEIGHT,
    bottom: bottomInset + LABEL_HEIGHT + (isUnderway(job) ? BADGE_HEIGHT : 0),
  };
  return (
    // RouteMap frames the route once, so a new inset needs a new instance.
    <RouteMap key={topInset} job={job} padding={padding} attributionInset={bottomInset} {...mapProps}>
      <SharingBadge job={job} bottomInset={bottomInset} />
    </RouteMap>
  );
}
