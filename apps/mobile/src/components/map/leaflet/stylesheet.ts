import { fontFamily } from '@/styles/fonts';
import { colors, fontSize, radius } from '@/styles/tokens';

import { TOWN_NAME_GAP } from '../town-labels';

/** The part of Leaflet's layout that we use. Imported as a CSS file, it would hold up every page's first paint. */
const LAYOUT = `
.leaflet-container { position: absolute; inset: 0; z-index: 0; overflow: hidden; touch-action: none; user-select: none; cursor: grab; }
.leaflet-pane, .leaflet-pane > svg, .leaflet-layer, .leaflet-tile-container, .leaflet-tile, .leaflet-marker-icon { position: absolute; left: 0; top: 0; pointer-events: none; }
.leaflet-zoom-animated { transform-origin: 0 0; }
.leaflet-map-pane { z-index: 1; }
.leaflet-tile-pane { z-index: 2; }
.leaflet-overlay-pane { z-index: 3; }
.leaflet-marker-pane { z-index: 4; }
.leaflet-bottom { position: absolute; bottom: 0; z-index: 2; pointer-events: none; }
.leaflet-left { left: 0; }
.leaflet-right { right: 0; max-width: calc(100% - 80px); }`;

const HALO = `paint-order: stroke; -webkit-text-stroke: 3px ${colors.mapLand};`;

const LOOK = `
.leaflet-container { font: 500 ${fontSize.caption}px/16px ${fontFamily}; color: ${colors.inkPressed}; border-radius: ${radius.panel - 1}px; outline: none; }
.leaflet-container[data-keyboard='true']:focus::after { content: ''; position: absolute; inset: 0; z-index: 3; border: 2px solid ${colors.ink}; border-radius: inherit; pointer-events: none; }
.leaflet-container[data-picks='true'] { cursor: crosshair; }
.leaflet-container[data-picks='true'][data-keyboard='true']:focus::before { content: '+'; position: absolute; inset: 0; z-index: 3; display: grid; place-items: center; font-size: 32px; pointer-events: none; }
.leaflet-control-scale-line { box-sizing: border-box; margin: 0 0 5px 8px; border-bottom: 2px solid ${colors.muted}; line-height: 14px; white-space: nowrap; ${HALO} }
.leaflet-control-attribution { padding: 1px 8px; border-top-left-radius: ${radius.small}px; background: ${colors.card}; color: ${colors.muted}; text-align: right; }
.map-town::before { content: ''; position: absolute; left: -2.5px; top: -2.5px; width: 5px; height: 5px; border-radius: 50%; background: ${colors.muted}; }
.map-town span { position: absolute; top: -8px; white-space: nowrap; ${HALO} }
.map-town-right span { left: ${TOWN_NAME_GAP}px; }
.map-town-left span { right: ${TOWN_NAME_GAP}px; }
.map-town-below span { top: 3px; translate: -50%; }
.map-city { font-weight: 700; color: ${colors.ink}; }
.map-marker svg { display: block; filter: drop-shadow(0 1px 2px ${colors.scrim}); }`;

export const STYLESHEET = LAYOUT + LOOK;
