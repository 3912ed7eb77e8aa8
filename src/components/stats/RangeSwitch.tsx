import { startTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatsRange } from '../../domain/statistics/statsRange';
import { SegmentedControl } from '../common/SegmentedControl';

interface RangeSwitchProps {
  ranges: readonly StatsRange[];
  value: StatsRange;
  onChange: (range: StatsRange) => void;
}

export function RangeSwitch({
  ranges,
  value,
  onChange,
}: RangeSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('stats.period')}
      options={ranges.map(range => ({
        value: range,
        label: t(`stats.ranges.${range}`),
      }))}
      value={value}
      // A transition renders the new charts in time slices.
      onChange={range => startTransition(() => onChange(range))}
    />
  );
}
