import { XStack } from '@tamagui/stacks';
import { memo, type PropsWithChildren } from 'react';
import { Button } from '@/components/button/Button';
import { Divider } from '@/components/card/Card';
import { Section } from '@/components/card/Section';
import { Notice } from '@/components/feedback/Notice';
import { Chip } from '@/components/input/Chip';
import { addSurface, clearWall, MAX_SURFACES, type SurfaceKind } from '@/stores/wall';
import { SurfaceFields } from './SurfaceFields';
import { useWall } from './useWall';
import { WallOptions } from './WallOptions';

const NOUNS = { walls: 'Wall', openings: 'Opening' };

interface SurfaceButtonsProps extends Record<SurfaceKind, number> {
  started: boolean;
}

const SurfaceButtons = memo(function SurfaceButtons({ started, ...counts }: SurfaceButtonsProps) {
  return (
    <XStack flexWrap="wrap" gap="$sm">
      {(['walls', 'openings'] as const).map((kind) => (
        <Chip
          key={kind}
          icon="add"
          aria-label={`Add ${NOUNS[kind].toLowerCase()}`}
          disabled={counts[kind] >= MAX_SURFACES}
          onPress={() => addSurface(kind)}
        >
          {NOUNS[kind]}
        </Chip>
      ))}
      {started && (
        <Button
          small
          variant="quiet"
          aria-label="Clear the wall"
          marginLeft="auto"
          marginRight={-12}
          onPress={clearWall}
        >
          Clear
        </Button>
      )}
    </XStack>
  );
});

function WallFields() {
  const { draft, problem } = useWall();
  const { walls, openings, ...options } = draft;
  const started = [...walls, ...openings].some((each) => each.length || each.height || each.area);

  const fieldsOf = (kind: SurfaceKind) =>
    draft[kind].map((surface, at, all) => (
      <SurfaceFields
        key={surface.key}
        kind={kind}
        name={all.length > 1 ? `${NOUNS[kind]} ${at + 1}` : NOUNS[kind]}
        draft={surface}
        unit={draft.unit}
        removable={kind === 'openings' || all.length > 1}
      />
    ));

  return (
    <>
      {fieldsOf('walls')}
      {fieldsOf('openings')}
      <SurfaceButtons walls={walls.length} openings={openings.length} started={started} />
      <Divider />
      <WallOptions {...options} />
      {problem && <Notice tone="danger">{problem}</Notice>}
    </>
  );
}

/** Edits the builder's wall. The children show what it comes to. */
export function WallCalculator({ children }: PropsWithChildren) {
  return (
    <Section title="Wall calculator">
      <WallFields />
      {children}
    </Section>
  );
}
