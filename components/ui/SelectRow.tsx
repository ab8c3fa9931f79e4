import type { ReactElement } from 'react';

import { openSheet } from '@/store/useSheetStore';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ListSheet } from './ListSheet';

export type SelectOption<Value> = { value: Value; name: string; description?: string };

type Props<Value> = { label: string; options: SelectOption<Value>[]; value: Value; onChange: (value: Value) => void };

/** A row that shows the chosen option and opens a sheet with the others. */
export function SelectRow<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const selectedIndex = options.findIndex((option) => option.value === value);

  function openOptions(): void {
    const items = options.map((option, index) => ({
      id: String(index),
      name: option.name,
      description: option.description,
      option,
    }));
    openSheet(
      <ListSheet
        title={label}
        items={items}
        selectedId={String(selectedIndex)}
        onSelect={({ option }) => onChange(option.value)}
      />,
    );
  }

  return (
    <ListRow
      label={label}
      value={options[selectedIndex]?.name}
      accessory={<Icon name="chevron-down" color="textSecondary" />}
      onPress={openOptions}
    />
  );
}
