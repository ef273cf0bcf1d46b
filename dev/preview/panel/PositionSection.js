import { Card, Chip, Row, SectionHeader } from '@kerbline/frontend/src/components/ui';

const POSITIONS_BY_LABEL = {
  Airport: { lat: 35.8494, lng: 14.4957 },
  Valletta: { lat: 35.8961, lng: 14.5092 },
  Sliema: { lat: 35.9122, lng: 14.5042 },
  Mdina: { lat: 35.8858, lng: 14.4031 },
};
const ROUTE_PROGRESS_BY_LABEL = { "Job's pickup": 0, Halfway: 0.5, 'Drop-off': 1 };

export function PositionSection({ phone: { settings, openJobId }, runControl }) {
  const { position, isOffline } = settings;
  return (
    <>
      <SectionHeader
        title="GPS position"
        detail={position && `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`}
      />
      <Card>
        <Row isWrapping>
          {Object.entries(POSITIONS_BY_LABEL).map(([label, point]) => (
            <Chip
              key={label}
              label={label}
              isSelected={point.lat === position?.lat}
              onPress={() => runControl('setPosition', point)}
            />
          ))}
        </Row>
        {openJobId && !isOffline && (
          <Row isWrapping>
            {Object.entries(ROUTE_PROGRESS_BY_LABEL).map(([label, progress]) => (
              <Chip key={label} label={label} onPress={() => runControl('moveAlongRoute', openJobId, progress)} />
            ))}
          </Row>
        )}
      </Card>
    </>
  );
}
