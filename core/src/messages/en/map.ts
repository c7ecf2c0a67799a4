export const map = {
  label: 'Map of tasks',
  pinLabel: '{{areaName}}, {{areaPostcode}}: {{tasks}}',
  clusterLabel: '{{areaName}} and nearby: {{tasks}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  resetView: 'Whole area',
  travelArea: 'Within {{radiusKm}} km of your postcode',
  choosePostcode: 'Postcodes at this spot',
  unavailable: 'We can’t show the map right now, so here are the same tasks as a list.',
};
