import type {Map as LeafletMap} from 'leaflet';
import {createContext} from 'react';

export const LeafletMapContext = createContext<LeafletMap | null>(null);
