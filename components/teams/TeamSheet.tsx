import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet, SheetContent } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import type { Team } from '@/lib/api/types';
import { pickChangedFields } from '@/lib/db/changes';
import { updateTeam } from '@/lib/db/teams';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useNameField } from '@/lib/hooks/useNameField';
import { translateMessage } from '@/lib/i18n';
import { MAX_TEAM_NAME_LENGTH } from '@/lib/limits';
import { teamColourNames, teamColours, type TeamColourName } from '@/lib/theme/teamColours';
import { iconSizes, radii, sizes } from '@/lib/theme/tokens';
import { closeSheet } from '@/store/useSheetStore';

export function TeamSheet({ team, onDelete }: { team: Team; onDelete: () => Promise<void> }): ReactElement {
  const database = useDatabase();
  const nameField = useNameField(team.name, MAX_TEAM_NAME_LENGTH);
  const [colour, setColour] = useState(team.colour);
  const deletion = useAction(onDelete);
  // Six swatches a row, or four where six would be narrower than a touch target.
  const swatchBasis = useWindowDimensions().width < 360 ? '20%' : '14%';

  /** A team that is named after a colour takes the new colour's name. */
  function selectColour(colourName: TeamColourName): void {
    const isNamedAfterColour = teamColourNames.some((name) => translateMessage(`colours.${name}`) === nameField.name);
    if (isNamedAfterColour) nameField.setName(translateMessage(`colours.${colourName}`));
    setColour(teamColours[colourName]);
  }

  const submission = useAction(async () => {
    if (!nameField.validate()) return;
    await updateTeam(database, team.id, pickChangedFields(team, { name: nameField.name, colour }));
    closeSheet();
  });

  return (
    <Sheet title={translateMessage('teams.edit')} hasUnsavedInput={nameField.isDirty}>
      <SheetContent
        buttons={
          <>
            <Button
              variant="danger"
              icon="trash-outline"
              label={translateMessage('teams.delete')}
              onPress={deletion.run}
            />
            <Button label={translateMessage('common.save')} onPress={submission.run} />
          </>
        }
      >
        <TextField
          {...nameField.inputProps}
          label={translateMessage('teams.nameLabel')}
          onSubmitEditing={submission.run}
          returnKeyType="done"
          autoCapitalize="words"
          selectTextOnFocus
        />
        <Field label={translateMessage('teams.colourLabel')}>
          <Row role="radiogroup" aria-label={translateMessage('teams.colourLabel')} wraps>
            {teamColourNames.map((name) => (
              <Touchable
                key={name}
                role="radio"
                aria-label={translateMessage(`colours.${name}`)}
                aria-checked={teamColours[name] === colour}
                onPress={() => selectColour(name)}
                style={[styles.swatch, { backgroundColor: teamColours[name], flexBasis: swatchBasis }]}
              >
                {teamColours[name] === colour && <Icon name="checkmark" size={iconSizes.lg} color="onFill" />}
              </Touchable>
            ))}
          </Row>
        </Field>
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
