import type * as en from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof en.map, 'ar'> = {
  label: 'خريطة المهام',
  pinLabel: '{{areaName}}، {{areaPostcode}}: {{tasks}}',
  clusterLabel: '{{areaName}} وما حولها: {{tasks}}',
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
  resetView: 'المنطقة كاملة',
  travelArea: 'في حدود {{radiusKm}} كم من رمزك البريدي',
  choosePostcode: 'الرموز البريدية في هذه النقطة',
  unavailable: 'يتعذّر عرض الخريطة الآن، وهذه هي المهام نفسها في قائمة.',
};
