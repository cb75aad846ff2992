import { memo, useCallback, useDeferredValue, useState } from 'react';
import { FloatingPill } from '@/components/button/FloatingPill';
import { Screen } from '@/components/layout/Screen';
import { useTicks, type Tick } from '@/stores/ticks';
import { compareLink } from '../compare/compare-link';
import { CatalogueList } from './CatalogueList';
import { FilterBar, PriceFilter } from './FilterBar';
import { NO_FILTERS, type Filters } from './filters';

const Pill = memo(function Pill({ ticks }: { ticks: Tick[] }) {
  if (ticks.length === 0) return null;
  return (
    <FloatingPill label="Compare" icon="git-compare-outline" count={ticks.length} href={compareLink(ticks)} />
  );
});

/** The tick is drawn first, and the pill follows. */
function ComparePill() {
  return <Pill ticks={useDeferredValue(useTicks().ticks)} />;
}

export function CatalogueScreen() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const change = useCallback(
    (changes: Partial<Filters>) => setFilters((last) => ({ ...last, ...changes })),
    [],
  );
  const clear = useCallback(() => setFilters(NO_FILTERS), []);

  return (
    <Screen
      tab
      title="Catalogue"
      scroll={false}
      right={<PriceFilter range={filters.price} onChange={change} />}
      toolbar={<FilterBar filters={filters} onChange={change} />}
      floating={<ComparePill />}
    >
      <CatalogueList filters={useDeferredValue(filters)} onClearFilters={clear} />
    </Screen>
  );
}
