export * from './FittedMap';
export * from './mapViewport';
export * from './RouteMap';
export * from './routeOverlays';
export * from './VehicleMarker';
