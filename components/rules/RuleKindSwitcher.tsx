import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RuleKind } from '@/lib/api/types';
import { translateMessage } from '@/lib/i18n';

const ruleKinds: RuleKind[] = ['apart', 'together'];

type Props = { label: string; kind: RuleKind; onChange: (kind: RuleKind) => unknown };

export function RuleKindSwitcher({ label, kind, onChange }: Props): ReactElement {
  return (
    <SegmentedControl
      label={label}
      options={ruleKinds}
      value={kind}
      getOptionLabel={(option) => translateMessage(`rules.${option}`)}
      onChange={onChange}
    />
  );
}
