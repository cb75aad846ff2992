import { STANDARD_JOINT_MM, type LengthUnit } from '@brickbid/domain/wall';
import { createSessionStore } from './session-store';

export type SurfaceKind = 'walls' | 'openings';

/** A wall or an opening as typed. */
export interface SurfaceDraft {
  key: number;
  byArea: boolean;
  length: string;
  height: string;
  area: string;
}

export interface WallDraft extends Record<SurfaceKind, SurfaceDraft[]> {
  unit: LengthUnit;
  skins: number;
  joint_mm: string;
  waste_percent: string;
}

export const MAX_SURFACES = 20;

const blankSurface = (key: number): SurfaceDraft => ({
  key,
  byArea: false,
  length: '',
  height: '',
  area: '',
});

const noSurfaces = () => ({ walls: [blankSurface(0)], openings: [] });

/** The builder's wall, which every product and comparison is measured against. */
export const useWallDraft = createSessionStore<WallDraft>('wall', {
  ...noSurfaces(),
  unit: 'm',
  skins: 1,
  joint_mm: String(STANDARD_JOINT_MM),
  waste_percent: '5',
});

export const changeWall = (changes: Partial<WallDraft>) => void useWallDraft.setState(changes);

export const clearWall = () => changeWall(noSurfaces());

function changeSurfaces(kind: SurfaceKind, change: (surfaces: SurfaceDraft[]) => SurfaceDraft[]): void {
  changeWall({ [kind]: change(useWallDraft.getState()[kind]) });
}

export const addSurface = (kind: SurfaceKind) =>
  changeSurfaces(kind, (all) => [...all, blankSurface((all.at(-1)?.key ?? 0) + 1)]);

export const removeSurface = (kind: SurfaceKind, key: number) =>
  changeSurfaces(kind, (all) => all.filter((each) => each.key !== key));

export const changeSurface = (kind: SurfaceKind, key: number, changes: Partial<SurfaceDraft>) =>
  changeSurfaces(kind, (all) => all.map((each) => (each.key === key ? { ...each, ...changes } : each)));
