import type { MenuItem } from '@/components/ui/MenuSheet';
import type { Group } from '@/lib/api/types';
import { createGroup, deleteGroup, duplicateGroup, renameGroup } from '@/lib/db/groups';
import { useDatabase } from '@/lib/hooks/useAccount';
import { translateMessage } from '@/lib/i18n';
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
        title={translateMessage('groups.createTitle')}
        submitLabel={translateMessage('groups.createSubmit')}
        onSubmit={(name) => createGroup(database, name)}
      />,
    );
  }

  function openRenameSheet(group: Group): void {
    openSheet(
      <GroupNameSheet
        title={translateMessage('groups.renameTitle')}
        submitLabel={translateMessage('common.save')}
        initialName={group.name}
        onSubmit={(name) => renameGroup(database, group.id, name)}
      />,
    );
  }

  function openDuplicateSheet(group: Group, onLeave?: () => void): void {
    openSheet(
      <GroupNameSheet
        title={translateMessage('groups.duplicate')}
        submitLabel={translateMessage('groups.duplicateSubmit')}
        initialName={translateMessage('groups.duplicateName', { name: group.name })}
        hint={translateMessage('groups.duplicateHint')}
        onSubmit={async (name) => {
          await duplicateGroup(database, group.id, name);
          onLeave?.();
          showToast({ message: translateMessage('groups.duplicated', { name }) });
        }}
      />,
    );
  }

  async function moveToRecycleBin(group: Group, onLeave?: () => void): Promise<void> {
    onLeave?.();
    const undo = await deleteGroup(database, group.id);
    showToast({ message: translateMessage('groups.deleted', { name: group.name }), undo });
  }

  function listMenuItems(group: Group, onLeave?: () => void): MenuItem[] {
    return [
      { icon: 'create-outline', label: translateMessage('common.rename'), onPress: () => openRenameSheet(group) },
      {
        icon: 'copy-outline',
        label: translateMessage('groups.duplicate'),
        onPress: () => openDuplicateSheet(group, onLeave),
      },
      {
        icon: 'trash-outline',
        label: translateMessage('groups.delete'),
        isDestructive: true,
        onPress: () => moveToRecycleBin(group, onLeave),
      },
    ];
  }

  return { openCreateSheet, listMenuItems };
}
