import { formatMoney, type MoneyStyle } from '@brickbid/domain/money';
import { PRODUCT_TYPE_LABELS, PRODUCT_TYPES } from '@brickbid/domain/vocabulary';
import { memo, useState } from 'react';
import { Chip } from '@/components/input/Chip';
import { SearchField } from '@/components/input/SearchField';
import { UnderlineTabs } from '@/components/input/UnderlineTabs';
import { useMarket } from '@/services/market';
import type { Filters, PriceRange } from './filters';
import { PriceSheet } from './PriceSheet';

type OnChange = (changes: Partial<Filters>) => void;

const TYPES: { value: Filters['type']; label: string }[] = [
  { value: 'all', label: 'All' },
  ...PRODUCT_TYPES.map((value) => ({ value, label: PRODUCT_TYPE_LABELS[value] })),
];

const TypeTabs = memo(function TypeTabs({ type, onChange }: { type: Filters['type']; onChange: OnChange }) {
  return (
    <UnderlineTabs label="Type" options={TYPES} value={type} onChange={(next) => onChange({ type: next })} />
  );
});

export const PriceFilter = memo(function PriceFilter({
  range,
  onChange,
}: {
  range: PriceRange;
  onChange: OnChange;
}) {
  const market = useMarket();
  const [open, setOpen] = useState(false);
  const summary = describe(range, market);
  return (
    <>
      <Chip
        icon="funnel-outline"
        selected={summary !== undefined}
        flexShrink={1}

        aria-label={summary && `Price range: ${summary}`}
        onPress={() => setOpen(true)}
      >
        {summary ?? 'Price range'}
      </Chip>
      {open && (
        <PriceSheet range={range} onApply={(price) => onChange({ price })} onClose={() => setOpen(false)} />
      )}
    </>
  );
});

function describe({ min, max }: PriceRange, style: MoneyStyle): string | undefined {
  const [from, to] = [min, max].map((minor) => (minor === undefined ? undefined : formatMoney(minor, style)));
  if (from && to) return `${from} – ${to}`;
  return from ? `From ${from}` : to && `Up to ${to}`;
}

export function FilterBar({ filters, onChange }: { filters: Filters; onChange: OnChange }) {
  return (
    <>
      <SearchField
        label="Search bricks"
        placeholder="Name, type or size (215x65)"
        value={filters.search}
        onChangeText={(search) => onChange({ search })}
      />
      <TypeTabs type={filters.type} onChange={onChange} />
    </>
  );
}
