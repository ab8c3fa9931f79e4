import type { MenuItem } from '@/components/ui/MenuSheet';
import type { Group } from '@/lib/api/types';
import { createGroup, deleteGroup, duplicateGroup, renameGroup } from '@/lib/db/groups';
import { useDatabase } from '@/lib/hooks/useAccount';
import { translate } from '@/lib/i18n';
import { openSheet } from '@/store/useSheetStore';
import { showToast } from '@/store/useToastStore';

import { GroupNameSheet } from './GroupNameSheet';

type GroupActions = {
  openCreateSheet: () => void;
  /** `onLeave` is called when the result is to be seen in the list of groups. */
  listMenuItems: (group: Group, onLeave?: () => void) => MenuItem[];
};

export function useGroupActions(): GroupActions {
  const database = useDatabase();

  function openCreateSheet(): void {
    openSheet(
      <GroupNameSheet
        title={translate('groups.createTitle')}
        submitLabel={translate('groups.createSubmit')}
        onSubmit={(name) => createGroup(database, name)}
      />,
    );
  }

  function openRenameSheet(group: Group): void {
    openSheet(
      <GroupNameSheet
        title={translate('groups.renameTitle')}
        submitLabel={translate('common.save')}
        initialName={group.name}
        onSubmit={(name) => renameGroup(database, group.id, name)}
      />,
    );
  }

  function openDuplicateSheet(group: Group, onLeave?: () => void): void {
    openSheet(
      <GroupNameSheet
        title={translate('groups.duplicate')}
        submitLabel={translate('groups.duplicateSubmit')}
        initialName={translate('groups.duplicateName', { name: group.name })}
        hint={translate('groups.duplicateHint')}
        onSubmit={async (name) => {
          await duplicateGroup(database, group.id, name);
          onLeave?.();
          showToast({ message: translate('groups.duplicated', { name }) });
        }}
      />,
    );
  }

  async function moveToRecycleBin(group: Group, onLeave?: () => void): Promise<void> {
    onLeave?.();
    const undo = await deleteGroup(database, group.id);
    showToast({ message: translate('groups.deleted', { name: group.name }), undo });
  }

  function listMenuItems(group: Group, onLeave?: () => void): MenuItem[] {
    return [
      { icon: 'create-outline', label: translate('common.rename'), onPress: () => openRenameSheet(group) },
      { icon: 'copy-outline', label: translate('groups.duplicate'), onPress: () => openDuplicateSheet(group, onLeave) },
      {
        icon: 'trash-outline',
        label: translate('groups.delete'),
        isDestructive: true,
        onPress: () => moveToRecycleBin(group, onLeave),
      },
    ];
  }

  return { openCreateSheet, listMenuItems };
}
