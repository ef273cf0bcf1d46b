const HIDDEN = [{ visibility: 'off' }];

/** Returns a Google Maps style that draws land, roads and water in the theme's `colors`, without points of interest. */
export function buildGoogleMapStyle(colors) {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'poi', elementType: 'geometry', stylers: HIDDEN },
    { featureType: 'landscape.man_made', elementType: 'geometry.stroke', stylers: [{ color: colors.progressTrack }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
