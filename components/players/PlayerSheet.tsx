import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet, SheetContent } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { Gender, Player } from '@/lib/api/types';
import { pickChangedFields } from '@/lib/db/changes';
import { addPlayers, deletePlayer, updatePlayer } from '@/lib/db/players';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useNameField } from '@/lib/hooks/useNameField';
import { translateMessage } from '@/lib/i18n';
import { DEFAULT_STRENGTH, MAX_PLAYER_NAME_LENGTH } from '@/lib/limits';
import { closeSheet } from '@/store/useSheetStore';
import { showToast } from '@/store/useToastStore';

import { strengthLevels } from './PlayerDetails';

const genders: Gender[] = ['female', 'male', 'other', 'unset'];

/** Edits `player`. Without one, it adds players and stays open for the next name. */
export function PlayerSheet({ groupId, player }: { groupId: string; player?: Player }): ReactElement {
  const database = useDatabase();
  const nameField = useNameField(player?.name ?? '', MAX_PLAYER_NAME_LENGTH);
  const [gender, setGender] = useState(player?.gender ?? 'unset');
  const [strength, setStrength] = useState(player?.strength ?? DEFAULT_STRENGTH);

  const submission = useAction(async () => {
    if (!nameField.validate()) return;
    const fields = { name: nameField.name, gender, strength };
    if (player) {
      // Untouched fields are left out, because another device may have changed them while the form was open.
      await updatePlayer(database, player.id, pickChangedFields(player, fields));
      return closeSheet();
    }
    await addPlayers(database, groupId, [{ ...fields, source: 'manual' }]);
    showToast({ message: translateMessage('players.added', { name: fields.name }) });
    nameField.setName('');
    setGender('unset');
    setStrength(DEFAULT_STRENGTH);
  });

  const deletion = useAction(async ({ id, name }: Player) => {
    const undo = await deletePlayer(database, id);
    closeSheet();
    showToast({ message: translateMessage('players.deleted', { name }), undo });
  });

  return (
    <Sheet title={translateMessage(player ? 'players.edit' : 'players.addTitle')} hasUnsavedInput={nameField.isDirty}>
      <SheetContent
        buttons={
          <>
            {player && (
              <Button
                variant="danger"
                icon="trash-outline"
                label={translateMessage('players.delete')}
                onPress={() => deletion.run(player)}
              />
            )}
            <Button label={translateMessage(player ? 'common.save' : 'players.addSubmit')} onPress={submission.run} />
          </>
        }
      >
        <TextField
          {...nameField.inputProps}
          label={translateMessage('players.name')}
          onSubmitEditing={submission.run}
          submitBehavior="submit"
          blurOnSubmit={false}
          returnKeyType={player ? 'done' : 'next'}
          autoCapitalize="words"
          autoFocus={!player}
        />
        <Field label={translateMessage('players.gender')}>
          <SegmentedControl
            label={translateMessage('players.gender')}
            options={genders}
            value={gender}
            getOptionLabel={(option) => translateMessage(`genders.${option}`)}
            onChange={setGender}
          />
        </Field>
        <Field label={translateMessage('players.strength')}>
          <SegmentedControl
            label={translateMessage('players.strength')}
            options={strengthLevels}
            value={strength}
            getOptionLabel={String}
            onChange={setStrength}
          />
        </Field>
      </SheetContent>
    </Sheet>
  );
}
