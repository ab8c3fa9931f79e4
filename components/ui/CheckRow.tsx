import type { ReactElement } from 'react';

import { iconSizes } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const icons = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

type Props = ListRowProps & { role: keyof typeof icons; isChecked: boolean };

export function CheckRow({ accessory, ...rowProps }: Props): ReactElement {
  const { role, isChecked } = rowProps;
  return (
    <ListRow
      {...rowProps}
      accessory={
        <>
          {accessory}
          <Icon
            name={icons[role][isChecked ? 'checked' : 'unchecked']}
            size={iconSizes.lg}
            color={isChecked ? 'accentText' : 'textSecondary'}
          />
        </>
      }
    />
  );
}
