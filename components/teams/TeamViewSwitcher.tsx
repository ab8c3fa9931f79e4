import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TeamView } from '@/lib/api/types';
import { translateMessage } from '@/lib/i18n';

const teamViews: TeamView[] = ['badges', 'teams', 'list'];

export function TeamViewSwitcher({
  view,
  onChange,
}: {
  view: TeamView;
  onChange: (view: TeamView) => unknown;
}): ReactElement {
  return (
    <SegmentedControl
      label={translateMessage('teams.viewLabel')}
      options={teamViews}
      value={view}
      getOptionLabel={(option) => translateMessage(`teams.views.${option}`)}
      onChange={onChange}
    />
  );
}
