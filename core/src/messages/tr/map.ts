import type * as en from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof en.map, 'tr'> = {
  label: 'Görev haritası',
  pinLabel: '{{areaName}}, {{areaPostcode}}: {{tasks}}',
  clusterLabel: '{{areaName}} ve çevresi: {{tasks}}',
  zoomIn: 'Yakınlaş',
  zoomOut: 'Uzaklaş',
  resetView: 'Tüm bölge',
  travelArea: 'Posta kodunuza en fazla {{radiusKm}} km uzaklıkta',
  choosePostcode: 'Bu noktadaki posta kodları',
  unavailable: 'Haritayı şu anda gösteremiyoruz. Aynı görevleri aşağıdaki listede bulabilirsiniz.',
};
