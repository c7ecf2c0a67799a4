import type { Basemap } from '@volunteer/core/schemas/map';
import type { ReactNode } from 'react';
import type { Camera, Position, Size } from './map-geometry';

export interface MapMarker {
  key: string;
  /** The position of the centre of `content`. */
  position: Position;
  /** The accessible name. */
  label: string;
  isSelected: boolean;
  content: ReactNode;
  onPress: () => void;
}

export interface TravelArea {
  center: Position;
  radiusKm: number;
}

export type MapColors = Record<
  'page' | 'card' | 'sunken' | 'line' | 'outline' | 'muted' | 'primary' | 'primarySoft' | 'info',
  string
>;

export interface MapProps {
  /** The accessible name. */
  label: string;
  size: Size;
  /** The map moves here whenever this object is replaced. Between replacements the user moves it freely. */
  targetCamera: Camera;
  /** Phones ignore this and draw the system's map. */
  basemap: Basemap;
  colors: MapColors;
  markers: MapMarker[];
  travelArea: TravelArea | null;
  /** Called when a movement ends. */
  onCameraChange: (camera: Camera) => void;
  /** Reports the plain-text credits that the parent must show. The system's map draws its own. */
  onCreditsChange: (credits: string) => void;
  onError: () => void;
}
